import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { enlargeText, setColorScheme, setLanguage, waitForStableDom } from './browser/page-appearance';
import { dismissSheet } from './controls';
import { IS_SCREENSHOT_AUDIT } from './environment';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const WIDE_VIEWPORT = { width: 1280, height: 800 };

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode analyses in place. The default opens a second page, which only cross-origin frames require.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. With SCREENSHOT_AUDIT, also runs axe on both. */
export async function captureThemes(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    if (IS_SCREENSHOT_AUDIT) {
      expect.soft(await findSeriousViolations(page), `axe violations on ${name}-${colorScheme}`).toEqual([]);
    }
  }
}

async function captureLayout(page: Page, name: string) {
  await waitForStableDom(page);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

async function captureLayouts(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const languageTag = await page.evaluate(() => navigator.language);

  const restoreText = await enlargeText(page);
  await captureLayout(page, `${name}-large-text`);
  await restoreText();

  await page.setViewportSize(NARROW_VIEWPORT);
  await setLanguage(page, 'de-DE');
  await captureLayout(page, `${name}-narrow`);
  await setLanguage(page, languageTag);

  await page.setViewportSize(WIDE_VIEWPORT);
  // Stacked sheets that the wide layout remounts reopen after a pause that is longer than one idle period.
  await waitForStableDom(page);
  await captureLayout(page, `${name}-wide`);
  await page.setViewportSize(viewport);
  await waitForStableDom(page);
}

/** Captures both themes. With SCREENSHOT_AUDIT, also captures large text, 320 in German, and 1280. */
export async function captureScreen(page: Page, name: string) {
  await captureThemes(page, name);
  if (IS_SCREENSHOT_AUDIT) await captureLayouts(page, name);
}

/** Captures the sheet that `button` opens, and closes it. */
export async function captureSheet(button: Locator, name: string) {
  await button.click();
  await captureScreen(button.page(), name);
  await dismissSheet(button.page());
}
