import { expect } from '@playwright/test';

import { createProcess, setPermission } from '../support/api/processes';
import { submitRecord, updateRecord } from '../support/api/records';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { downloadFile } from '../support/browser/downloads';
import { capturePdf, readPdf } from '../support/browser/pdf';
import { getButton } from '../support/controls';
import { enterWorkspace, test } from '../support/devices';
import { chooseImportFile, EXTINGUISHER_FILE, EXTINGUISHER_SPELLING } from '../support/screens/imports';
import { chooseRecordMenuItem, openRecordFromList } from '../support/screens/records';

test('a spreadsheet becomes a lookup table, which exports with clean values', async ({ page }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).click();

  await getButton(page, 'Import a spreadsheet').click();
  await chooseImportFile(page, EXTINGUISHER_FILE);
  await getButton(page, EXTINGUISHER_SPELLING).click();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await getButton(page, 'Import 5 rows').click();
  await expect(page.getByText('5 records imported')).toBeVisible();
  await expect(page.getByText('Serviced: not yet')).toBeVisible();
  await getButton(page, 'Show the records').click();
  await getButton(page, 'Export').click();
  const csv = await downloadFile(page, 'CSV file Plain text, for other systems');

  expect(csv.toString()).toContain(',007,Café kitchen,1089.5,2027-02-01,Fire extinguishers,');
});

test('a printed record has its QR code and its markup as text, and no hidden field', async ({ page }) => {
  const title = '<b>Taxi</b> & tips';
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  const viewer = await addMember(workspace, 'Vera Lind', 'Viewer');
  await setPermission(process, { roleId: viewer.roleId, read: 'all', hiddenFieldKeys: ['amount'] });
  const record = await submitRecord(workspace.owner, process, { title, amount: 987 });
  await updateRecord(workspace.owner, record, { amount: 654, type: 'Travel' });
  await enterWorkspace(page, viewer, workspace);
  await openRecordFromList(page, title);

  const { text, codes } = await readPdf(
    await capturePdf(page, () => chooseRecordMenuItem(page, 'Print or save as PDF')),
  );

  expect(codes).toEqual([`bp://record/${workspace.id}/${record.id}`]);
  expect(text).toContain(title);
  expect(text).toContain('edited');
  expect(text).not.toMatch(/Amount|987|654/);
});
