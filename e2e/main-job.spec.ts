import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { pressButton } from './support/controls';
import { test } from './support/devices';
import { fillCredentials } from './support/screens/accounts';
import { takeAction } from './support/screens/records';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a new account builds, submits and approves an expense claim through the screens alone', async ({ page }) => {
  await test.step('create an account and a workspace', async () => {
    await page.goto('/');
    await pressButton(page, 'Sign in');
    await pressButton(page, 'Create an account');
    await page.getByLabel('Your name').fill('Maya Okafor');
    await fillCredentials(page, { email: `${randomUUID()}@example.com`, password: randomUUID() });
    await pressButton(page, 'Create account');
    await pressButton(page, 'Create your first workspace');
    await page.getByLabel('Workspace name').fill('Facilities');
    await pressButton(page, 'Create');
    await page.getByRole('button', { name: /^Facilities.*Builder/ }).click();
  });

  await test.step('build and publish the process', async () => {
    await page.getByRole('tab', { name: 'Processes' }).click();
    await pressButton(page, 'Start from scratch');
    await page.getByLabel('Name', { exact: true }).fill('Expense claim');
    await pressButton(page, 'Create process');
    await pressButton(page, 'Add Number field');
    await page.getByLabel('Label', { exact: true }).fill('Amount');
    await pressButton(page, 'Done');
    await page.getByRole('tab', { name: 'Workflow' }).click();
    await pressButton(page, 'Add a step');
    await page.getByLabel('Step name').fill('Director');
    await page.getByLabel('Who handles it').selectOption({ label: 'New role…' });
    await page.getByLabel('Role name').fill('Director');
    await pressButton(page, 'Create role');
    await pressButton(page, 'Add a condition');
    await page.getByLabel('Value of condition 1').fill('500');
    await pressButton(page, 'Add step');
    await pressButton(page, 'Publish');
    await pressButton(page, 'Confirm and publish');
    await expect(page.getByText('Expense claim is published')).toBeVisible();
  });

  await test.step('submit 800 and approve it', async () => {
    await pressButton(page, 'Processes');
    await pressButton(page, 'Start Expense claim');
    await page.getByRole('textbox', { name: 'Amount' }).fill('800');
    await pressButton(page, 'Submit');
    await takeAction(page, 'Approve');
  });

  await expect(page.getByText('Expense claim · EXP-1')).toBeVisible();
  await expect(page.getByText('Director has it now')).toBeVisible();
  await expect(page.getByText('not sent yet')).toHaveCount(0);
});
