import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Of several buttons with `name`, the last one is in the topmost screen or sheet. */
export function pressButton(page: Page, name: string) {
  return getButton(page, name).last().click();
}

export async function dismissSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
