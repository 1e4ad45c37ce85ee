import { expect, type Page } from '@playwright/test';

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

/**
 * Scales the `text-*` classes as `Text` does at a system text size of 200%, and returns a function that reverts it.
 * The result is harsher than a phone's: a browser reports `fontScale` 1 and ignores `maxFontSizeMultiplier`.
 */
export async function enlargeText(page: Page) {
  const content = await page.evaluate(() =>
    [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .filter((rule) => rule instanceof CSSStyleRule)
      .filter(({ selectorText, style }) => selectorText.startsWith('.text-') && style.fontSize)
      .map(({ selectorText, style }) => {
        const scale = /figure|title|-heading/.test(selectorText) ? 1.5 : 2;
        return `${selectorText} { font-size: calc(${style.fontSize} * ${scale}); line-height: 1.35 }`;
      })
      .join('\n'),
  );
  const styleTag = await page.addStyleTag({ content });
  return () => styleTag.evaluate((element: Element) => element.remove());
}
