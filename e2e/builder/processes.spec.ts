import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import * as api from '@/lib/api/generated';

import { createDraftProcess, createProcess, type TestProcess } from '../support/api/processes';
import { fetchRecords, submitRecord } from '../support/api/records';
import { createWorkspace } from '../support/api/workspaces';
import { dragTo, getCenter, startDrag } from '../support/browser/drag';
import { getButton } from '../support/controls';
import { enterWorkspace, openPath, test } from '../support/devices';
import { addPhoto, drawSignature } from '../support/screens/field-inputs';

const LONG_FORM_FIELDS = range(1, 16).map((number): api.FieldDef => ({
  key: `key_${number}`,
  label: `Field ${number}`,
  type: 'text',
}));

const getCanvas = (page: Page) => page.getByRole('group', { name: 'Fields of the form' });
const getFieldCards = (page: Page) => getCanvas(page).getByRole('button', { name: /^Edit / });
const getValueRow = (page: Page, label: string) => page.getByText(label, { exact: true }).locator('..');

async function createBlankProcess(page: Page, name: string) {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).tap();
  await getButton(page, 'Start from scratch').tap();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Create process').tap();
  return workspace;
}

async function openDesigner(page: Page, { id, workspace }: TestProcess) {
  await openPath(page, workspace.owner, workspace, `/processes/${id}`);
}

async function getCanvasBottom(page: Page) {
  const box = (await getCanvas(page).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height - 8 };
}

/** Leaves the new field's properties open. */
async function dragFieldToTop(page: Page, typeName: string, label: string) {
  const box = (await getCanvas(page).boundingBox())!;
  await dragTo(getButton(page, `Add ${typeName} field`), { x: box.x + box.width / 2, y: box.y + 30 });
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Label', { exact: true }).fill(label);
}

test('acceptance 2: the preview of a dragged form reports a blank required number', async ({ page }) => {
  await createBlankProcess(page, 'Expense claim');

  await dragFieldToTop(page, 'Text', 'Purpose');
  await getButton(page, 'Done').tap();
  await dragFieldToTop(page, 'Number', 'Amount');
  await page.getByRole('switch', { name: 'Required' }).tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Form saved as version 1')).toBeVisible();
  await getButton(page, 'Preview').tap();
  await getButton(page, 'Submit').tap();

  const preview = page.getByRole('dialog', { name: 'Preview' });
  await expect(preview.getByRole('textbox', { name: 'Purpose' })).toBeVisible();
  await expect(preview.getByRole('textbox', { name: 'Amount' })).toHaveAttribute('aria-invalid', 'true');
  await expect(preview.getByText('Required', { exact: true })).toBeVisible();
});

test('a form with all nine field types is built by dragging, submitted and read back', async ({ page, openDevice }) => {
  const labelByTypeName = {
    Text: 'Item',
    Number: 'Quantity',
    Date: 'Delivered on',
    Choice: 'Grade',
    Checkbox: 'Complete',
    Photo: 'Pictures',
    'QR value': 'Pallet',
    Signature: 'Driver',
    User: 'Received by',
  };
  const workspace = await createBlankProcess(page, 'Delivery');
  for (const [typeName, label] of Object.entries(labelByTypeName)) {
    await dragFieldToTop(page, typeName, label);
    await getButton(page, 'Done').tap();
  }
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Form saved as version 1')).toBeVisible();
  await page.getByRole('tab', { name: 'Workflow' }).tap();
  for (const name of ['Publish', 'Confirm and publish', 'Processes', 'Start Delivery'])
    await getButton(page, name).tap();

  await page.getByRole('textbox', { name: 'Item' }).fill('Paper towels');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('12.5');
  await page.getByLabel('Delivered on', { exact: true }).fill('2027-06-07');
  await page.getByRole('radio', { name: 'Option 2' }).tap();
  await page.getByRole('switch', { name: 'Complete' }).tap();
  await addPhoto(page, 'Pictures');
  await page.getByRole('textbox', { name: 'Pallet' }).fill('012345');
  await drawSignature(page, 'Driver');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Received by: Choose').tap();
  await page.getByRole('radio', { name: 'Maya Okafor' }).tap();
  await getButton(page, 'Submit').tap();
  await expect.poll(() => fetchRecords(workspace.owner, workspace.id)).toHaveLength(1);

  const [record] = await fetchRecords(workspace.owner, workspace.id);
  const otherPage = await openDevice();
  await openPath(otherPage, workspace.owner, workspace, `/records/${record.id}`);
  const textByLabel = {
    Item: 'Paper towels',
    Quantity: '12.5',
    'Delivered on': '7 Jun 2027',
    Grade: 'Option 2',
    Complete: 'Yes',
    Pallet: '012345',
    'Received by': 'Maya Okafor',
  };
  for (const [label, text] of Object.entries(textByLabel))
    await expect(getValueRow(otherPage, label)).toContainText(text);
  for (const label of ['Pictures', 'Driver']) {
    await expect(getValueRow(otherPage, label).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  }
});

test('a record of version 1 keeps its fields after version 2 removes one', async ({ page }) => {
  const process = await createProcess(await createWorkspace());
  const record = await submitRecord(process.workspace.owner, process, { title: 'Taxi', amount: 40, type: 'Travel' });
  await openDesigner(page, process);
  for (const name of ['Edit Type', 'Delete', 'Save']) await getButton(page, name).tap();
  await expect(page.getByText('Version 2 saved')).toBeVisible();

  await page.goto(`/records/${record.id}`);

  await expect(getValueRow(page, 'Type')).toContainText('Travel');
});

test('a drag that rests at the bottom edge scrolls to the end of a long form', async ({ page }) => {
  await openDesigner(page, await createDraftProcess(await createWorkspace(), { fields: LONG_FORM_FIELDS }));

  const releasePointer = await startDrag(getButton(page, 'Add Date field'), await getCanvasBottom(page));
  await expect(getButton(page, 'Version history')).toBeInViewport();
  await releasePointer();
  await getButton(page, 'Done').tap();

  await expect(getFieldCards(page).last()).toHaveAccessibleName('Edit Date');
});

test('fields of a scrolled form are reordered by their handles', async ({ page }) => {
  await openDesigner(page, await createDraftProcess(await createWorkspace(), { fields: LONG_FORM_FIELDS }));
  await getButton(page, 'Edit Field 15').scrollIntoViewIfNeeded();

  await dragTo(getButton(page, 'Reorder Field 14'), await getCenter(getButton(page, 'Reorder Field 12')));
  await expect(getFieldCards(page).nth(11)).toHaveAccessibleName('Edit Field 14');
  await dragTo(getButton(page, 'Reorder Field 13'), await getCenter(getButton(page, 'Reorder Field 14')));

  await expect(getFieldCards(page).nth(11)).toHaveAccessibleName('Edit Field 13');
});

test('a mouse drag in the wide layout inserts one field at the pointer', async ({ openDevice }) => {
  const page = await openDevice({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });
  await openDesigner(page, await createDraftProcess(await createWorkspace()));

  await dragTo(getButton(page, 'Add Date field'), await getCenter(getButton(page, 'Edit Amount')), 'mouse');
  await page.getByRole('region', { name: 'Properties' }).getByLabel('Label').fill('Paid on');

  await expect(getFieldCards(page)).toHaveText([/What was it for/, /Paid on/, /Amount/, /Type/]);
});

test('an unsaved field survives a visit to the Workflow tab', async ({ page }) => {
  await openDesigner(page, await createDraftProcess(await createWorkspace()));
  await getButton(page, 'Add Date field').tap();
  await getButton(page, 'Done').tap();

  await page.getByRole('tab', { name: 'Workflow' }).tap();
  await expect(page.getByText('The form has unsaved changes.')).toBeVisible();
  await page.getByRole('tab', { name: 'Form' }).tap();

  await expect(getButton(page, 'Edit Date')).toBeVisible();
});

test.describe('the Workflow tab of a form that has never been saved', () => {
  test.beforeEach(async ({ page }) => {
    await createBlankProcess(page, 'Key request');
    await getButton(page, 'Add Date field').tap();
    await getButton(page, 'Done').tap();
    await page.getByRole('tab', { name: 'Workflow' }).tap();
    await getButton(page, 'Test run').waitFor();
  });

  test('reports no blocking issue', async ({ page }) => {
    await expect(page.getByText(/problem|at least one saved field/)).toHaveCount(0);
  });

  test('saves the form for a simulation', async ({ page }) => {
    await getButton(page, 'Test run').tap();

    await expect(page.getByRole('dialog').getByText('Waiting for Builder')).toBeVisible();
    await expect(page.getByText('The form has unsaved changes.')).toHaveCount(0);
  });
});

test('Undo restores an archived process', async ({ page }) => {
  const { workspace } = await createProcess(await createWorkspace());
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).tap();
  await getButton(page, 'Options for Expense claim').tap();
  await page.getByText('Archive', { exact: true }).tap();
  await expect(page.getByText('Build your first process')).toBeVisible();

  await getButton(page, 'Undo').tap();

  await expect(getButton(page, 'Start Expense claim')).toBeVisible();
});
