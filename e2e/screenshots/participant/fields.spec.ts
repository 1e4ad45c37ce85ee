import { expect } from '@playwright/test';

import type { FieldDef } from '@/lib/api/generated';

import { buildReviewWorkflow, createProcess } from '../../support/api/processes';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { captureScreen, captureSheet } from '../../support/capture-screen';
import { enterWorkspace, test } from '../../support/devices';
import { addPhoto, drawSignature } from '../../support/screens/field-inputs';

const FIELDS: FieldDef[] = [
  { key: 'asset', label: 'Asset code', type: 'qrValue', defaultValue: '00B-14' },
  { key: 'condition', label: 'Condition', type: 'choice', options: ['Good', 'Worn', 'Damaged'], defaultValue: 'Good' },
  { key: 'pressure', label: 'Pressure', type: 'number', unit: 'bar', required: true },
  { key: 'seal', label: 'Seal is intact', type: 'checkbox', defaultValue: true },
  { key: 'next_check', label: 'Next check', type: 'date', required: true, defaultValue: '2027-02-08' },
  { key: 'inspector', label: 'Inspector', type: 'user', defaultValue: 'me' },
  { key: 'photos', label: 'Photos', type: 'photo' },
  { key: 'signature', label: 'Signature', type: 'signature' },
  {
    key: 'parts',
    label: 'Parts replaced',
    type: 'choice',
    multiple: true,
    options: ['Hose', 'Pin', 'Gauge', 'Valve', 'Bracket'],
  },
  { key: 'notes', label: 'Notes', type: 'text', multiline: true, helpText: 'Anything the next inspector should know.' },
];

test('every field type, filled in and displayed', async ({ page }) => {
  const workspace = await createWorkspace();
  await addMember(workspace, 'Tom Weber', 'Participant');
  await addMember(workspace, 'Priya Nair', 'Viewer');
  const workflow = await buildReviewWorkflow(workspace);
  const process = await createProcess(workspace, { name: 'Inspection', fields: FIELDS, workflow });
  await enterWorkspace(page, workspace.owner, workspace);
  await page.goto(`/records/new?processId=${process.id}`);

  await page.getByRole('button', { name: 'Submit' }).click();
  await captureScreen(page, 'fields-required');
  await captureSheet(page.getByRole('button', { name: 'Scan' }), 'fields-camera-denied');
  await captureSheet(page.getByRole('button', { name: 'Inspector' }), 'fields-user-sheet');

  await addPhoto(page, 'Photos');
  await addPhoto(page, 'Photos');
  await captureSheet(page.getByRole('button', { name: 'Photo 1 of 2' }), 'fields-photo-viewer');
  await drawSignature(page, 'Signature');
  await captureScreen(page, 'fields-signature-sheet');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByLabel('Pressure').fill('12.5');
  await page.getByLabel('Notes').fill('The wall bracket is loose. Facilities will fix it before the next check.');
  await captureScreen(page, 'fields-filled');

  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('12.5 bar')).toBeVisible();
  await captureScreen(page, 'fields-values');
});
