import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createAccount } from '../support/api/accounts';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { pressButton } from '../support/controls';
import { enterWorkspace, signIn, test } from '../support/devices';
import { fillCredentials, signInWithPassword } from '../support/screens/accounts';

test('acceptance 1: a new account starts empty, creates "Facilities" and opens its empty Dashboard', async ({
  page,
}) => {
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Create an account');
  await page.getByLabel('Your name').fill('Maya Okafor');
  await fillCredentials(page, { email: `${randomUUID()}@example.com`, password: randomUUID() });
  await pressButton(page, 'Create account');
  await expect(page.getByText('No workspaces yet')).toBeVisible();

  await pressButton(page, 'Create your first workspace');
  await page.getByLabel('Workspace name').fill('Facilities');
  await pressButton(page, 'Create');
  await page.getByRole('button', { name: /^Facilities.*Builder/ }).click();

  await expect(page.getByRole('button', { name: 'Facilities, switch workspace' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByText('No widgets yet')).toBeVisible();
});

test('an address that is opened while signed out is shown after sign-in', async ({ page }) => {
  const workspace = await createWorkspace();
  await page.goto('/workspace-settings');

  await signInWithPassword(page, workspace.owner);
  await page.getByText('Facilities').click();

  await expect(page.getByRole('button', { name: 'Rename workspace' })).toBeVisible();
});

test('a password change returns another device to Sign-in', async ({ page, openDevice }) => {
  const workspace = await createWorkspace();
  const tablet = await openDevice();
  await enterWorkspace(tablet, workspace.owner, workspace);
  await page.goto('/settings');
  await signInWithPassword(page, workspace.owner);

  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill(workspace.owner.password);
  await page.getByLabel('New password').fill(randomUUID());
  await pressButton(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();
  await tablet.reload();

  await expect(tablet).toHaveURL('/sign-in');
});

test('the workspace list opens from the device when the API is unreachable', async ({ page }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.context().route('**/api/**', (route) => route.abort());

  await page.goto('/workspaces');

  await expect(page.getByRole('button', { name: 'Offline' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Facilities.*Builder/ })).toBeVisible();
});

test('a profile photo is uploaded and shown', async ({ page }) => {
  await signIn(page, await createAccount());
  await pressButton(page, 'Settings');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Change profile photo');
  await (await fileChooser).setFiles('assets/images/icon.png');

  await expect(page.getByLabel('Change profile photo').locator('img')).toHaveJSProperty('naturalWidth', 384);
});

test('an owner transfers the workspace and then leaves it', async ({ page }) => {
  const workspace = await createWorkspace();
  await addMember(workspace, 'Tom Weber', 'Participant');
  await enterWorkspace(page, workspace.owner, workspace);
  await pressButton(page, 'Account menu');
  await pressButton(page, 'Workspace');

  await pressButton(page, 'Transfer ownership');
  await page.getByRole('radio', { name: /Tom Weber/ }).click();
  await pressButton(page, 'Transfer');
  await pressButton(page, 'Leave workspace');
  await pressButton(page, 'Leave');

  await expect(page.getByText('No workspaces yet')).toBeVisible();
});

test('an owner deletes the workspace and then the account', async ({ page }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await pressButton(page, 'Account menu');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');

  await page.getByRole('button', { name: /Transfer or delete it first/ }).click();
  await pressButton(page, 'Delete workspace');
  await page.getByLabel('Type “Facilities” to confirm').fill('Facilities');
  await pressButton(page, 'Delete forever');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete forever');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});

test('signing out while offline also signs out the other tabs', async ({ page, context }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  await expect(otherTab.getByText('Sign out', { exact: true })).toBeVisible();
  await context.setOffline(true);

  await pressButton(otherTab, 'Sign out');
  await otherTab.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL(/sign-in/);
  await expect(page.getByText(workspace.name)).toHaveCount(0);
});
