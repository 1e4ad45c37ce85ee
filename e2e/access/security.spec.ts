import { expect } from '@playwright/test';

import { createAccount } from '../support/api/accounts';
import { createProcess, setPermission } from '../support/api/processes';
import { submitRecord } from '../support/api/records';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { enterWorkspace, openPath, signIn, test } from '../support/devices';

test('acceptance 6: a Viewer sees only their own records, without amount or actions', async ({ page, openDevice }) => {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  const viewer = await addMember(workspace, 'Vera Lind', 'Viewer');
  await setPermission(process, { roleId: viewer.roleId, create: true, read: 'all' });
  await submitRecord(viewer, process, { title: 'Taxi to the airport', amount: 987.65 });
  const otherRecord = await submitRecord(workspace.owner, process, { title: 'Hotel in Porto', amount: 310 });

  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('button', { name: 'Account menu' }).click();
  await page.getByRole('button', { name: 'Security' }).click();
  await page.getByRole('button', { name: 'Viewer' }).click();
  await page.getByRole('radiogroup', { name: 'Read' }).getByRole('radio', { name: 'Own' }).click();
  await page.getByRole('button', { name: 'Hidden fields' }).click();
  const saveResponse = page.waitForResponse((response) => /"amount"/.test(response.request().postData() ?? ''));
  await page.getByRole('switch', { name: 'Amount' }).click();
  await saveResponse;

  const viewerPage = await openDevice();
  await enterWorkspace(viewerPage, viewer, workspace);
  await viewerPage.getByRole('tab', { name: 'Records' }).click();
  await expect(viewerPage.getByText('Taxi to the airport')).toBeVisible();
  await expect(viewerPage.getByText('Hotel in Porto')).toHaveCount(0);
  await viewerPage.getByText('Taxi to the airport').click();
  await expect(viewerPage.getByRole('heading', { name: 'Taxi to the airport' })).toBeVisible();
  await expect(viewerPage.getByText(/Amount|987\.65/)).toHaveCount(0);
  await expect(viewerPage.getByRole('button', { name: /Approve|Reject/ })).toHaveCount(0);
  await viewerPage.goto(`/records/${otherRecord.id}`);
  await expect(viewerPage.getByText('Not available to you')).toBeVisible();
});

test('an invited person joins with the code, and loses access when removed', async ({ page, openDevice }) => {
  const workspace = await createWorkspace();
  await openPath(page, workspace.owner, workspace, '/security?tab=members');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByLabel('Role', { exact: true }).selectOption({ label: 'Participant' });
  await page.getByRole('button', { name: 'Create invite' }).click();
  const inviteCode = await page
    .getByText(/^[A-Z\d]{5} [A-Z\d]{5}$/)
    .last()
    .innerText();
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await page.reload();

  const inviteePage = await openDevice();
  await signIn(inviteePage, await createAccount('Tom Weber'));
  await inviteePage.getByRole('button', { name: 'I have an invite code' }).click();
  await inviteePage.getByLabel('Invite code', { exact: true }).fill(inviteCode.toLowerCase());
  await inviteePage.getByRole('button', { name: 'Join workspace' }).click();
  await expect(inviteePage.getByRole('tab', { name: 'Records' })).toBeVisible();

  await page.getByRole('button', { name: 'Tom Weber' }).click();
  await page.getByRole('button', { name: 'Remove from workspace' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(inviteePage.getByText('Not available to you')).toBeVisible();
});
