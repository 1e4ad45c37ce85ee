import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { toBuffer as renderQrCode } from 'qrcode';

import * as api from '@/lib/api/generated';

import { buildAssetValues, createInspectionProcesses, TABLE_NAME } from '../support/api/assets';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { downloadFile } from '../support/browser/downloads';
import { test } from '../support/browser/fake-camera';
import { waitForServiceWorker } from '../support/browser/service-worker';
import { getButton } from '../support/controls';
import { enterWorkspace } from '../support/devices';
import { chooseImportFile } from '../support/screens/imports';
import { printLabels } from '../support/screens/labels';
import { takeAction } from '../support/screens/records';

// The scanner loads its decoder from the service worker's cache while offline.
test.use({ serviceWorkers: 'allow' });

async function importAssets(page: Page, assetCount: number) {
  const rows = range(assetCount).map((index) => Object.values(buildAssetValues(index)).join(';'));
  const buffer = Buffer.from(['Tag;Location;Type', ...rows].join('\n'));
  await page.getByRole('tab', { name: 'Processes' }).click();
  await getButton(page, 'Import a spreadsheet').first().click();
  await chooseImportFile(page, { name: `${TABLE_NAME}.csv`, buffer });
  await page.getByRole('radio', { name: 'New list' }).click();
  await getButton(page, `Import ${assetCount} rows`).click();
  await expect(page.getByText(`${assetCount} records imported`)).toBeVisible({ timeout: 60_000 });
  await getButton(page, 'Show the records').click();
}

test('scenario: asset inspection', async ({ page, openCameraDevice }) => {
  test.slow();
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);

  await test.step('import 400 assets', () => importAssets(page, 400));

  const labelCode = await test.step('print the labels and decode one from the PDF', async () => {
    const { pageCount, codes, text } = await printLabels(page, 'A4');
    expect(pageCount).toBe(20);
    expect(new Set(codes).size).toBe(21);
    expect(text).toContain('FE-021');
    return String(codes[0]);
  });

  const recordId = labelCode.replace(`bp://record/${workspace.id}/`, '');
  const { data: asset } = await api.getRecord({ client: workspace.owner.client, path: { recordId } });
  const tag = String(asset.values.tag);
  await createInspectionProcesses(workspace, asset.processId);
  const phone = await openCameraDevice(await renderQrCode(labelCode, { scale: 8 }));
  const lastFeedPage = phone.waitForResponse(
    async (response) => response.url().includes('/api/records?') && !(await response.json()).hasMore,
    { timeout: 90_000 },
  );
  await enterWorkspace(phone, await addMember(workspace, 'Ana Ruiz', 'Participant'), workspace);
  await Promise.all([lastFeedPage, waitForServiceWorker(phone)]);

  await test.step('inspect it offline and fail it', async () => {
    await phone.context().setOffline(true);
    await phone.getByRole('tab', { name: 'Scan' }).click();
    await expect(phone.getByRole('heading', { name: tag })).toBeVisible();
    await getButton(phone, 'Start Inspection').click();
    await expect(getButton(phone, `Extinguisher: ${tag}`)).toBeVisible();
    await phone.getByRole('textbox', { name: 'What is wrong?' }).fill('Seal broken');
    await getButton(phone, 'Submit').click();
    await takeAction(phone, 'Reject', 'Needs a new seal');
    await expect(phone.getByRole('button', { name: 'Offline – 2 changes pending' })).toBeVisible();
  });

  await test.step('reconnect and see one repair', async () => {
    await phone.context().setOffline(false);
    await expect(phone.getByText('Inspection · INS-1')).toBeVisible();
    await page.getByPlaceholder('Search records').fill(tag);
    await page.getByRole('button', { name: tag }).click();
    await expect(page.getByRole('button', { name: /INS-1.*Failed/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /REP-\d+/ })).toHaveCount(1);
  });

  await test.step('see the coverage figure', async () => {
    await page.goto('/');
    await page
      .getByRole('button', { name: /Add (a )?widget/ })
      .first()
      .click();
    await page.getByRole('button', { name: 'Coverage' }).click();
    await page.getByRole('button', { name: 'Add to dashboard' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await getButton(page, 'Inspected this month: 1 of 400, 399 missing').click();
  });

  await test.step('export the missing assets', async () => {
    await getButton(page, 'Export').click();
    const csv = String(await downloadFile(page, 'CSV file Plain text, for other systems'));
    expect(csv.match(/FE-\d{3}/g)).toHaveLength(399);
    expect(csv).not.toContain(tag);
  });
});
