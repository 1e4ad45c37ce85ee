import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 400;

/** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}
