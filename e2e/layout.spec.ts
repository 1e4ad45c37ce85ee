import { expect } from '@playwright/test';

import { publishTemplate } from './support/api/approvals';
import { createDraftProcess } from './support/api/processes';
import { addWidgets } from './support/api/widgets';
import { createWorkspace } from './support/api/workspaces';
import { enlargeText } from './support/browser/page-appearance';
import { getButton } from './support/controls';
import { enterWorkspace, openPath, test } from './support/devices';

const WIDE_VIEWPORT = { width: 1280, height: 800 };

test.describe('side rail', () => {
  test.use({ viewport: WIDE_VIEWPORT, isMobile: false, hasTouch: false });

  for (const screenName of ['Security', 'Settings']) {
    test(`opens a tab from ${screenName}`, async ({ page }) => {
      const workspace = await createWorkspace();
      await enterWorkspace(page, workspace.owner, workspace);
      await getButton(page, 'Account menu').click();
      await page.getByRole('dialog').getByText(screenName, { exact: true }).click();
      await page.getByRole('heading', { name: screenName, exact: true }).waitFor();

      await page.getByRole('tab', { name: 'Inbox' }).click();

      await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
    });
  }

  test('asks before it leaves unsaved changes', async ({ page }) => {
    const workspace = await createWorkspace();
    const process = await createDraftProcess(workspace);
    await openPath(page, workspace.owner, workspace, `/processes/${process.id}`);
    await getButton(page, 'Add Date field').click();

    await page.getByRole('tab', { name: 'Records' }).click();
    await getButton(page, 'Discard').click();

    await expect(page.getByRole('heading', { name: 'Records', exact: true })).toBeVisible();
  });
});

test('a column sheet stays open when the layout becomes wide', async ({ page }) => {
  const workspace = await createWorkspace();
  const process = await publishTemplate(workspace, 'expense_claim');
  await openPath(page, workspace.owner, workspace, `/processes/${process.id}`);
  await getButton(page, 'Edit Expenses').click();
  await getButton(page, 'Edit column Amount').click();

  await page.setViewportSize(WIDE_VIEWPORT);

  await page.getByRole('region', { name: 'Properties' }).waitFor();
  await expect(page.getByRole('dialog', { name: 'Number' }).getByLabel('Label')).toHaveValue('Amount');
});

test.describe('More options scrolls its content into the viewport', () => {
  test.beforeEach(async ({ page }) => {
    const workspace = await createWorkspace();
    const process = await publishTemplate(workspace, 'expense_claim');
    await openPath(page, workspace.owner, workspace, `/processes/${process.id}`);
  });

  test('in a sheet', async ({ page }) => {
    await getButton(page, 'Edit Category').click();

    await page.getByRole('dialog').getByRole('button', { name: 'More options' }).click();

    await expect(getButton(page, 'Add a condition')).toBeInViewport();
  });

  test('in the properties panel', async ({ page }) => {
    await page.setViewportSize(WIDE_VIEWPORT);
    await getButton(page, 'Edit Category').click();

    await page.getByRole('region', { name: 'Properties' }).getByRole('button', { name: 'More options' }).click();

    await expect(getButton(page, 'Add a condition')).toBeInViewport();
  });

  test('below the steps', async ({ page }) => {
    await page.getByRole('tab', { name: 'Workflow' }).click();

    await getButton(page, 'More options').click();

    await expect(page.getByRole('switch', { name: 'Allow Withdraw' })).toBeInViewport({ ratio: 1 });
  });
});

test('selecting a choice chip does not move the others', async ({ page }) => {
  const workspace = await createWorkspace();
  await publishTemplate(workspace, 'expense_claim');
  await openPath(page, workspace.owner, workspace, '/processes');
  await getButton(page, 'Start Expense claim').click();
  const nextChip = page.getByRole('radio', { name: 'Meals' });
  const expectedBox = await nextChip.boundingBox();

  await page.getByRole('radio', { name: 'Travel' }).check();

  expect(await nextChip.boundingBox()).toEqual(expectedBox);
});

test.describe("the browser's font size at 200%", () => {
  test.beforeEach(async ({ page }) => {
    const workspace = await createWorkspace();
    await addWidgets(workspace, [
      { type: 'count', title: 'First' },
      { type: 'count', title: 'Second' },
    ]);
    await enterWorkspace(page, workspace.owner, workspace);
    await enlargeText(page);
  });

  test('scales a title by 150%', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Dashboard' })).toHaveCSS('font-size', '39px');
  });

  test('stacks the count widgets', async ({ page }) => {
    const getLeftEdge = async (title: string) => (await page.getByText(title, { exact: true }).boundingBox())!.x;

    await expect.poll(async () => (await getLeftEdge('Second')) - (await getLeftEdge('First'))).toBe(0);
  });
});
