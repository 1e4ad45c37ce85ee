import { expect } from '@playwright/test';

import { createProcess } from '../../support/api/processes';
import { actOnRecord, submitRecord } from '../../support/api/records';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { captureScreen } from '../../support/capture-screen';
import { enterWorkspace, test } from '../../support/devices';

test('inbox and notification rules', async ({ page }) => {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  const manager = await addMember(workspace, 'Tom Weber', 'Manager');
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  const submitClaim = (title: string, amount: number) => submitRecord(workspace.owner, process, { title, amount });
  await actOnRecord(manager, await submitClaim('Standing desk', 640), 'reject');
  await actOnRecord(manager, await submitClaim('Flights to Lisbon', 800), 'approve');
  await expect(page.getByText('Unread · 2')).toBeVisible();
  await captureScreen(page, 'inbox');

  await page.goto(`/processes/${process.id}?tab=notifications`);
  await expect(page.getByText('To: Assignee')).toBeVisible();
  await captureScreen(page, 'notification-rules');
  await page.getByText('To: Submitter').click();
  await expect(page.getByText('Preview')).toBeVisible();
  await captureScreen(page, 'notification-rule');
});
