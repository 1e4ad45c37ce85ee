import { expect } from '@playwright/test';

import { getForm } from '@/lib/api/generated';

import { createProcess } from '../support/api/processes';
import { actOnRecord, submitRecord } from '../support/api/records';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { enterWorkspace, openPath, test } from '../support/devices';

test('acceptance 5: a new rule notifies a Director and leaves the form version unchanged', async ({
  page,
  openDevice,
}) => {
  const workspace = await createWorkspace();
  const { owner } = workspace;
  const process = await createProcess(workspace);
  const director = await addMember(workspace, 'Helen Costa', 'Director');
  await openPath(page, owner, workspace, `/processes/${process.id}?tab=notifications`);

  await page.getByRole('switch', { name: 'Step entered' }).click();
  await page.getByRole('switch', { name: 'Action taken' }).click();
  await page.getByRole('button', { name: 'Add rule' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('When').selectOption({ label: 'Step entered' });
  await sheet.getByLabel('Step', { exact: true }).selectOption({ label: 'Director' });
  await sheet.getByRole('checkbox', { name: 'Director' }).click();
  await sheet.getByLabel('Message').pressSequentially('Please sign off');
  await sheet.getByRole('button', { name: 'Insert Amount' }).click();
  await expect(sheet.getByText('Please sign off 120.00')).toBeVisible();
  await sheet.getByRole('button', { name: 'Save rule' }).click();
  await expect(page.getByRole('switch', { checked: true })).toHaveAccessibleName('Step entered: Director');

  await actOnRecord(owner, await submitRecord(owner, process, { title: 'Flights to Lisbon', amount: 800 }), 'approve');
  const directorPage = await openDevice();
  await enterWorkspace(directorPage, director, workspace);
  await directorPage.getByRole('tab', { name: 'Inbox, 1 new' }).click();
  await expect(directorPage.getByRole('button', { name: /EXP-1/ })).toHaveText([/Please sign off 800\.00/]);
  await directorPage.getByRole('button', { name: /EXP-1/ }).click();

  await expect(directorPage.getByRole('heading', { name: 'Flights to Lisbon' })).toBeVisible();
  const { data: form } = await getForm({ client: owner.client, path: { processId: process.id } });
  expect(form).toMatchObject({ id: process.formVersionId, version: 1 });
});

test('a new notification shows a toast that opens its record', async ({ page }) => {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  await enterWorkspace(page, await addMember(workspace, 'Tom Weber', 'Manager'), workspace);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();

  await submitRecord(workspace.owner, process, { title: 'Taxi', amount: 38 });

  await expect(page.getByRole('status')).toHaveText('Taxi is waiting for you');
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Taxi' })).toBeVisible();
});
