import { expect } from '@playwright/test';

import * as api from '@/lib/api/generated';

import { createProcess, setPermission } from '../../support/api/processes';
import { submitRecord } from '../../support/api/records';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { captureScreen, captureSheet } from '../../support/capture-screen';
import { enterWorkspace, test } from '../../support/devices';

async function createPopulatedWorkspace() {
  const workspace = await createWorkspace();
  const { client } = workspace.owner;
  const process = await createProcess(workspace);
  for (const templateId of ['maintenance_request', 'safety_inspection', 'visitor_pass'] as const) {
    await api.createProcessFromTemplate({ client, body: { workspaceId: workspace.id, templateId } });
  }
  const participant = await addMember(workspace, 'Jonas Berg', 'Participant');
  await addMember(workspace, 'Lena Fischer', 'Manager');
  await addMember(workspace, 'Priya Nair', 'Viewer');
  await addMember(workspace, 'Tom Weber', 'Viewer');
  const { roleId } = await addMember(workspace, 'Ana Ruiz', 'Viewer');
  await api.createInvite({ client, body: { workspaceId: workspace.id, roleId, email: 'sam.carter@example.com' } });
  await setPermission(process, { roleId, create: true, read: 'own', hiddenFieldKeys: ['amount'] });
  await submitRecord(participant, process, { title: 'Flights to Lisbon', amount: 800, type: 'Travel' });
  return workspace;
}

test('security', async ({ page }) => {
  const workspace = await createPopulatedWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.goto('/security');
  await expect(page.getByRole('button', { name: /Viewer.*process/ })).toBeVisible();
  await captureScreen(page, 'security-roles');
  await captureSheet(page.getByRole('button', { name: 'New role' }), 'security-new-role');

  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByText('Ana Ruiz')).toBeVisible();
  await captureScreen(page, 'security-members');
  await captureSheet(page.getByRole('button', { name: 'Ana Ruiz' }), 'security-member');
  await captureSheet(page.getByRole('button', { name: 'Invite someone' }), 'security-new-invite');
  await captureSheet(page.getByRole('button', { name: 'sam.carter@example.com' }), 'security-invite');

  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText('Ana Ruiz joined as Viewer.')).toBeVisible();
  await captureScreen(page, 'security-log');

  await page.getByRole('tab', { name: 'Roles' }).click();
  await page.getByRole('button', { name: 'Builder' }).click();
  await captureScreen(page, 'security-admin-role');
  await page.getByRole('button', { name: 'Security' }).click();
  await page.getByRole('button', { name: 'Viewer' }).click();
  await expect(page.getByText('They never see Amount.')).toBeVisible();
  await captureScreen(page, 'security-role');
  await captureSheet(page.getByRole('button', { name: 'Hidden fields' }), 'security-hidden-fields');
  await captureSheet(page.getByRole('button', { name: 'Delete role' }), 'security-delete-role');

  await page.getByRole('button', { name: 'View as this role' }).click();
  await expect(page.getByLabel('What was it for?')).toBeVisible();
  await captureScreen(page, 'security-preview-form');
  await page.getByRole('tab', { name: 'Record', exact: true }).click();
  await expect(page.getByText('Flights to Lisbon')).toBeVisible();
  await captureScreen(page, 'security-preview-record');
});
