import { expect } from '@playwright/test';

import { createProcess } from '../../support/api/processes';
import { actOnRecord, submitRecord } from '../../support/api/records';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { captureScreen } from '../../support/capture-screen';
import { test } from '../../support/devices';
import {
  changeThreshold,
  createProcessWithUnreachableStep,
  openWorkflowEditor,
} from '../../support/screens/workflow-editor';

async function createStaffedWorkspace() {
  const workspace = await createWorkspace();
  await addMember(workspace, 'Tom Weber', 'Manager');
  await addMember(workspace, 'Priya Nair', 'Director');
  return workspace;
}

test('workflow editor', async ({ page }) => {
  await openWorkflowEditor(page, await createProcessWithUnreachableStep(await createStaffedWorkspace()));
  await captureScreen(page, 'workflow-editor');

  await page.getByRole('button', { name: 'Amount is over 500' }).click();
  await page.getByRole('button', { name: 'Add a condition' }).click();
  await page.getByLabel('Value of condition 2').selectOption({ label: 'Travel' });
  await captureScreen(page, 'workflow-transition');
  await page.getByRole('button', { name: 'Edit as text' }).click();
  await page.getByLabel('Condition as text').fill('amount > 500 AND type = Travel');
  await expect(page.getByText('At character 25')).toBeVisible();
  await captureScreen(page, 'workflow-condition-text');
  await page.getByLabel('Condition as text').fill('amount > 500 AND type = "Travel"');
  await page.getByRole('button', { name: 'Save route' }).click();

  await page.getByRole('button', { name: 'Order', exact: true }).click();
  await captureScreen(page, 'workflow-transition-order');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Edit Manager' }).click();
  await captureScreen(page, 'workflow-step');
  await page.getByRole('button', { name: 'Save step' }).click();

  await page.getByRole('button', { name: 'Add a step' }).click();
  await page.getByLabel('Step name').fill('Board');
  await page.getByLabel('Who handles it').selectOption({ label: 'Director' });
  await page.getByLabel('Comes after').selectOption({ label: 'Director' });
  await page.getByRole('button', { name: 'Add a condition' }).click();
  await page.getByLabel('Value of condition 1').fill('5000');
  await captureScreen(page, 'workflow-new-step');
  await page.getByRole('button', { name: 'Add step' }).click();

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByRole('group', { name: 'Finance, blocks publishing' })).toBeInViewport();
  await captureScreen(page, 'workflow-publish-blocked');
});

test('workflow simulation and republishing', async ({ page }) => {
  const workspace = await createStaffedWorkspace();
  const process = await createProcess(workspace);
  const amountsByTitle = { 'Taxi to the airport': 42, 'Flights to Lisbon': 800, 'Team dinner': 615, Laptop: 1400 };
  for (const [title, amount] of Object.entries(amountsByTitle)) {
    const record = await submitRecord(workspace.owner, process, { title, amount });
    if (amount > 1000) await actOnRecord(workspace.owner, record, 'approve');
  }
  await openWorkflowEditor(page, process);
  await changeThreshold(page, 900);
  await captureScreen(page, 'workflow-unpublished');

  await page.getByRole('button', { name: 'Test run' }).click();
  const sheet = page.getByRole('dialog', { name: 'Test run' });
  await sheet.getByLabel('Amount').fill('1200');
  await sheet.getByRole('button', { name: 'Approve' }).click();
  await expect(sheet).toContainText('Waiting for Director');
  await captureScreen(page, 'workflow-simulation');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('Before you publish')).toBeVisible();
  await captureScreen(page, 'workflow-replay');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Confirm and publish' }).click();
  await page.getByRole('button', { name: 'on an older version' }).click();
  await captureScreen(page, 'workflow-move-records');
});
