import { expect, type Page } from '@playwright/test';

import { buildExpenseWorkflow, createDraftProcess, type TestProcess } from '../api/processes';
import type { TestWorkspace } from '../api/workspaces';
import { openPath } from '../devices';

export async function openWorkflowEditor(page: Page, process: TestProcess) {
  await openPath(page, process.workspace.owner, process.workspace, `/processes/${process.id}?tab=workflow`);
  await expect(page.getByRole('button', { name: 'Add a step' })).toBeVisible();
}

/** Creates the expense claim with a step Finance, to which no transition leads. */
export async function createProcessWithUnreachableStep(workspace: TestWorkspace) {
  const workflow = await buildExpenseWorkflow(workspace);
  workflow.steps.push({ ...workflow.steps[1], id: 'finance', name: 'Finance', actions: ['complete'] });
  workflow.transitions.push({ fromStepId: 'finance', action: 'complete', toStepId: 'paid' });
  return createDraftProcess(workspace, { workflow });
}

/** Changes the amount above which the expense claim goes to Director. */
export async function changeThreshold(page: Page, amount: number) {
  await page.getByRole('button', { name: 'Amount is over' }).click();
  await page.getByLabel('Value of condition 1').fill(String(amount));
  await page.getByRole('button', { name: 'Save route' }).click();
  await expect(page.getByRole('button', { name: `Amount is over ${amount}` })).toBeVisible();
}
