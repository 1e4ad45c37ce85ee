import type { Page } from '@playwright/test';

export async function selectMember(page: Page, label: string, name: string) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('radio', { name }).click();
}

export async function openDelegationSheet(page: Page) {
  await page.getByRole('button', { name: 'Account menu' }).click();
  await page.getByRole('button', { name: 'Away dates' }).click();
}
