import { expect, type Page } from '@playwright/test';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';

import { enlargeText, setColorScheme } from '../support/browser/page-appearance';
import { captureScreen, captureThemes } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { enterDemo, loadDemo } from '../support/demo';
import { test } from '../support/devices';
import { openRecordFromList } from '../support/screens/records';

// One worker runs these tests in order, so that the demo is not loaded twice at the same time.
test.describe.configure({ mode: 'default' });
test.use({ deviceScaleFactor: 1.5 });
test.beforeAll(loadDemo);

async function captureReadmeImage(page: Page, name: string, colorScheme: 'light' | 'dark' = 'light') {
  await setColorScheme(page, colorScheme);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

for (const username of ['maya', 'priya', 'tom']) {
  test(`tabs of ${username}`, async ({ page }) => {
    await enterDemo(page, username);
    for (const tabName of ['Records', 'Processes', 'Inbox', 'Home']) {
      await page.getByRole('tab', { name: tabName }).click();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await captureThemes(page, `demo-${username}-${tabName.toLowerCase()}`);
    }
    await page.getByText('Average of the last 30 days').scrollIntoViewIfNeeded();
    await captureScreen(page, `demo-${username}-widgets`);
  });
}

test('designer at the smallest width of the wide layout', async ({ page }) => {
  await page.setViewportSize({ width: WIDE_LAYOUT_MIN_WIDTH, height: 700 });
  await enterDemo(page, 'maya');
  await page.getByRole('tab', { name: 'Processes' }).click();
  await getButton(page, 'Expense claim').click();
  await getButton(page, 'Edit Expenses').click();
  await captureThemes(page, 'demo-tablet-designer');
});

test('wide layout with large text', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await enterDemo(page, 'maya');
  await enlargeText(page);
  for (const tabName of ['Home', 'Records', 'Processes']) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureThemes(page, `demo-wide-large-text-${tabName.toLowerCase()}`);
  }
  await getButton(page, 'Expense claim').click();
  await getButton(page, 'Edit Category').waitFor();
  await captureThemes(page, 'demo-wide-large-text-designer');
});

test('README images of daily work', async ({ page }) => {
  await enterDemo(page, 'maya');
  await expect(page.getByText('Tax seminar in Ghent')).toBeVisible();
  await captureReadmeImage(page, 'dashboard');

  await openRecordFromList(page, 'Tax seminar in Ghent');
  await captureReadmeImage(page, 'record');
  await captureScreen(page, 'demo-record');
});

test('README images of the designer', async ({ page }) => {
  await enterDemo(page, 'maya');
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByRole('button', { name: 'Flights to Lisbon' })).toBeVisible();
  await captureReadmeImage(page, 'records-dark', 'dark');

  await page.getByRole('tab', { name: 'Processes' }).click();
  await getButton(page, 'Expense claim').click();
  await expect(getButton(page, 'Add Date field')).toBeVisible();
  await captureReadmeImage(page, 'form-designer');

  await page.getByText('Workflow', { exact: true }).click();
  await expect(getButton(page, 'Test run')).toBeVisible();
  await captureReadmeImage(page, 'workflow-editor');
});
