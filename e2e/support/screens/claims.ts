import { expect, type Page } from '@playwright/test';

import { pressButton } from '../controls';

export async function openRecordsTab(page: Page) {
  await page.getByRole('tab', { name: 'Records' }).click();
}

/** Starts on the Records tab and leaves the form open. */
export async function fillClaim(page: Page, title: string, amount: string) {
  await pressButton(page, 'New record');
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await page.getByRole('textbox', { name: 'What was it for?' }).fill(title);
}

/** Submits the open form while offline, and returns to the Records tab. */
export async function submitOffline(page: Page) {
  await pressButton(page, 'Submit');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await page.goBack();
}

/** Starts and ends on the Records tab. */
export async function editAmount(page: Page, title: string, amount: string) {
  await page.getByRole('button', { name: title }).click();
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(page).not.toHaveURL(/edit/);
  await page.goBack();
}

/** Starts and ends on the Records tab. */
export async function approveClaim(page: Page, title: string) {
  await page.getByRole('button', { name: title }).click();
  await pressButton(page, 'Approve');
  await page.getByRole('dialog').getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goBack();
}
