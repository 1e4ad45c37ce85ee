import { expect, type Page } from '@playwright/test';

import * as api from '@/lib/api/generated';

import { createDraftProcess, createProcess, type TestProcess } from '../support/api/processes';
import { actOnRecord, fetchRecords, submitRecord } from '../support/api/records';
import { createWorkspace } from '../support/api/workspaces';
import { dragTo, getCenter } from '../support/browser/drag';
import { pressBrowserBack } from '../support/browser/history';
import { pressButton } from '../support/controls';
import { openPath, test } from '../support/devices';
import {
  changeThreshold,
  createProcessWithUnreachableStep,
  openWorkflowEditor,
} from '../support/screens/workflow-editor';

function buildRequest({ id, workspace }: TestProcess) {
  return { client: workspace.owner.client, path: { processId: id } };
}

async function fetchConditions(process: TestProcess) {
  const { data } = await api.getWorkflow(buildRequest(process));
  return data.transitions.flatMap(({ condition }) => condition ?? []);
}

async function addUnsavedField(page: Page, typeName: string) {
  await page.getByRole('tab', { name: 'Form' }).click();
  await page.getByRole('button', { name: `Add ${typeName} field` }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Workflow' }).click();
}

test('acceptance 3: Publish is refused and the unreachable step is highlighted', async ({ page }) => {
  const process = await createProcessWithUnreachableStep(await createWorkspace());
  await openWorkflowEditor(page, process);

  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  const step = page.getByRole('group', { name: 'Finance, blocks publishing' });
  await expect(page.getByText('Not published: fix 1 problem first')).toBeVisible();
  await expect(step).toBeInViewport({ ratio: 0.9 });
  await expect(step).toContainText('No step leads here. Add a route to it.');
  expect((await api.getWorkflow(buildRequest(process))).data.publishedAt).toBeNull();
});

test('a two-level approval is published from an unsaved form without typing an expression', async ({ page }) => {
  const workspace = await createWorkspace();
  const process = { id: crypto.randomUUID(), name: 'Expense claim', formVersionId: '', workspace };
  await api.saveProcess({ ...buildRequest(process), body: { workspaceId: workspace.id, name: process.name } });
  await openWorkflowEditor(page, process);

  await addUnsavedField(page, 'Number');
  await page.getByRole('button', { name: 'Add a step' }).click();
  await page.getByLabel('Step name').fill('Director');
  await page.getByLabel('Who handles it').selectOption({ label: 'New role…' });
  await page.getByLabel('Role name').fill('Directors');
  await page.getByRole('button', { name: 'Create role' }).click();
  await page.getByRole('button', { name: 'Add a condition' }).click();
  await page.getByLabel('Value of condition 1').fill('500');
  await page.getByRole('button', { name: 'Add step' }).click();
  await addUnsavedField(page, 'Text');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Confirm and publish' }).click();
  await expect(page.getByText('Expense claim is published')).toBeVisible();

  const { data: form } = await api.getForm(buildRequest(process));
  expect(form.fields.map(({ key }) => key)).toEqual(['number', 'text']);
  const record = await submitRecord(workspace.owner, { ...process, formVersionId: form.id }, { number: 800 });
  const { currentStepId } = await actOnRecord(workspace.owner, record, 'approve');
  const { data: draft } = await api.getWorkflow(buildRequest(process));
  expect(draft.steps.find(({ id }) => id === currentStepId)?.name).toBe('Director');
});

test('a typed condition shows its syntax error, and once corrected decides the simulation', async ({ page }) => {
  await openWorkflowEditor(page, await createDraftProcess(await createWorkspace()));
  await page.getByRole('button', { name: 'Amount is over 500' }).click();
  await page.getByRole('button', { name: 'Edit as text' }).click();

  await page.getByLabel('Condition as text').fill('amount 900');
  await expect(page.getByText('At character 8: a comparison such as = or > is missing.')).toBeVisible();
  await page.getByLabel('Condition as text').fill('Amount >= 900');
  await page.getByRole('button', { name: 'Save route' }).click();
  await page.getByRole('button', { name: 'Test run' }).click();
  const sheet = page.getByRole('dialog', { name: 'Test run' });
  await sheet.getByLabel('Amount').fill('800');
  await sheet.getByRole('button', { name: 'Approve' }).click();

  await expect(sheet).toContainText('Not true: Amount is at least 900');
  await sheet.getByLabel('Amount').fill('900');
  await expect(sheet).toContainText('Waiting for Director');
});

test('steps and transitions are reordered by dragging', async ({ page }) => {
  const process = await createDraftProcess(await createWorkspace());
  await openWorkflowEditor(page, process);
  const getHandle = (label: string) => page.getByRole('button', { name: `Reorder ${label}` });

  await dragTo(getHandle('Director'), await getCenter(getHandle('Manager')));
  await expect.poll(async () => (await api.getWorkflow(buildRequest(process))).data.steps[0].name).toBe('Director');

  await page.getByRole('button', { name: 'Order', exact: true }).click();
  await getHandle('route 1').hover({ trial: true });
  await dragTo(getHandle('route 2'), await getCenter(getHandle('route 1')));
  await expect(page.getByText('The route to Director is never taken')).toBeVisible();
});

test('republishing shows the affected records, which can then be moved', async ({ page }) => {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  for (const amount of [100, 800, 2000]) await submitRecord(workspace.owner, process, { title: 'Hotel', amount });
  await openWorkflowEditor(page, process);
  await changeThreshold(page, 900);

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('1 of the last 3 would have taken another route')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Confirm and publish' }).click();
  await page.getByRole('button', { name: '3 open records are on an older version' }).click();
  await page.getByLabel('3 records at Manager').selectOption({ label: 'Director' });
  await page.getByRole('button', { name: 'Move 3 records' }).click();

  await expect(page.getByText('3 records moved')).toBeVisible();
  const records = await fetchRecords(workspace.owner, workspace.id);
  expect(records.map(({ currentStepId }) => currentStepId)).toEqual(['director', 'director', 'director']);
});

test('an edit made offline over a newer save stays on screen until the Builder keeps it', async ({ page }) => {
  const process = await createDraftProcess(await createWorkspace());
  await openWorkflowEditor(page, process);
  await page.context().setOffline(true);
  await changeThreshold(page, 900);
  const { revision, startStepId, steps, transitions } = (await api.getWorkflow(buildRequest(process))).data;
  transitions[0].condition = 'amount > 100';
  await api.saveWorkflow({
    ...buildRequest(process),
    body: { baseRevision: revision, startStepId, steps, transitions },
  });

  await page.context().setOffline(false);

  await expect(page.getByText('Not saved. Someone else changed this workflow.')).toBeVisible();
  expect(await fetchConditions(process)).toEqual(['amount > 100']);
  await page.getByRole('button', { name: 'Resolve' }).click();
  await page.getByRole('button', { name: 'Keep mine' }).click();
  await expect.poll(() => fetchConditions(process)).toEqual(['amount > 900']);
});

test('an edit whose save has failed is saved after a reload', async ({ page }) => {
  const process = await createDraftProcess(await createWorkspace());
  await openWorkflowEditor(page, process);
  await page.route('**/api/workflows/*', (route) => route.abort());
  await changeThreshold(page, 900);

  await page.reload();
  await expect(page.getByText('Not saved yet.')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await expect.poll(() => fetchConditions(process)).toEqual(['amount > 900']);
});

test.describe("the browser's Back with text in the step sheet", () => {
  test.beforeEach(async ({ page }) => {
    const { workspace, name } = await createProcess(await createWorkspace());
    await openPath(page, workspace.owner, workspace, '/processes');
    await page.getByText(name).first().click();
    await page.getByRole('tab', { name: 'Workflow' }).click();
    await pressButton(page, 'Add a step');
    await page.getByLabel('Step name').fill('Finance');
    await pressBrowserBack(page);
  });

  test('keeps the text after Keep editing', async ({ page }) => {
    await pressButton(page, 'Keep editing');

    await expect(page.getByLabel('Step name')).toHaveValue('Finance');
  });

  test('leaves the designer after Discard', async ({ page }) => {
    await pressButton(page, 'Discard');

    await expect(page.getByRole('heading', { name: 'Processes', exact: true })).toBeVisible();
  });
});
