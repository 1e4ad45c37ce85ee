import { expect, type Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;
const IDLE_DURATION_MS = 250;
/** A skeleton animates for as long as it is shown. */
const IDLE_TIMEOUT_MS = 3000;

/** Waits until rendering and animations have stopped changing the DOM. */
export function waitForStableDom(page: Page) {
  return page.evaluate(
    async ([idleDuration, timeout]) => {
      const startTime = performance.now();
      let mutationTime = startTime;
      const observer = new MutationObserver(() => (mutationTime = performance.now()));
      observer.observe(document, { attributes: true, childList: true, characterData: true, subtree: true });
      while (performance.now() < Math.min(mutationTime + idleDuration, startTime + timeout)) {
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => setTimeout(resolve, idleDuration / 2));
      }
      observer.disconnect();
    },
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  await waitForStableDom(page);
}

/** Changes the device's language without a reload, so that the screen keeps its state. */
export function setLanguage(page: Page, languageTag: string) {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

/** Sets the browser's font size setting to 200%, and returns a function that reverts it. */
export async function enlargeText(page: Page) {
  const session = await page.context().newCDPSession(page);

  async function setFontSize(fontSize: number) {
    await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await expect(page.locator('html')).toHaveCSS('font-size', `${fontSize}px`);
  }

  await setFontSize(2 * DEFAULT_FONT_SIZE);
  return () => setFontSize(DEFAULT_FONT_SIZE);
}
