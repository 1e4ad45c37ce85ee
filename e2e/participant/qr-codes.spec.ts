import { expect, type Page } from '@playwright/test';

import { buildAssetValues, createAssetTable } from '../support/api/assets';
import { createProcess } from '../support/api/processes';
import { submitRecord } from '../support/api/records';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { downloadFile } from '../support/browser/downloads';
import { test } from '../support/browser/fake-camera';
import { waitForServiceWorker } from '../support/browser/service-worker';
import { pressButton } from '../support/controls';
import { enterWorkspace } from '../support/devices';
import { signInWithPassword } from '../support/screens/accounts';
import { openRecordFromList } from '../support/screens/records';

const TITLE = 'Flights to Lisbon';

async function createClaim(title = TITLE) {
  const workspace = await createWorkspace();
  const record = await submitRecord(workspace.owner, await createProcess(workspace), { title, amount: 800 });
  return { workspace, record, linkPath: `record/${workspace.id}/${record.id}` };
}

async function typeCode(page: Page, code: string) {
  await page.context().grantPermissions([]);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await pressButton(page, 'Continue');
}

test("acceptance 9: another member scans a record's shared QR code and the same record opens", async ({
  page,
  openCameraDevice,
}) => {
  const { workspace, record } = await createClaim();
  const manager = await addMember(workspace, 'Tom Weber', 'Manager');
  await page.emulateMedia({ colorScheme: 'dark' });
  await enterWorkspace(page, workspace.owner, workspace);
  await openRecordFromList(page, TITLE);
  await pressButton(page, 'QR code');

  const managerPage = await openCameraDevice(await downloadFile(page, 'Share'));
  await enterWorkspace(managerPage, manager, workspace);
  await managerPage.getByRole('tab', { name: 'Scan' }).click();

  await expect(managerPage.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(managerPage).toHaveURL(`/records/${record.id}`);
});

test('acceptance 10: without camera access, the Scanner explains why and opens a typed code', async ({ page }) => {
  const { workspace, linkPath } = await createClaim();
  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);
  await enterWorkspace(page, workspace.owner, workspace);

  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.getByText('Formlane needs the camera to scan QR codes.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(`bp://${linkPath}`);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test("a process's saved code opens a new form when it is first scanned offline", async ({
    page,
    openCameraDevice,
  }) => {
    const { workspace } = await createClaim();
    await enterWorkspace(page, workspace.owner, workspace);
    await page.getByRole('tab', { name: 'Processes' }).click();
    await page.getByRole('button', { name: /options.*Expense claim/i }).click();
    await page.getByRole('button', { name: /^QR code/ }).click();
    const cameraPage = await openCameraDevice(await downloadFile(page, 'Save image'));
    await enterWorkspace(cameraPage, workspace.owner, workspace);
    await waitForServiceWorker(cameraPage);

    await cameraPage.context().setOffline(true);
    await cameraPage.goto('/scan');

    await expect(cameraPage.getByLabel('What was it for?')).toBeVisible();
  });
});

test("the printed page shows the code, and a title's markup as text", async ({ page }) => {
  const title = '<b>Taxi</b> & tips';
  const { workspace } = await createClaim(title);
  // Headless Chromium has no print dialog and would finish at once, which removes the frame.
  await page.addInitScript(() => (window.print = () => document.body.setAttribute('data-printed', '')));
  await enterWorkspace(page, workspace.owner, workspace);
  await openRecordFromList(page, title);

  await pressButton(page, 'QR code');
  await pressButton(page, 'Print');

  const printedBody = page.frameLocator('iframe').locator('body[data-printed]');
  await expect(printedBody.locator('h1')).toHaveText(title);
  await expect(printedBody.locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test('a link that is opened while signed out shows its record after sign-in', async ({ page }) => {
  const { workspace, linkPath } = await createClaim();
  await page.goto(`/${linkPath}`);

  await signInWithPassword(page, workspace.owner);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test("a link switches to another of the member's workspaces from a cold start", async ({ page }) => {
  const { workspace, linkPath } = await createClaim();
  await enterWorkspace(page, workspace.owner, await createWorkspace('Warehouse', workspace.owner));

  await page.goto(`/${linkPath}`);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test('after a code from another workspace, Back stays in that workspace', async ({ page }) => {
  const { workspace, linkPath } = await createClaim();
  await enterWorkspace(page, workspace.owner, await createWorkspace('Warehouse', workspace.owner));
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(`bp://${linkPath}`);
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: 'Facilities, switch workspace' })).toBeVisible();
});

test("a code that is an asset's text value opens the asset", async ({ page }) => {
  const workspace = await createWorkspace();
  await submitRecord(workspace.owner, await createAssetTable(workspace), buildAssetValues(0));
  await enterWorkspace(page, await addMember(workspace, 'Ana Ruiz', 'Participant'), workspace);

  await typeCode(page, 'FE-001');
  await page.getByRole('dialog').getByRole('button', { name: 'FE-001' }).click();

  await expect(page.getByRole('heading', { name: 'FE-001' })).toBeVisible();
});

test('a code without a match can be searched for', async ({ page }) => {
  const { workspace } = await createClaim();
  await enterWorkspace(page, workspace.owner, workspace);

  await typeCode(page, 'Lisbon');
  await pressButton(page, 'Search for this text');

  await expect(page.getByRole('button', { name: TITLE })).toBeVisible();
});
