import { expect } from '@playwright/test';

import { leaveWorkspace } from '@/lib/api/generated';

import { EXPENSE_FIELDS } from '../../support/api/processes';
import { actOnRecord, submitRecord, updateRecord } from '../../support/api/records';
import { createSharedClaim } from '../../support/api/shared-claim';
import { captureScreen } from '../../support/capture-screen';
import { pressButton } from '../../support/controls';
import { enterWorkspace, test } from '../../support/devices';
import { approveClaim, editAmount, fillClaim, openRecordsTab, submitOffline } from '../../support/screens/claims';
import { addPhoto } from '../../support/screens/field-inputs';

const FIELDS = [...EXPENSE_FIELDS, { key: 'receipt', label: 'Receipt', type: 'photo' } as const];

test('conflicts', async ({ page, context }) => {
  const { workspace, process, colleague, record } = await createSharedClaim();
  const otherRecord = await submitRecord(workspace.owner, process, { title: 'Conference tickets', amount: 640 });
  await enterWorkspace(page, workspace.owner, workspace);
  await openRecordsTab(page);
  await expect(page.getByRole('button', { name: 'Conference tickets' })).toBeVisible();

  await context.setOffline(true);
  await editAmount(page, 'Flights to Lisbon', '820');
  await approveClaim(page, 'Conference tickets');
  await captureScreen(page, 'sync-banner');

  await updateRecord(colleague, record, { amount: 790 });
  await actOnRecord(colleague, otherRecord, 'reject');
  await context.setOffline(false);
  await pressButton(page, '2 changes need your attention');
  await captureScreen(page, 'sync-conflicts');

  await pressButton(page, 'Keep mine');
  await expect(page.getByRole('button', { name: 'Keep mine' })).toHaveCount(1);
  await pressButton(page, 'Keep mine');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreen(page, 'sync-empty');
});

test('pending and failed changes', async ({ page, context }) => {
  const { workspace, colleague } = await createSharedClaim(FIELDS);
  await enterWorkspace(page, colleague, workspace);
  await openRecordsTab(page);
  await fillClaim(page, 'Taxi to the airport', '42.50');

  await context.setOffline(true);
  await addPhoto(page, 'Receipt');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await submitOffline(page);
  await pressButton(page, 'Offline – 1 change pending');
  await captureScreen(page, 'sync-pending');

  await leaveWorkspace({ client: colleague.client, path: { workspaceId: workspace.id } });
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Could not be sent' })).toBeVisible();
  await captureScreen(page, 'sync-failed');

  await pressButton(page, 'Discard');
  await captureScreen(page, 'sync-discard');
});
