import { expect, type Page } from '@playwright/test';

import { buildReviewWorkflow, createProcess } from '../support/api/processes';
import { fetchRecords } from '../support/api/records';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { getButton } from '../support/controls';
import { openPath, test } from '../support/devices';
import { addPhoto } from '../support/screens/field-inputs';

async function closeSheet(page: Page) {
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openFieldOptions(page: Page, label: string) {
  await getButton(page, `Edit ${label}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'More options' }).click();
}

async function addAdvancedField(page: Page, typeName: string, label: string) {
  await getButton(page, 'More options').click();
  await page.getByRole('dialog').getByText(typeName, { exact: true }).click();
  await page.getByLabel('Label', { exact: true }).fill(label);
  await closeSheet(page);
}

test('a form with a section, a condition, a check, a table and a total is built and filled in', async ({
  page,
  openDevice,
}) => {
  test.slow();
  const workspace = await createWorkspace();
  const participant = await addMember(workspace, 'Priya Nair', 'Participant');
  const process = await createProcess(workspace, {
    fields: [
      { key: 'first_day', label: 'Start', type: 'date' },
      { key: 'last_day', label: 'End', type: 'date' },
      { key: 'reason', label: 'Reason', type: 'text', required: true },
    ],
    workflow: await buildReviewWorkflow(workspace),
  });

  await test.step('the Builder adds the rules', async () => {
    await openPath(page, workspace.owner, workspace, `/processes/${process.id}`);
    await addAdvancedField(page, 'Table', 'Items');
    await addAdvancedField(page, 'Calculation', 'Total');

    await openFieldOptions(page, 'End');
    await getButton(page, 'Add a check').click();
    await page.getByLabel('Message of check 1').fill('End cannot be before Start');
    await closeSheet(page);

    await openFieldOptions(page, 'Reason');
    await page.getByLabel('Start a section here').fill('Costs');
    await getButton(page, 'Add a condition').click();
    await page.getByLabel('Value of condition 1').fill('100');
    await closeSheet(page);

    await getButton(page, 'Save').click();
    await expect(page.getByText(/version 2/i).first()).toBeVisible();
  });

  const phone = await openDevice();
  await test.step('the Participant fills in the form, and its draft survives a reload', async () => {
    await openPath(phone, participant, workspace, `/records/new?processId=${process.id}`);
    await expect(phone.getByRole('heading', { name: 'Costs' })).toBeVisible();
    await expect(phone.getByLabel('Reason')).toHaveCount(0);
    await phone.getByLabel('Start', { exact: true }).fill('2027-03-05');
    await phone.getByLabel('End', { exact: true }).fill('2027-03-02');
    await expect(phone.getByText('End cannot be before Start')).toBeVisible();
    await phone.getByLabel('Start', { exact: true }).fill('2027-03-01');

    await getButton(phone, 'Add a row to Items').click();
    await phone.getByLabel('Description').fill('Taxi');
    await phone.getByLabel('Amount').fill('20.10');
    await addPhoto(phone, 'Photo');
    await expect(getButton(phone, 'Photo 1 of 1')).toBeVisible();
    await getButton(phone, 'Add another').click();
    await expect(phone.getByRole('heading', { name: 'Row 2' })).toBeVisible();
    await phone.getByLabel('Description').fill('Hotel');
    await phone.getByLabel('Amount').fill('90.20');
    await closeSheet(phone);

    await phone.reload();
    await expect(phone.getByRole('status', { name: 'Total' })).toContainText('110.30');
    await phone.getByLabel('Reason').fill('Trade fair');
    await getButton(phone, 'Submit').click();
  });

  await expect(phone.getByRole('heading', { name: 'Trade fair' })).toBeVisible();
  await expect(getButton(phone, 'Photo 1 of 1')).toBeVisible();
  const items = [
    { id: expect.any(String), values: { description: 'Taxi', amount: 20.1, photo: [expect.any(String)] } },
    { id: expect.any(String), values: { description: 'Hotel', amount: 90.2 } },
  ];
  await expect
    .poll(() => fetchRecords(workspace.owner, workspace.id))
    .toMatchObject([{ values: { items, total: 110.3 } }]);
});
