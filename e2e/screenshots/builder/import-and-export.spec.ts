import { createWorkspace } from '../../support/api/workspaces';
import { captureScreen } from '../../support/capture-screen';
import { getButton } from '../../support/controls';
import { enterWorkspace, test } from '../../support/devices';
import { chooseImportFile, EXTINGUISHER_FILE, EXTINGUISHER_SPELLING } from '../../support/screens/imports';

test('import and export', async ({ page }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).click();
  await getButton(page, 'Import a spreadsheet').click();
  await captureScreen(page, 'import-start');

  await chooseImportFile(page, { name: 'Empty.csv', buffer: Buffer.from('\n') });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-error');

  await chooseImportFile(page, EXTINGUISHER_FILE);
  await getButton(page, EXTINGUISHER_SPELLING).waitFor();
  await captureScreen(page, 'import-encoding');

  await getButton(page, EXTINGUISHER_SPELLING).click();
  await page.getByRole('radio', { name: 'Day first' }).waitFor();
  await captureScreen(page, 'import-review');

  await page.getByRole('radio', { name: 'Day first' }).click();
  await getButton(page, 'Import 5 rows').waitFor();
  await page.getByText(/^After the import/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview');

  await getButton(page, 'Import 5 rows').click();
  await getButton(page, 'Download').waitFor();
  await captureScreen(page, 'import-result');

  await getButton(page, 'Show the records').click();
  await getButton(page, 'Export').click();
  await captureScreen(page, 'export-menu');
});
