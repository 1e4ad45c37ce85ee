import type { Page } from '@playwright/test';

import { capturePdf, readPdf } from '../browser/pdf';
import { getButton } from '../controls';

/** Starts on a record list, and closes the label sheet afterwards. */
export async function printLabels(page: Page, paperSize: string) {
  await getButton(page, 'Export').click();
  await page.getByRole('button', { name: 'Print labels' }).click();
  await page.getByRole('radio', { name: paperSize }).click();
  const pdf = await capturePdf(page, () => page.getByRole('button', { name: /^Print \d+ label/ }).click());
  await page.keyboard.press('Escape');
  return readPdf(pdf);
}
