import { expect } from '@playwright/test';

import { createProcess, EXPENSE_FIELDS } from '../../support/api/processes';
import { actOnRecord, submitRecord } from '../../support/api/records';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { captureScreen } from '../../support/capture-screen';
import { enterWorkspace, test } from '../../support/devices';
import { chooseRecordMenuItem, openRecordFromList } from '../../support/screens/records';

test('record screens', async ({ page }) => {
  const workspace = await createWorkspace();
  const fields = EXPENSE_FIELDS.map((field) => (field.key === 'amount' ? { ...field, currency: 'EUR' } : field));
  const process = await createProcess(workspace, { fields });
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await captureScreen(page, 'records-empty');

  await page.getByRole('button', { name: 'New record' }).click();
  await page.getByLabel('What was it for?').fill('Hotel in Porto');
  await page.getByRole('button', { name: 'Submit' }).click();
  await captureScreen(page, 'record-form');
  await page.getByRole('button', { name: 'Cancel' }).click();

  const participant = await addMember(workspace, 'Priya Nair', 'Participant');
  const manager = await addMember(workspace, 'Tom Weber', 'Manager');
  const submitClaim = (title: string, amount: number, type: string) =>
    submitRecord(participant, process, { title, amount, type });
  await actOnRecord(manager, await submitClaim('Standing desk', 640, 'Supplies'), 'reject');
  await actOnRecord(manager, await submitClaim('Team lunch', 86.4, 'Meals'), 'approve');
  await submitClaim('Taxi from the airport', 38, 'Travel');
  await actOnRecord(
    manager,
    await submitClaim('Flights to Lisbon', 800, 'Travel'),
    'approve',
    'Agreed for the supplier visit.',
  );
  await expect(page.getByText('Flights to Lisbon')).toBeVisible();
  await captureScreen(page, 'records');

  await page.getByRole('button', { name: 'Date' }).click();
  await captureScreen(page, 'records-date-filter');
  await page.keyboard.press('Escape');

  await openRecordFromList(page, 'Flights to Lisbon');
  await captureScreen(page, 'record-detail');
  await page.getByRole('button', { name: 'Approve' }).click();
  await captureScreen(page, 'record-action');
  await page.keyboard.press('Escape');

  await chooseRecordMenuItem(page, 'Edit');
  await page.getByLabel('Amount').fill('820');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Maya Okafor edited')).toBeVisible();
  await captureScreen(page, 'record-edited');
});
