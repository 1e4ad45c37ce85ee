import { expect } from '@playwright/test';

import { buildReviewWorkflow, createProcess } from '../../support/api/processes';
import { submitRecord } from '../../support/api/records';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { downloadFile } from '../../support/browser/downloads';
import { test } from '../../support/browser/fake-camera';
import { captureScreen } from '../../support/capture-screen';
import { pressButton } from '../../support/controls';
import { enterWorkspace } from '../../support/devices';
import { openRecordFromList } from '../../support/screens/records';

async function createMaintenanceWorkspace() {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace, {
    name: 'Maintenance request',
    workflow: await buildReviewWorkflow(workspace),
    fields: [
      { key: 'title', label: 'What is wrong?', type: 'text' },
      { key: 'details', label: 'Details', type: 'text' },
      { key: 'asset', label: 'Asset tag', type: 'qrValue' },
    ],
  });
  const participant = await addMember(workspace, 'Romain Lefèvre', 'Participant');
  const details = 'It has been dripping since Monday, so we closed the main valve under the sink.';
  await submitRecord(participant, process, { title: 'Leaking tap, 2nd floor', details, asset: '012345' });
  await submitRecord(participant, process, { title: 'Low water pressure', asset: '012345' });
  await submitRecord(participant, process, { title: 'Main entrance will not lock' });
  return workspace;
}

test('QR screens', async ({ page, openCameraDevice }) => {
  const workspace = await createMaintenanceWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('012345');
  await captureScreen(page, 'scanner-denied');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Records with this code')).toBeVisible();
  await captureScreen(page, 'scanner-value');
  await pressButton(page, 'Done');

  await page.getByRole('tab', { name: 'Processes' }).click();
  await page.getByRole('button', { name: /options.*Maintenance request/i }).click();
  await page.getByRole('button', { name: /^QR code/ }).click();
  await expect(page.getByRole('button', { name: 'Print' })).toBeVisible();
  await captureScreen(page, 'qr-start');
  await page.keyboard.press('Escape');

  await openRecordFromList(page, 'Leaking tap, 2nd floor');
  await pressButton(page, 'QR code');
  await captureScreen(page, 'qr-record');

  const cameraPage = await openCameraDevice(await downloadFile(page, 'Save image'));
  await enterWorkspace(cameraPage, workspace.owner, workspace);
  // The decoder never loads, so the code stays in view.
  await cameraPage.route('**/*.wasm', () => {});
  await cameraPage.getByRole('tab', { name: 'Scan' }).click();
  await expect(cameraPage.locator('video')).toHaveJSProperty('paused', false);
  // The fake camera counts as a front camera, whose preview is mirrored.
  await cameraPage.addStyleTag({ content: 'video { transform: none !important }' });
  await captureScreen(cameraPage, 'scanner');
});

test('search screens', async ({ page }) => {
  const workspace = await createMaintenanceWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await pressButton(page, 'Search');
  await captureScreen(page, 'search-empty');

  await page.getByRole('searchbox').fill('boiler');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await page.getByRole('searchbox').fill('main');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  await captureScreen(page, 'search');

  await pressButton(page, 'Clear search');
  await captureScreen(page, 'search-recent');
});
