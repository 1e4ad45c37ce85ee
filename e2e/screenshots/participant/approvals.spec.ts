import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { serializeCalendarDate } from '@/lib/formatting/calendar-dates';

import { publishTemplate } from '../../support/api/approvals';
import { actOnRecord, submitRecord } from '../../support/api/records';
import { addMember, createWorkspace } from '../../support/api/workspaces';
import { captureScreen } from '../../support/capture-screen';
import { getButton } from '../../support/controls';
import { enterWorkspace, test } from '../../support/devices';
import { openDelegationSheet, selectMember } from '../../support/screens/approvals';
import { chooseRecordMenuItem, openRecordFromList } from '../../support/screens/records';
import { openWorkflowEditor } from '../../support/screens/workflow-editor';

function buildClaim(purpose: string, costByDescription: Record<string, number>) {
  const items = Object.entries(costByDescription).map(([description, cost]) => ({
    id: randomUUID(),
    values: { description, cost, expense_date: '2027-01-06' },
  }));
  return { purpose, category: 'Travel', items };
}

test('task screens', async ({ page }) => {
  const workspace = await createWorkspace();
  const submitter = await addMember(workspace, 'Priya Nair', 'Participant');
  const process = await publishTemplate(workspace, 'expense_claim');
  const manager = await addMember(workspace, 'Tom Weber', 'Manager');
  await addMember(workspace, 'Nadia Petrova', 'Manager');
  await submitRecord(submitter, process, buildClaim('Taxi from the airport', { Taxi: 38.5 }));
  await submitRecord(submitter, process, buildClaim('Trade fair in Hamburg', { Train: 142.6 }));
  await submitRecord(submitter, process, buildClaim('Supplier visit', { Flights: 420, Hotel: 310 }));
  const ownRecord = await submitRecord(manager, process, buildClaim('Workshop', { Hotel: 128, Parking: 24.5 }));
  await actOnRecord(workspace.owner, ownRecord, 'returnToSubmitter', 'Please add the receipt for the parking.');

  await enterWorkspace(page, manager, workspace);
  await openDelegationSheet(page);
  await page.getByLabel('Last day').fill(serializeCalendarDate(addDays(new Date(), 9)));
  await selectMember(page, 'Deputy', 'Priya Nair');
  await captureScreen(page, 'approvals-delegation');

  await page.goto(`/records/list?title=My tasks&filter=${JSON.stringify({ myTasks: true })}`);
  await expect(getButton(page, 'Approve several')).toBeVisible();
  await captureScreen(page, 'approvals-tasks');
  await getButton(page, 'Approve several').click();
  await page.getByRole('checkbox', { name: 'Taxi' }).click();
  await page.getByRole('checkbox', { name: 'Trade fair' }).click();
  await captureScreen(page, 'approvals-batch');
  await getButton(page, 'Approve 2').click();
  await expect(page.getByText('2 tasks approved')).toBeVisible();

  await page.goto('/records');
  await openRecordFromList(page, 'Supplier visit');
  await captureScreen(page, 'approvals-detail');
  await getButton(page, 'Send back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Send back' }).click();
  await captureScreen(page, 'approvals-return');
  await page.keyboard.press('Escape');
  await chooseRecordMenuItem(page, 'Reassign');
  await expect(page.getByRole('radio', { name: 'Nadia Petrova' })).toBeVisible();
  await captureScreen(page, 'approvals-reassign');

  await page.goto(`/records/${ownRecord.id}`);
  await expect(getButton(page, 'Resubmit')).toBeVisible();
  await captureScreen(page, 'approvals-returned');
});

test('parallel step and member settings', async ({ page }) => {
  const workspace = await createWorkspace('Harbour Works');
  const process = await publishTemplate(workspace, 'onboarding');
  const technician = await addMember(workspace, 'Kenji Mori', 'IT');
  const values = { full_name: 'Sofia Lindqvist', job_title: 'Logistics planner', start_date: '2027-03-01' };
  const record = await submitRecord(workspace.owner, process, { ...values, salary: 54000, computer: 'Laptop' });
  await actOnRecord(technician, record, 'complete');

  await enterWorkspace(page, workspace.owner, workspace);
  await openRecordFromList(page, 'Sofia Lindqvist');
  await captureScreen(page, 'approvals-parallel');
  await getButton(page, 'Mark as ready').click();
  await page.getByLabel('Desk').fill('3.04, by the window');
  await captureScreen(page, 'approvals-step-fields');

  await page.goto('/security?tab=members');
  await page.getByRole('button', { name: 'Kenji Mori' }).click();
  await selectMember(page, 'Reports to', 'Maya Okafor');
  await captureScreen(page, 'approvals-member');
  await expect(getButton(page, 'Reports to: Maya Okafor')).toBeVisible();
});

test('workflow options', async ({ page }) => {
  const workspace = await createWorkspace();
  for (const roleName of ['Manager', 'Director', 'Finance']) await addMember(workspace, roleName, roleName);
  await openWorkflowEditor(page, await publishTemplate(workspace, 'expense_claim'));
  await captureScreen(page, 'approvals-editor');

  const stepOptionsButton = page.getByRole('dialog').getByRole('button', { name: 'More options' });
  await page.getByRole('button', { name: 'Edit Manager approval' }).click();
  await captureScreen(page, 'approvals-step');
  await stepOptionsButton.click();
  await page.getByLabel('When overdue, also give it to').scrollIntoViewIfNeeded();
  await captureScreen(page, 'approvals-step-assignment');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Edit Payment' }).click();
  await stepOptionsButton.click();
  await page.getByRole('switch', { name: 'Complete needs a comment' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'approvals-step-inputs');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'More options').click();
  await page.getByRole('switch', { name: 'Allow Withdraw' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'approvals-workflow-options');

  await getButton(page, 'Test run').click();
  await getButton(page, 'Send back').click();
  await getButton(page, 'Resubmit').click();
  await expect(getButton(page, 'Send back')).toBeVisible();
  await captureScreen(page, 'approvals-simulation');
});
