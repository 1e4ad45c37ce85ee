import { expect } from '@playwright/test';

import { createProcess } from '../../support/api/processes';
import { actOnRecord, submitRecord } from '../../support/api/records';
import { addWidgets } from '../../support/api/widgets';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { captureScreen } from '../../support/capture-screen';
import { enterWorkspace, test } from '../../support/devices';

test('empty dashboards', async ({ page, openDevice }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await expect(page.getByText('No widgets yet')).toBeVisible();
  await captureScreen(page, 'dashboard-empty');

  await createProcess(workspace);
  const participantPage = await openDevice();
  await enterWorkspace(participantPage, await addMember(workspace, 'Priya Nair', 'Participant'), workspace);
  await expect(participantPage.getByText('No widgets yet')).toBeVisible();
  await captureScreen(participantPage, 'dashboard-empty-participant');
});

test('dashboard and its editor', async ({ page }) => {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  const submitClaim = (title: string, amount: number, type: string) =>
    submitRecord(workspace.owner, process, { title, amount, type });
  await actOnRecord(workspace.owner, await submitClaim('Flights to Lisbon', 800, 'Travel'), 'approve');
  await submitClaim('Team lunch', 86.4, 'Meals');
  await submitClaim('Taxi from the airport', 38, 'Travel');
  await addWidgets(workspace, [
    { type: 'count', title: 'Open claims', processId: process.id, filter: { statuses: ['open'] } },
    { type: 'count', filter: { overdue: true } },
    { type: 'list', title: 'Latest records' },
    { type: 'bar', title: 'Claims by type', processId: process.id, groupByField: 'type' },
    { type: 'stepTime', processId: process.id },
  ]);
  await enterWorkspace(page, workspace.owner, workspace);
  await expect(page.getByText('Team lunch')).toBeVisible();
  await captureScreen(page, 'dashboard');

  await page.getByRole('button', { name: 'Travel: 2' }).click();
  await expect(page.getByText('Type: Travel')).toBeVisible();
  await captureScreen(page, 'dashboard-bar-records');
  await page.getByRole('button', { name: 'Home' }).click();

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScreen(page, 'dashboard-edit');
  await page.getByRole('button', { name: 'Add widget' }).click();
  await captureScreen(page, 'dashboard-widget-types');
  await page.getByRole('button', { name: 'Bar chart' }).click();
  await page.getByLabel('Process', { exact: true }).selectOption({ label: process.name });
  await page.getByLabel('Group by').selectOption({ label: 'Type' });
  await expect(page.getByRole('dialog').getByText('Meals')).toBeVisible();
  await captureScreen(page, 'dashboard-widget');
});
