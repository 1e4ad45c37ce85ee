import { expect } from '@playwright/test';

import { createFaultProcess } from '../support/api/fault-reports';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { capturePdf, readPdf } from '../support/browser/pdf';
import { getButton } from '../support/controls';
import { enterWorkspace, test } from '../support/devices';
import { addPhoto } from '../support/screens/field-inputs';

test('scenario: public form', async ({ page, openDevice }) => {
  test.slow();
  const workspace = await createWorkspace();
  await createFaultProcess(workspace);
  const caretaker = await addMember(workspace, 'Tom Weber', 'Caretaker');
  const visitorPage = await openDevice();

  const poster = await test.step('a manager prints a poster for one room', async () => {
    await enterWorkspace(page, workspace.owner, workspace);
    await page.getByRole('tab', { name: 'Processes' }).click();
    await page.getByRole('button', { name: /options.*Report a fault/i }).click();
    await page.getByRole('button', { name: /^Public form/ }).click();
    await expect(page.getByText('Off', { exact: true })).toBeVisible();
    await getButton(page, 'New link').click();
    await page.getByLabel('Fill in a field for visitors').selectOption({ label: 'Room' });
    await page.getByRole('textbox', { name: 'Room' }).fill('Kitchen 2.14');
    await getButton(page, 'Create link').click();
    return readPdf(await capturePdf(page, () => getButton(page, 'Print poster').click()));
  });
  expect(poster).toMatchObject({ pageCount: 1, text: expect.stringContaining('Kitchen 2.14') });

  await test.step('a visitor without an account reports a fault from the poster', async () => {
    await visitorPage.goto(poster.codes[0]);
    await expect(visitorPage.getByText('Kitchen 2.14')).toBeVisible();
    await expect(visitorPage.getByText('Technician')).toHaveCount(0);
    await visitorPage.getByLabel('What is wrong?').fill('Leaking tap');
    await addPhoto(visitorPage, 'Photos');
    await expect(visitorPage.locator('img')).toBeVisible();
    await getButton(visitorPage, 'Send').click();
    await expect(visitorPage.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  });

  await test.step('the assignee is notified', async () => {
    const caretakerPage = await openDevice();
    await enterWorkspace(caretakerPage, caretaker, workspace);
    await caretakerPage.getByRole('tab', { name: 'Inbox, 1 new' }).click();
    await caretakerPage.getByRole('button', { name: /Leaking tap is waiting for you/ }).click();
    await expect(caretakerPage.getByRole('list', { name: 'History' })).toContainText('Visitor submitted');
    await expect(caretakerPage.getByText('Kitchen 2.14')).toBeVisible();
    await expect(caretakerPage.locator('img')).toBeVisible();
  });

  await test.step('revoking the link closes the form', async () => {
    await getButton(page, 'Revoke link').click();
    await getButton(page, 'Revoke').click();
    await expect(page.getByText('Link revoked')).toBeVisible();
    await visitorPage.reload();
    await expect(visitorPage.getByRole('heading', { name: 'This form is closed' })).toBeVisible();
  });
});
