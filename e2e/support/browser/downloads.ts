import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses the button `name` and returns the content of the file that it downloads. */
export async function downloadFile(page: Page, name: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name, exact: true }).click();
  return readFile(await (await download).path());
}
