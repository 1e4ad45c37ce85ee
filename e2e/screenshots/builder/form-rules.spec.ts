import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { FieldDef } from '@/lib/api/generated';

import { createProcess } from '../../support/api/processes';
import { submitRecord } from '../../support/api/records';
import { createWorkspace } from '../../support/api/workspaces';
import { captureScreen } from '../../support/capture-screen';
import { dismissSheet, getButton } from '../../support/controls';
import { enterWorkspace, test } from '../../support/devices';
import { addPhoto } from '../../support/screens/field-inputs';

const MONEY = { type: 'number', currency: 'EUR', decimalCount: 2, min: 0 } as const;
const TRIP_FIELDS: FieldDef[] = [
  { key: 'title', label: 'What was it for?', type: 'text', required: true },
  { key: 'first_day', label: 'Start', type: 'date' },
  {
    key: 'last_day',
    label: 'End',
    type: 'date',
    checks: [{ operator: 'greaterOrEqual', fieldKey: 'first_day', message: 'The trip cannot end before it starts' }],
  },
  { key: 'by_car', label: 'I drove my own car', type: 'checkbox' },
  { key: 'fuel', label: 'Fuel', ...MONEY, visibilityCondition: 'by_car = true' },
];
const COST_FIELDS: FieldDef[] = [
  {
    key: 'items',
    label: 'Line items',
    type: 'table',
    required: true,
    columns: [
      { key: 'name', label: 'Description', type: 'text', required: true },
      { key: 'kind', label: 'Category', type: 'choice', options: ['Travel', 'Lodging', 'Meals'] },
      { key: 'cost', label: 'Amount', ...MONEY, required: true },
      { key: 'receipt', label: 'Receipt', type: 'photo' },
    ],
  },
  {
    key: 'subtotal',
    label: 'Receipts',
    ...MONEY,
    calculation: { operator: 'sum', operands: ['items'], columnKey: 'cost' },
  },
  { key: 'amount', label: 'Total', ...MONEY, calculation: { operator: 'add', operands: ['subtotal', 'fuel'] } },
];
const FIELDS = [
  ...TRIP_FIELDS.map((field) => ({ ...field, section: 'Trip' })),
  ...COST_FIELDS.map((field) => ({ ...field, section: 'Costs' })),
];

async function createClaim(page: Page) {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace, { name: 'Travel claim', fields: FIELDS });
  const items = [
    { name: 'Hotel Avenida, two nights', kind: 'Lodging', cost: 238 },
    { name: 'Dinner with the supplier', kind: 'Meals', cost: 64.5 },
  ].map((values) => ({ id: randomUUID(), values }));
  const values = {
    title: 'Trade fair in Lisbon',
    first_day: '2027-01-04',
    last_day: '2027-01-06',
    by_car: true,
    fuel: 72,
    items,
  };
  const record = await submitRecord(workspace.owner, process, values);
  await enterWorkspace(page, workspace.owner, workspace);
  return { workspace, designerPath: `/processes/${process.id}`, recordPath: `/records/${record.id}` };
}

async function editHotelAmount(page: Page, amount: string) {
  await page.getByRole('button', { name: 'Hotel Avenida' }).click();
  await page.getByLabel('Amount').fill(amount);
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toHaveCount(0);
}

test('rules in the designer', async ({ page }) => {
  await page.goto((await createClaim(page)).designerPath);
  await getButton(page, 'Edit Line items').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules-designer');

  await getButton(page, 'More options').click();
  await captureScreen(page, 'rules-menu');
  await dismissSheet(page);

  for (const [label, name] of [
    ['Fuel', 'rules-condition'],
    ['End', 'rules-check'],
  ]) {
    await getButton(page, `Edit ${label}`).click();
    await getButton(page, 'Add a check').scrollIntoViewIfNeeded();
    await captureScreen(page, name);
    await dismissSheet(page);
  }

  await getButton(page, 'Edit Total').click();
  await captureScreen(page, 'rules-calculation');
  await dismissSheet(page);

  await getButton(page, 'Edit Line items').click();
  await captureScreen(page, 'rules-columns');
  await getButton(page, 'Add a column').click();
  await page.getByRole('dialog', { name: 'Add a column' }).getByText('Number').click();
  await page.getByLabel('Calculation', { exact: true }).selectOption({ label: 'Multiply' });
  await page.getByLabel('Fixed number 2').fill('0.19');
  await captureScreen(page, 'rules-calculated-column');
  await page.getByRole('dialog', { name: 'Number' }).getByRole('button', { name: 'Done' }).click();

  await getButton(page, 'Edit column Amount').click();
  await page.getByRole('dialog', { name: 'Number' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('is still used by: Number, Receipts')).toBeVisible();
  await captureScreen(page, 'rules-column');
});

test('a calculated total in a simulation', async ({ page }) => {
  await page.goto(`${(await createClaim(page)).designerPath}?tab=workflow`);
  await getButton(page, 'Test run').click();
  await getButton(page, 'Add a row to Line items').click();
  await page.getByLabel('Description').fill('Flight');
  await page.getByLabel('Amount', { exact: true }).fill('640');
  await getButton(page, 'Done').click();
  await getButton(page, 'Approve').click();
  await page.getByRole('dialog').getByText('Director').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules-simulation');
});

test('line items', async ({ page }) => {
  await page.goto(`${(await createClaim(page)).recordPath}/edit`);
  await page.getByLabel('End', { exact: true }).fill('2027-01-02');
  await captureScreen(page, 'rules-form');
  await page.getByLabel('End', { exact: true }).fill('2027-01-06');

  await getButton(page, 'Add a row to Line items').click();
  await page.getByLabel('Description').fill('Parking');
  await page.getByRole('radio', { name: 'Travel' }).click();
  await page.getByLabel('Amount').fill('18.4');
  await addPhoto(page, 'Receipt');
  await getButton(page, 'Photo 1 of 1').waitFor();
  await captureScreen(page, 'rules-row');

  await getButton(page, 'Done').click();
  await page.getByRole('status', { name: 'Total' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules-table');

  await getButton(page, 'Save').click();
  await getButton(page, 'Photo 1 of 1').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules-detail');
  await page.getByText('→ €392.90').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules-history');
});

test('a conflict in one row', async ({ page, openDevice }) => {
  const { workspace, recordPath } = await createClaim(page);
  await page.goto(`${recordPath}/edit`);
  await getButton(page, 'Save').waitFor();
  const otherPage = await openDevice();
  await enterWorkspace(otherPage, workspace.owner, workspace);
  await otherPage.goto(`${recordPath}/edit`);
  await editHotelAmount(otherPage, '240');

  await editHotelAmount(page, '283');
  await page.goto('/sync-status');
  await page.getByRole('button', { name: 'Keep mine' }).waitFor();
  await captureScreen(page, 'rules-conflict');
});
