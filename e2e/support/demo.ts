import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import * as api from '@/lib/api/generated';
import { createClient } from '@/lib/api/generated/client';

import { enterWorkspace } from './devices';
import { BASE_URL } from './environment';

export function loadDemo() {
  execFileSync('poetry', ['-P', 'server', 'run', 'python', '-m', 'dev.server.load_suite_demo', 'e2e']);
}

/** Opens the demo workspace with one of the logins of dev/demo/logins.py. */
export async function enterDemo(page: Page, username: string) {
  const { data: session } = await api.createSession({
    client: createClient({ baseURL: BASE_URL, throwOnError: true }),
    body: { email: `${username}@example.com`, password: 'formlane-demo' },
  });
  await enterWorkspace(page, session, { name: 'Harbour Works' });
}
