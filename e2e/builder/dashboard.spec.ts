import { expect } from '@playwright/test';

import { getDashboard } from '@/lib/api/generated';

import { createProcess } from '../support/api/processes';
import { actOnRecord, submitRecord } from '../support/api/records';
import { addWidgets } from '../support/api/widgets';
import { createWorkspace } from '../support/api/workspaces';
import { waitForServiceWorker } from '../support/browser/service-worker';
import { enterWorkspace, test } from '../support/devices';

async function createClaims() {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  const { owner } = workspace;
  await submitRecord(owner, process, { title: 'Flights to Lisbon', amount: 800, type: 'Travel' });
  await submitRecord(owner, process, { title: 'Team lunch', amount: 86, type: 'Meals' });
  await actOnRecord(
    owner,
    await submitRecord(owner, process, { title: 'Taxi', amount: 38, type: 'Travel' }),
    'approve',
  );
  return { workspace, process };
}

test('acceptance 11: a count widget shows the number of open records and opens their list', async ({ page }) => {
  const { workspace } = await createClaims();
  await enterWorkspace(page, workspace.owner, workspace);

  await page.getByRole('button', { name: 'Add a widget' }).click();
  await page.getByRole('button', { name: /^Count/ }).click();
  await page.getByLabel('Show').selectOption({ label: 'Open records' });
  await page.getByRole('button', { name: 'Add to dashboard' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Open records: 2,' }).click();

  await expect(page.getByRole('heading', { name: 'Open records' })).toBeVisible();
  await expect(page.getByRole('button', { name: /EXP-\d/ })).toHaveCount(2);
  await expect(page.getByText('Flights to Lisbon')).toBeVisible();
  await expect(page.getByText('Team lunch')).toBeVisible();
});

test('a bar opens exactly its records', async ({ page }) => {
  const { workspace, process } = await createClaims();
  await addWidgets(workspace, [{ type: 'bar', processId: process.id, groupByField: 'type' }]);
  await enterWorkspace(page, workspace.owner, workspace);

  await page.getByRole('button', { name: 'Meals: 1' }).click();

  await expect(page.getByRole('button', { name: /EXP-\d/ })).toHaveText([/Team lunch/]);
});

test('the Dashboard updates live and keeps its figures offline', async ({ openDevice }) => {
  const page = await openDevice({ serviceWorkers: 'allow' });
  const { workspace, process } = await createClaims();
  await addWidgets(workspace, [{ type: 'count' }]);
  await enterWorkspace(page, workspace.owner, workspace);
  await expect(page.getByRole('button', { name: 'All records: 3,' })).toBeVisible();

  await submitRecord(workspace.owner, process, { title: 'Hotel', amount: 240 });
  await expect(page.getByRole('button', { name: 'All records: 4,' })).toBeVisible();
  await waitForServiceWorker(page);
  // Queries are written to storage at most once a second.
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toMatch(/count\W+4\b/);
  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'All records: 4,' })).toBeVisible();
});

test('dragging a widget in edit mode saves the new order', async ({ page }) => {
  const workspace = await createWorkspace();
  await addWidgets(workspace, [{ type: 'count' }, { type: 'myTasks' }]);
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();

  await page.getByRole('button', { name: 'Reorder All records' }).hover();
  const target = (await page.getByRole('button', { name: 'Reorder My tasks' }).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  const request = { client: workspace.owner.client, query: { workspaceId: workspace.id } };
  await expect
    .poll(async () => (await getDashboard(request)).data.map(({ widget }) => widget.type))
    .toEqual(['myTasks', 'count']);
});
