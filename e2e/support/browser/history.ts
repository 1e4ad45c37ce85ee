import type { Page } from '@playwright/test';

/** Unlike `page.goBack`, it does not wait for the navigation, which the app may cancel. */
export async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  const previousEntry = entries[currentIndex - 1];
  if (!previousEntry) throw new Error(`The history has no entry before url=${page.url()}`);
  await session.send('Page.navigateToHistoryEntry', { entryId: previousEntry.id });
}
