import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';

import type { TestAccount } from './api/accounts';
import type { TestWorkspace } from './api/workspaces';
import { collectPageErrors } from './browser/page-errors';

type TestSession = Pick<TestAccount, 'token' | 'user'>;

/** Stores the account's session as the sign-in screen does, and opens `path`. */
export async function signIn(page: Page, { token, user }: TestSession, path = '/workspaces') {
  await page.goto('/favicon.ico');
  await page.evaluate(
    (session) => localStorage.setItem('formlane.session.v1', session),
    JSON.stringify({ token, user }),
  );
  await page.goto(path);
}

/** Signs in and opens the workspace's Home tab. */
export async function enterWorkspace(page: Page, account: TestSession, workspace: Pick<TestWorkspace, 'name'>) {
  await signIn(page, account);
  await page.getByText(workspace.name, { exact: true }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Signs in and opens `path` in the workspace, with one load of the app. */
export async function openPath(page: Page, account: TestSession, workspace: Pick<TestWorkspace, 'name'>, path: string) {
  await signIn(page, account, `/workspaces?next=${encodeURIComponent(path)}`);
  await page.getByText(workspace.name, { exact: true }).click();
}

type Fixtures = {
  /** The output of `collectPageErrors` for every device. The test fails unless it ends empty. */
  pageErrors: string[];
  /** Opens a page in a new browser context, which is another device. It is closed after the test. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from the destructuring pattern, which is therefore required.
  pageErrors: async ({}, provideFixture) => {
    const errors: string[] = [];
    await provideFixture(errors);
    expect(errors, 'page errors').toEqual([]);
  },
  context: async ({ context, pageErrors }, provideFixture) => {
    collectPageErrors(context, pageErrors);
    await provideFixture(context);
  },
  openDevice: async ({ browser, pageErrors }, provideFixture) => {
    const pages: Page[] = [];
    await provideFixture(async (options) => {
      const context = await browser.newContext(options);
      collectPageErrors(context, pageErrors);
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
