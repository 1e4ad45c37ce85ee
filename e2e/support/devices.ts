import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';

import type { TestAccount } from './accounts';
import type { TestWorkspace } from './workspaces';

/** Stores the account's session as the sign-in screen does, and opens the workspace list. */
export async function signIn(page: Page, { token, user }: TestAccount) {
  await page.goto('/favicon.ico');
  await page.evaluate(
    (session) => localStorage.setItem('formlane.session.v1', session),
    JSON.stringify({ token, user }),
  );
  await page.goto('/workspaces');
}

/** Signs in and opens the workspace's Home tab. */
export async function enterWorkspace(page: Page, account: TestAccount, workspace: TestWorkspace) {
  await signIn(page, account);
  await page.getByText(workspace.name, { exact: true }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

type Fixtures = {
  /** Opens a page in a new browser context, which is another device. It is closed after the test. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  openDevice: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    await provideFixture(async (options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
