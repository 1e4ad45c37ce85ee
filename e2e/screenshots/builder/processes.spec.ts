import { expect } from '@playwright/test';

import * as api from '@/lib/api/generated';

import { addMember, createWorkspace, type TestWorkspace } from '../../support/api/workspaces';
import { getCenter, startDrag } from '../../support/browser/drag';
import { captureScreen, captureThemes } from '../../support/capture-screen';
import { getButton } from '../../support/controls';
import { enterWorkspace, test } from '../../support/devices';

/** Publishes three templates and leaves a fourth as a draft. Returns the request options for the expense claim. */
async function createProcesses({ id: workspaceId, owner: { client } }: TestWorkspace) {
  const requests = [];
  for (const templateId of ['expense_claim', 'maintenance_request', 'safety_inspection', 'visitor_pass']) {
    const { data: process } = await api.createProcessFromTemplate({
      client,
      body: { workspaceId, templateId },
    });
    requests.push({ client, path: { processId: process.id } });
  }
  for (const request of requests.slice(0, 3)) await api.publishWorkflow({ ...request, body: {} });
  return requests[0];
}

test('first process', async ({ page }) => {
  const workspace = await createWorkspace();
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).click();
  await getButton(page, 'Template: Expense claim').waitFor();
  await captureScreen(page, 'processes-empty');

  await getButton(page, 'Template: Expense claim').click();
  await captureScreen(page, 'processes-template');
  await page.keyboard.press('Escape');

  await getButton(page, 'Start from scratch').click();
  await page.getByLabel('Name', { exact: true }).fill('Travel request');
  await page.getByRole('radio', { name: 'Plane' }).click();
  await captureScreen(page, 'processes-new');

  await getButton(page, 'Create process').click();
  await getButton(page, 'Add Choice field').waitFor();
  await captureScreen(page, 'designer-empty');

  await getButton(page, 'Add Choice field').click();
  await captureScreen(page, 'designer-properties');
});

test('process list', async ({ page, openDevice }) => {
  const workspace = await createWorkspace();
  await createProcesses(workspace);
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).click();
  await getButton(page, 'Template: Expense claim').waitFor();
  await captureScreen(page, 'processes');

  await getButton(page, 'Options for Expense claim').click();
  await captureScreen(page, 'processes-menu');

  const participantPage = await openDevice();
  await enterWorkspace(participantPage, await addMember(workspace, 'Tom Weber', 'Participant'), workspace);
  await participantPage.getByRole('tab', { name: 'Processes' }).click();
  await captureScreen(participantPage, 'processes-participant');
});

test('form designer', async ({ page }) => {
  const workspace = await createWorkspace();
  const request = await createProcesses(workspace);
  await enterWorkspace(page, workspace.owner, workspace);
  await page.goto(`/processes/${request.path.processId}`);

  const releasePointer = await startDrag(
    getButton(page, 'Add Date field'),
    await getCenter(getButton(page, 'Edit Category')),
  );
  await captureThemes(page, 'designer-drag');
  await releasePointer();
  await getButton(page, 'Done').click();

  const { data: form } = await api.getForm(request);
  const { client } = await addMember(workspace, 'Tom Weber', 'Builder');
  await api.saveForm({
    ...request,
    client,
    body: { baseVersion: 1, fields: form.fields.filter(({ key }) => key !== 'category') },
  });
  await getButton(page, 'Save').click();
  await getButton(page, 'Combine with my changes').waitFor();
  await captureScreen(page, 'designer-conflict');
  await getButton(page, 'Combine with my changes').click();

  await getButton(page, 'Edit Total').click();
  await page.getByLabel('Key', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'designer-published-properties');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Hide the field types').click();
  await captureScreen(page, 'designer-collapsed-palette');
  await getButton(page, 'Save').click();
  await getButton(page, 'Put it back').waitFor();
  await captureScreen(page, 'designer-dependency');
  await getButton(page, 'Put it back').click();

  await getButton(page, 'Save').click();
  await expect(page.getByText('Version 3 saved')).toBeVisible();
  await expect(page.getByText('Version 3 saved')).toBeHidden();
  await getButton(page, 'Version history').click();
  await captureScreen(page, 'designer-history');
  await page.keyboard.press('Escape');

  await getButton(page, 'Preview').click();
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'designer-preview');
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  await page.getByText('Saving needs a connection').waitFor();
  await captureScreen(page, 'designer-offline');
});
