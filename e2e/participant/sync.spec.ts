import { expect, type Page } from '@playwright/test';

import { getAttachment } from '@/lib/api/generated';

import { EXPENSE_FIELDS } from '../support/api/processes';
import { fetchRecords } from '../support/api/records';
import { createSharedClaim } from '../support/api/shared-claim';
import { waitForServiceWorker } from '../support/browser/service-worker';
import { pressButton } from '../support/controls';
import { enterWorkspace, test } from '../support/devices';
import { approveClaim, editAmount, fillClaim, openRecordsTab, submitOffline } from '../support/screens/claims';
import { addPhoto } from '../support/screens/field-inputs';

async function listClaimOnBothDevices(ownerPage: Page, colleaguePage: Page) {
  const { workspace, colleague } = await createSharedClaim();
  await Promise.all([
    enterWorkspace(ownerPage, workspace.owner, workspace),
    enterWorkspace(colleaguePage, colleague, workspace),
  ]);
  await Promise.all([openRecordsTab(ownerPage), openRecordsTab(colleaguePage)]);
  await expect(ownerPage.getByRole('button', { name: 'Flights to Lisbon' })).toBeVisible();
  return { workspace, colleague };
}

test('acceptance 7: two records submitted offline survive a reload and reach the server', async ({
  page: otherPage,
  openDevice,
}) => {
  const page = await openDevice({ serviceWorkers: 'allow' });
  const { workspace, colleague } = await listClaimOnBothDevices(page, otherPage);
  await waitForServiceWorker(page);
  const banner = page.getByRole('button', { name: 'Offline – 2 changes pending' });

  await page.context().setOffline(true);
  for (const title of ['Taxi', 'Hotel']) {
    await fillClaim(page, title, '40');
    await submitOffline(page);
  }
  await expect(banner).toBeVisible();
  await page.reload();
  await expect(banner).toBeVisible();
  await expect(page.getByRole('button', { name: 'Flights to Lisbon' })).toBeVisible();
  await page.context().setOffline(false);

  await expect(otherPage.getByRole('button', { name: /Taxi|Hotel/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /Offline|pending|Sending/ })).toHaveCount(0);
  expect(await fetchRecords(colleague, workspace.id)).toHaveLength(3);
});

test('acceptance 8: keeping mine saves an offline edit of the same field', async ({ page, openDevice }) => {
  const otherPage = await openDevice();
  const { workspace, colleague } = await listClaimOnBothDevices(page, otherPage);

  await page.context().setOffline(true);
  await Promise.all([editAmount(page, 'Flights to Lisbon', '820'), editAmount(otherPage, 'Flights to Lisbon', '790')]);
  await expect.poll(() => fetchRecords(colleague, workspace.id)).toMatchObject([{ values: { amount: 790 } }]);
  await page.context().setOffline(false);
  await pressButton(page, '1 change needs your attention');
  await expect(page.getByRole('group', { name: 'Amount' })).toContainText(/Yours.*820\.00.*Tom Weber.*790\.00/);
  await otherPage.getByRole('button', { name: 'Flights to Lisbon' }).click();
  await pressButton(page, 'Keep mine');

  await expect(page.getByText('Everything is sent')).toBeVisible();
  await expect(otherPage.getByText('820.00', { exact: true }).first()).toBeVisible();
});

test('an offline approval of an amount that was raised meanwhile waits for a decision', async ({
  page,
  openDevice,
}) => {
  const otherPage = await openDevice();
  const { workspace, colleague } = await listClaimOnBothDevices(page, otherPage);

  await page.context().setOffline(true);
  await Promise.all([approveClaim(page, 'Flights to Lisbon'), editAmount(otherPage, 'Flights to Lisbon', '4000')]);
  await expect.poll(() => fetchRecords(colleague, workspace.id)).toMatchObject([{ values: { amount: 4000 } }]);
  await page.context().setOffline(false);
  await pressButton(page, '1 change needs your attention');

  await expect(page.getByText('Tom Weber changed Amount before your decision arrived')).toBeVisible();
  expect(await fetchRecords(colleague, workspace.id)).toMatchObject([{ currentStepId: 'manager' }]);
});

test('a record and its photo that a closed tab queued are sent by the other tab', async ({ page, context }) => {
  const { workspace } = await createSharedClaim([
    ...EXPENSE_FIELDS,
    { key: 'receipt', label: 'Receipt', type: 'photo' },
  ]);
  await enterWorkspace(page, workspace.owner, workspace);
  const otherTab = await context.newPage();
  await otherTab.goto('/records');
  await fillClaim(otherTab, 'Taxi', '40');

  await context.setOffline(true);
  await addPhoto(otherTab, 'Receipt');
  await expect(otherTab.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await submitOffline(otherTab);
  await otherTab.close();
  await expect(page.getByRole('button', { name: 'Offline – 1 change pending' })).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => fetchRecords(workspace.owner, workspace.id)).toHaveLength(2);
  const [{ values }] = await fetchRecords(workspace.owner, workspace.id);
  const path = { attachmentId: (values.receipt as string[])[0] };
  expect((await getAttachment({ client: workspace.owner.client, path })).status).toBe(200);
});
