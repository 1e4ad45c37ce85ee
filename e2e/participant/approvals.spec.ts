import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { serializeCalendarDate } from '@/lib/formatting/calendar-dates';

import { publishTemplate, setManager } from '../support/api/approvals';
import { fetchRecords } from '../support/api/records';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { getButton } from '../support/controls';
import { enterWorkspace, test } from '../support/devices';
import { openDelegationSheet, selectMember } from '../support/screens/approvals';
import { openRecordFromList, takeAction } from '../support/screens/records';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function openNewRecordForm(page: Page) {
  await page.getByRole('tab', { name: 'Records' }).click();
  await getButton(page, 'New record').click();
}

async function addExpense(page: Page, description: string, amount: string) {
  await getButton(page, 'Add a row to Expenses').click();
  await page.getByLabel('Description').fill(description);
  await saveExpenseAmount(page, amount);
}

async function saveExpenseAmount(page: Page, amount: string) {
  await page.getByRole('dialog').getByLabel('Amount').fill(amount);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Returns a list to which the body of each API response of `page` is appended. */
function collectResponseTexts(page: Page): string[] {
  const texts: string[] = [];
  page.on('response', async (response) => {
    // A navigation discards the body of a response that is still in flight.
    if (response.url().includes('/api/')) texts.push(await response.text().catch(() => ''));
  });
  return texts;
}

test('scenario: expense claim', async ({ page, openDevice }) => {
  test.slow();
  const workspace = await createWorkspace();
  const submitter = await addMember(workspace, 'Priya Nair', 'Participant');
  await publishTemplate(workspace, 'expense_claim');
  const manager = await addMember(workspace, 'Tom Weber', 'Manager');
  const otherManager = await addMember(workspace, 'Nadia Petrova', 'Manager');
  const director = await addMember(workspace, 'Helen Costa', 'Director');
  const accountant = await addMember(workspace, 'Omar Haddad', 'Finance');
  await setManager(workspace, submitter, manager);
  const managerPage = await openDevice();

  await test.step('the submitter enters line items', async () => {
    await enterWorkspace(page, submitter, workspace);
    await openNewRecordForm(page);
    await page.getByLabel('What was it for?').fill('Supplier visit');
    await page.getByRole('radio', { name: 'Travel' }).click();
    await addExpense(page, 'Flights', '420.10');
    await addExpense(page, 'Hotel', '310.20');
    await expect(page.getByText('Payment reference')).toHaveCount(0);
    await getButton(page, 'Submit').click();
    await expect(getVisibleText(page, 'Tom Weber has it now')).toBeVisible();
    await expect(getVisibleText(page, '€730.30')).toBeVisible();
  });

  await test.step('only their own manager receives it, and returns it', async () => {
    await enterWorkspace(managerPage, manager, workspace);
    await openRecordFromList(managerPage, 'Supplier visit');
    expect(await fetchRecords(otherManager, workspace.id)).toEqual([]);
    await takeAction(managerPage, 'Send back', 'The minibar is private.');
  });

  await test.step('the submitter corrects and resubmits it', async () => {
    await expect(getVisibleText(page, 'The minibar is private.')).toBeVisible();
    await getButton(page, 'Correct').click();
    await getButton(page, 'Resubmit').waitFor({ state: 'hidden' });
    await expect(getVisibleText(page, 'The minibar is private.')).toBeVisible();
    await page.getByRole('button', { name: 'Hotel' }).click();
    await saveExpenseAmount(page, '280');
    await getButton(page, 'Save').click();
    await takeAction(page, 'Resubmit');
    await expect(getVisibleText(managerPage, '€700.10')).toBeVisible();
    await takeAction(managerPage, 'Approve');
  });

  await test.step('a director approves the total above 500', async () => {
    const directorPage = await openDevice();
    await enterWorkspace(directorPage, director, workspace);
    await openRecordFromList(directorPage, 'Supplier visit');
    await takeAction(directorPage, 'Approve');
  });

  await test.step('Finance enters a payment reference', async () => {
    const financePage = await openDevice();
    await enterWorkspace(financePage, accountant, workspace);
    await openRecordFromList(financePage, 'Supplier visit');
    await getButton(financePage, 'Mark as paid').click();
    await financePage.getByLabel('Payment reference').fill('PAY-20417');
    await financePage.getByRole('dialog').getByRole('button', { name: 'Mark as paid' }).click();
  });

  await expect(page.getByRole('img', { name: 'Step 4 of 4: Paid' })).toBeVisible();
  await expect(getVisibleText(page, 'PAY-20417')).toBeVisible();
});

test('scenario: onboarding', async ({ page, openDevice }) => {
  test.slow();
  const workspace = await createWorkspace('Harbour Works');
  await publishTemplate(workspace, 'onboarding');

  async function openTask(displayName: string, roleName: string) {
    const device = await openDevice();
    const responseTexts = collectResponseTexts(device);
    await enterWorkspace(device, await addMember(workspace, displayName, roleName), workspace);
    await openRecordFromList(device, 'Sofia Lindqvist');
    return { device, responseTexts };
  }

  await enterWorkspace(page, await addMember(workspace, 'Tom Weber', 'Manager'), workspace);
  await openNewRecordForm(page);
  await page.getByLabel('Full name').fill('Sofia Lindqvist');
  await page.getByLabel('Job title').fill('Logistics planner');
  await page.getByLabel('Start date').fill('2027-03-01');
  await page.getByLabel('Yearly salary').fill('54321');
  await page.getByRole('radio', { name: 'Laptop' }).click();
  await getButton(page, 'Submit').click();
  const informationTechnology = await openTask('Kenji Mori', 'IT');
  const humanResources = await openTask('Grace Lin', 'HR');
  const facilities = await openTask('Ana Ruiz', 'Facilities');

  await test.step('three roles act on the same revision, one of them offline', async () => {
    await facilities.device.context().setOffline(true);
    await takeAction(facilities.device, 'Mark as ready');
    await expect(getVisibleText(facilities.device, '1 of 3 done')).toBeVisible();
    await takeAction(informationTechnology.device, 'Mark as ready');
    await takeAction(humanResources.device, 'Mark as ready');
    await expect(getVisibleText(page, '2 of 3 done')).toBeVisible();
    await facilities.device.context().setOffline(false);
    await expect(getButton(page, 'Confirm start')).toBeVisible();
  });

  await expect(getVisibleText(humanResources.device, '€54,321')).toBeVisible();
  for (const { responseTexts } of [informationTechnology, facilities]) {
    expect(responseTexts.join()).toContain('Logistics planner');
    expect(responseTexts.join()).not.toMatch(/salary|\b54,?321\b/i);
  }
});

test('scenario: leave request', async ({ page, openDevice }) => {
  test.slow();
  const workspace = await createWorkspace();
  const submitter = await addMember(workspace, 'Priya Nair', 'Participant');
  await publishTemplate(workspace, 'leave_request');
  const manager = await addMember(workspace, 'Tom Weber', 'Manager');
  const delegate = await addMember(workspace, 'Nadia Petrova', 'Manager');
  await setManager(workspace, submitter, manager);

  await test.step('the working days are calculated', async () => {
    await enterWorkspace(page, submitter, workspace);
    await openNewRecordForm(page);
    await page.getByRole('radio', { name: 'Annual leave' }).click();
    await page.getByLabel('First day').fill('2027-03-04');
    await page.getByLabel('Last day').fill('2027-03-12');
    await getButton(page, 'Submit').click();
    await expect(getVisibleText(page, 'Tom Weber has it now')).toBeVisible();
    await expect(getVisibleText(page, /^7$/)).toBeVisible();
  });

  await test.step('the manager names a delegate', async () => {
    const managerPage = await openDevice();
    await enterWorkspace(managerPage, manager, workspace);
    expect(await fetchRecords(delegate, workspace.id)).toEqual([]);
    await openDelegationSheet(managerPage);
    await managerPage.getByLabel('Last day').fill(serializeCalendarDate(addDays(new Date(), 5)));
    await selectMember(managerPage, 'Deputy', 'Nadia Petrova');
    await getButton(managerPage, 'Save').click();
    await expect(managerPage.getByText('Away dates saved')).toBeVisible();
  });

  await test.step('the delegate approves', async () => {
    const delegatePage = await openDevice();
    await enterWorkspace(delegatePage, delegate, workspace);
    await openRecordFromList(delegatePage, 'Annual leave');
    await takeAction(delegatePage, 'Approve');
  });

  await expect(page.getByRole('listitem').filter({ hasText: 'Nadia Petrova approved' })).toContainText(
    'in place of Tom Weber',
  );
  await expect(page.getByRole('img', { name: 'Step 2 of 2: Approved' })).toBeVisible();
});
