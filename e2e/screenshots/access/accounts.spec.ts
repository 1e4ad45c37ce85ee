import { expect, type Page } from '@playwright/test';

import { createAccount } from '../../support/api/accounts';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { captureScreen, captureSheet } from '../../support/capture-screen';
import { getButton } from '../../support/controls';
import { signIn, test } from '../../support/devices';

async function captureAfterPress(page: Page, buttonName: string, screenName: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, screenName);
}

test('account flow', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Get it signed off')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await captureAfterPress(page, 'Sign in', 'sign-in-email');

  await page.getByLabel('Email').fill('maya@example.com');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await captureAfterPress(page, 'Forgot password?', 'reset-password');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'reset-password-code');

  await page.goBack();
  await captureAfterPress(page, 'Create an account', 'create-account');
});

test('empty workspace list and settings', async ({ page }) => {
  await signIn(page, await createAccount());
  await expect(page.getByText('No workspaces yet')).toBeVisible();
  await captureScreen(page, 'workspaces-empty');
  await captureSheet(getButton(page, 'Create your first workspace'), 'workspaces-create');

  await captureAfterPress(page, 'Settings', 'settings');
  await captureSheet(getButton(page, 'Change name'), 'settings-name');
  await captureSheet(getButton(page, 'Change password'), 'settings-password');
  await captureSheet(page.getByRole('button', { name: /^Language/ }), 'settings-language');
  await captureSheet(getButton(page, 'Sign out'), 'settings-sign-out');
});

test('workspace list and workspace settings', async ({ page }) => {
  const workspace = await createWorkspace();
  await Promise.all([
    createWorkspace('Northgate Warehouse', workspace.owner),
    createWorkspace('People and Payroll', workspace.owner),
    addMember(workspace, 'Tom Weber', 'Builder'),
    addMember(workspace, 'Priya Nair', 'Participant'),
  ]);
  await signIn(page, workspace.owner);
  await expect(page.getByText('3 members')).toBeVisible();
  await captureScreen(page, 'workspaces');

  await page.getByText('Facilities').click();
  await captureSheet(page.getByRole('button', { name: /switch workspace/ }), 'workspace-switcher');
  await captureAfterPress(page, 'Account menu', 'account-menu');
  await captureAfterPress(page, 'Workspace', 'workspace-settings');
  await captureSheet(getButton(page, 'Transfer ownership'), 'workspace-transfer');
  await captureSheet(getButton(page, 'Delete workspace'), 'workspace-delete');

  await page.goto('/settings/delete-account');
  await expect(page.getByText('Workspaces you own')).toBeVisible();
  await captureScreen(page, 'settings-delete-account');
});
