import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import { createProcess } from '../support/api/processes';
import { fetchRecords, submitRecord } from '../support/api/records';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { enterWorkspace, test } from '../support/devices';
import { chooseRecordMenuItem, openRecordFromList, takeAction } from '../support/screens/records';

test('acceptance 4: approving an amount of 800 moves the record to Director', async ({ page, openDevice }) => {
  const workspace = await createWorkspace();
  await createProcess(workspace);
  const participant = await addMember(workspace, 'Priya Nair', 'Participant');
  const manager = await addMember(workspace, 'Tom Weber', 'Manager');

  await enterWorkspace(page, participant, workspace);
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('button', { name: 'New record' }).click();
  await page.getByLabel('What was it for?').fill('Flights to Lisbon');
  await page.getByLabel('Amount').fill('800');
  await page.getByRole('button', { name: 'Submit' }).click();

  const managerPage = await openDevice();
  await enterWorkspace(managerPage, manager, workspace);
  await openRecordFromList(managerPage, 'Flights to Lisbon');
  await takeAction(managerPage, 'Approve');

  await expect(page.getByText('Director has it now')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Tom Weber approved' })).toContainText(
    'Manager → Director',
  );
});

test('a double press on Approve makes one transition', async ({ page }) => {
  const workspace = await createWorkspace();
  await submitRecord(workspace.owner, await createProcess(workspace), { title: 'Flights to Lisbon', amount: 800 });
  await enterWorkspace(page, workspace.owner, workspace);
  await openRecordFromList(page, 'Flights to Lisbon');

  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).dblclick();

  await expect(page.getByText('Director has it now')).toBeVisible();
  await expect(page.getByText('Waiting to send').filter({ visible: true })).toHaveCount(0);
  expect(await fetchRecords(workspace.owner, workspace.id)).toMatchObject([{ currentStepId: 'director' }]);
});

test("an action's comment survives a reload right after the last keystroke", async ({ page }) => {
  const workspace = await createWorkspace();
  await submitRecord(workspace.owner, await createProcess(workspace), { title: 'Hotel in Porto', amount: 240 });
  await enterWorkspace(page, workspace.owner, workspace);
  await openRecordFromList(page, 'Hotel in Porto');
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByLabel('Comment (optional)').pressSequentially('Receipt checked');

  await page.reload();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByLabel('Comment (optional)')).toHaveValue('Receipt checked');
});

test('an admin restores a deleted record from the Deleted list', async ({ page }) => {
  const workspace = await createWorkspace();
  await submitRecord(workspace.owner, await createProcess(workspace), { title: 'Team lunch', amount: 64 });
  await enterWorkspace(page, workspace.owner, workspace);
  await openRecordFromList(page, 'Team lunch');
  await chooseRecordMenuItem(page, 'Delete');
  await page.getByRole('dialog', { name: 'Delete this record?' }).getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => fetchRecords(workspace.owner, workspace.id)).toHaveLength(0);

  await page.getByRole('button', { name: 'More lists' }).click();
  await page.getByRole('dialog').getByText('Deleted', { exact: true }).click();
  await page.getByRole('button', { name: 'Team lunch' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();

  await expect.poll(() => fetchRecords(workspace.owner, workspace.id)).toHaveLength(1);
});

test('a list under an open record mounts no further rows and keeps its scroll position', async ({ page }) => {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  for (const amount of range(45)) await submitRecord(workspace.owner, process, { title: `Claim ${amount}.`, amount });
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByText('Claim 44.').hover();
  await page.mouse.wheel(0, 900);
  const card = page.getByRole('button', { name: 'Claim 33.' });

  await card.click();
  await takeAction(page, 'Approve');

  expect(await page.getByText(/^Claim \d+\.$/).count()).toBeLessThan(25);
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Claim 32.' })).toBeInViewport();
});
