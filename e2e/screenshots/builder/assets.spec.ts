import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import { buildAssetValues, createAssetTable, createInspectionProcesses, TABLE_NAME } from '../../support/api/assets';
import { createDraftProcess } from '../../support/api/processes';
import { actOnRecord, submitRecord } from '../../support/api/records';
import { addWidgets } from '../../support/api/widgets';
import { createWorkspace } from '../../support/api/workspaces';
import { captureScreen } from '../../support/capture-screen';
import { getButton } from '../../support/controls';
import { enterWorkspace, test } from '../../support/devices';

/** Nine assets, of which the first has failed its inspection and the last two have had none. */
async function createInspectedAssets() {
  const workspace = await createWorkspace();
  const { owner } = workspace;
  const table = await createAssetTable(workspace);
  const { inspections, repairs } = await createInspectionProcesses(workspace, table.id);
  for (const index of range(9)) {
    const { id: asset } = await submitRecord(owner, table, buildAssetValues(index));
    if (index >= 7) continue;
    const fault = index === 0 ? 'The safety seal is broken' : undefined;
    await actOnRecord(
      owner,
      await submitRecord(owner, inspections, { asset, fault }),
      fault ? 'reject' : 'approve',
      fault,
    );
  }
  await addWidgets(workspace, [
    {
      type: 'coverage',
      processId: table.id,
      coverage: { processId: inspections.id, period: 'month', timeZone: 'UTC' },
    },
    { type: 'list', title: 'Open repairs', processId: repairs.id },
    { type: 'list', title: 'Latest inspections', processId: inspections.id },
  ]);
  return { workspace, inspections };
}

test('assets, labels and references', async ({ page }) => {
  const { workspace } = await createInspectedAssets();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).click();
  await captureScreen(page, 'list-in-processes');
  await getButton(page, TABLE_NAME).click();
  await expect(page.getByRole('button', { name: 'FE-008' })).toBeAttached();
  await captureScreen(page, 'list-records');

  await getButton(page, 'Export').click();
  await page.getByRole('button', { name: 'Print labels' }).click();
  await page.getByRole('switch', { name: 'Add details' }).click();
  await captureScreen(page, 'list-labels');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'FE-001' }).click();
  await expect(page.getByRole('button', { name: 'REP-1' })).toBeVisible();
  await captureScreen(page, 'list-asset');
  await page.getByRole('button', { name: 'REP-1' }).click();
  await expect(page.getByText('Created from')).toBeVisible();
  await captureScreen(page, 'linked-record');
  await page.goBack();

  await getButton(page, 'Start Inspection').click();
  await expect(getButton(page, 'Extinguisher: FE-001')).toBeVisible();
  await captureScreen(page, 'reference-field');
  await getButton(page, 'Extinguisher: FE-001').click();
  await captureScreen(page, 'reference-search');
});

test('coverage and the linked record of a transition', async ({ page }) => {
  const { workspace, inspections } = await createInspectedAssets();
  await enterWorkspace(page, workspace.owner, workspace);
  await expect(page.getByText('7 of 9')).toBeVisible();
  await captureScreen(page, 'coverage');
  await page.getByText('7 of 9').click();
  await expect(page.getByText('FE-009')).toBeVisible();
  await captureScreen(page, 'coverage-missing');
  await page.goBack();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add widget').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Coverage' }).click();
  await expect(page.getByRole('dialog').getByText('7 of 9')).toBeVisible();
  await captureScreen(page, 'coverage-editor');

  await page.goto(`/processes/${inspections.id}?tab=workflow`);
  await expect(page.getByText('Repair', { exact: true })).toBeVisible();
  await captureScreen(page, 'linked-record-workflow');
  await page.getByText('Repair', { exact: true }).click();
  await page.getByText('For each of its fields').scrollIntoViewIfNeeded();
  await captureScreen(page, 'linked-record-route');
});

test('a new lookup table', async ({ page }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).click();
  await getButton(page, 'Start from scratch').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rooms');
  await getButton(page, 'More options').click();
  await page.getByRole('switch', { name: 'List without a workflow' }).click();
  await captureScreen(page, 'list-new');

  await getButton(page, 'Create list').click();
  await page.getByRole('button', { name: /Text/ }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Publish list')).toBeEnabled();
  await captureScreen(page, 'list-designer');
  await getButton(page, 'Publish list').click();
  await expect(getButton(page, 'Confirm and publish')).toBeEnabled();
  await captureScreen(page, 'list-access');
  await getButton(page, 'Confirm and publish').click();
  await expect(getButton(page, 'Open list')).toBeVisible();
});

test('a reference field in the designer', async ({ page }) => {
  const workspace = await createWorkspace();
  await createAssetTable(workspace);
  const process = await createDraftProcess(workspace);
  await enterWorkspace(page, workspace.owner, workspace);
  await page.goto(`/processes/${process.id}`);
  await getButton(page, 'More options').click();
  await page.getByRole('button', { name: /Reference/ }).click();
  await page.getByLabel('List', { exact: true }).selectOption({ label: TABLE_NAME });
  await captureScreen(page, 'reference-properties');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText(/version 2/i)).toBeVisible();
});
