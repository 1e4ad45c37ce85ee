import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createAccount } from '../support/api/accounts';
import { createProcess } from '../support/api/processes';
import { submitRecord } from '../support/api/records';
import { addWidgets } from '../support/api/widgets';
import { createWorkspace } from '../support/api/workspaces';
import { captureScreen, captureThemes } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { enterWorkspace, test } from '../support/devices';

/** 60 characters, the maximum length of a name. */
const LONG_NAME = 'Instandhaltungsgenehmigungen for the Northgate harbour sites';

test('skeleton', async ({ page }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  // A request that the handler neither continues nor fulfils stays pending.
  await page.route(/\/api\/records\/[\da-f-]{36}/, () => {});
  await page.goto(`/records/${randomUUID()}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureThemes(page, 'state-skeleton');
});

test('error, forbidden, not found and offline states', async ({ page, context }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);

  await page.goto(`/records/${randomUUID()}`);
  await expect(page.getByText('Not available to you')).toBeVisible();
  await captureScreen(page, 'state-forbidden');

  await page.goto('/unknown-path');
  await expect(page.getByRole('heading')).toBeVisible();
  await captureScreen(page, 'state-not-found');

  await page.route(/\/api\/members\?/, (route) => route.fulfill({ status: 500 }));
  await page.goto('/security?tab=members');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'state-error');

  await context.setOffline(true);
  await page.getByText('Log', { exact: true }).click();
  await expect(page.getByText(/offline/i).first()).toBeVisible();
  await captureScreen(page, 'state-offline');
});

test('names of 60 characters', async ({ page }) => {
  const owner = await createAccount('Maria-Magdalena Featherstonehaugh von Hohenzollern-Okaforson');
  const workspace = await createWorkspace(LONG_NAME, owner);
  const process = await createProcess(workspace, { name: LONG_NAME });
  await submitRecord(owner, process, { title: LONG_NAME, amount: 9999.99 });
  await addWidgets(workspace, [
    { type: 'count', title: LONG_NAME, processId: process.id },
    { type: 'count', filter: { overdue: true } },
    { type: 'list', title: LONG_NAME },
  ]);
  await enterWorkspace(page, owner, workspace);
  await expect(page.getByText('Overdue')).toBeVisible();
  await captureScreen(page, 'long-name-dashboard');

  await page.getByRole('tab', { name: 'Records' }).click();
  await captureScreen(page, 'long-name-records');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await captureScreen(page, 'long-name-record');
  await page.goBack();

  await page.getByRole('tab', { name: 'Processes' }).click();
  await captureScreen(page, 'long-name-processes');
  await getButton(page, LONG_NAME).click();
  await captureScreen(page, 'long-name-designer');
});
