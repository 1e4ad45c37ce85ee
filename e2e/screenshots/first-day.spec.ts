import { expect } from '@playwright/test';

import { createAccount } from '../support/api/accounts';
import { captureScreen } from '../support/capture-screen';
import { dismissSheet, pressButton } from '../support/controls';
import { signIn, test } from '../support/devices';
import { takeAction } from '../support/screens/records';

test('first day of a manager and a field worker', async ({ page, openDevice }) => {
  test.slow();
  await signIn(page, await createAccount());
  await pressButton(page, 'Create your first workspace');
  await page.getByLabel('Workspace name').fill('Facilities');
  await pressButton(page, 'Create');
  await page.getByRole('button', { name: /^Facilities.*Builder/ }).click();
  await page.getByText('Publish your first process').click();
  await pressButton(page, 'Template: Maintenance request');
  await pressButton(page, 'Use this template');
  await expect(page.getByRole('button', { name: 'Test run' })).toBeVisible();
  await captureScreen(page, 'first-day-1-template');
  await pressButton(page, 'Publish');
  await expect(page.getByText('The owner and admin roles always see everything')).toBeVisible();
  await captureScreen(page, 'first-day-2-access');
  await pressButton(page, 'Confirm and publish');
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
  await captureScreen(page, 'first-day-3-published');
  await page.getByRole('button', { name: 'Nobody has the role Technician' }).click();
  await captureScreen(page, 'first-day-3-invite');
  await dismissSheet(page);

  await pressButton(page, 'Processes');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen(page, 'first-day-4-dashboard');
  await page.getByText('Invite your team').click();
  await page.getByLabel('Role', { exact: true }).selectOption({ label: 'Participant' });
  await pressButton(page, 'Create invite');
  const inviteCode = await page
    .getByRole('dialog')
    .getByText(/^[A-Z\d]{5} [A-Z\d]{5}$/)
    .innerText();
  await dismissSheet(page);

  const workerPage = await openDevice();
  await signIn(workerPage, await createAccount('Priya Nair'));
  await pressButton(workerPage, 'I have an invite code');
  await workerPage.getByLabel('Invite code', { exact: true }).fill(inviteCode);
  await pressButton(workerPage, 'Join workspace');
  await expect(workerPage.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await captureScreen(workerPage, 'first-day-5-joined');

  await pressButton(workerPage, 'Fill in a form');
  await workerPage.context().setOffline(true);
  await workerPage.getByLabel('What is broken?').fill('Leaking tap');
  await workerPage.getByLabel('Where is it?').fill('Kitchen, 2nd floor');
  await workerPage.getByRole('radio', { name: 'Urgent' }).click();
  await captureScreen(workerPage, 'first-day-6-form');
  await pressButton(workerPage, 'Submit');
  await expect(workerPage.getByRole('heading', { name: 'History' })).toBeVisible();
  await captureScreen(workerPage, 'first-day-7-submitted');
  await workerPage.context().setOffline(false);

  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('button', { name: 'Leaking tap' }).click();
  await captureScreen(page, 'first-day-8-task');
  await takeAction(page, 'Approve');
  await expect(workerPage.getByText('Maya Okafor approved', { exact: true })).toBeVisible();
});
