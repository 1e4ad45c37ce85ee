import { expect, type Page } from '@playwright/test';

/** Presses an action on the record detail and confirms it. */
export async function takeAction(page: Page, name: string, comment?: string) {
  await page.getByRole('button', { name, exact: true }).click();
  const sheet = page.getByRole('dialog');
  if (comment) await sheet.getByLabel(/^Comment/).fill(comment);
  await sheet.getByRole('button', { name, exact: true }).click();
  await expect(sheet).toHaveCount(0);
}

export async function openRecordFromList(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function chooseRecordMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}
