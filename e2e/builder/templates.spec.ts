import { expect, type Page } from '@playwright/test';

import * as api from '@/lib/api/generated';

import { createWorkspace } from '../support/api/workspaces';
import { getButton } from '../support/controls';
import { enterWorkspace, test } from '../support/devices';

/** Opens the workflow of a new Expense claim process in three taps from Home. */
async function createFromTemplate(page: Page) {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).tap();
  await getButton(page, 'Template: Expense claim').tap();
  await getButton(page, 'Use this template').tap();
  await getButton(page, 'Test run').waitFor();
  return workspace;
}

test('a template is published in five taps from Home', async ({ page }) => {
  const workspace = await createFromTemplate(page);

  await getButton(page, 'Publish').tap();
  await getButton(page, 'Confirm and publish').tap();

  const request = { client: workspace.owner.client, query: { workspaceId: workspace.id } };
  await expect
    .poll(async () => (await api.listProcesses(request)).data)
    .toMatchObject([{ name: 'Expense claim', status: 'published' }]);
});

test('the advanced options of a template are hidden until More options is expanded', async ({ page }) => {
  await createFromTemplate(page);

  await page.getByRole('button', { name: 'Edit Manager approval' }).tap();
  await getButton(page, 'Save step').waitFor();
  await expect(page.getByText(/not the submitter|when overdue|allow send back/i)).toHaveCount(0);
  await page.getByRole('dialog').getByRole('button', { name: 'More options' }).tap();

  await expect(page.getByLabel('When overdue, also give it to').locator(':checked')).toHaveText('Director');
});

test('the warning about a role without members creates an invite for that role', async ({ page }) => {
  await createFromTemplate(page);

  await page.getByRole('button', { name: 'Nobody has the role Finance yet' }).tap();
  await getButton(page, 'Create invite').tap();

  await expect(page.getByRole('dialog', { name: 'Finance' })).toContainText(/[A-Z\d]{5} [A-Z\d]{5}/);
});
