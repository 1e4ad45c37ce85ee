import type { Page } from '@playwright/test';

import { pressButton } from '../controls';

export async function fillCredentials(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function signInWithPassword(page: Page, credentials: { email: string; password: string }) {
  await pressButton(page, 'Sign in');
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}
