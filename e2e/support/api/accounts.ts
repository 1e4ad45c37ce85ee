import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';
import { type Client, createClient } from '@/lib/api/generated/client';

import { BASE_URL } from '../environment';

export type TestAccount = {
  email: string;
  password: string;
  token: string;
  user: api.User;
  /** Pass it as `client` to any generated API function. */
  client: Client;
};

export async function createAccount(displayName = 'Maya Okafor', baseURL = BASE_URL): Promise<TestAccount> {
  const email = `user-${randomUUID().slice(0, 8)}@example.com`;
  const password = randomUUID();
  const client = createClient({ baseURL, throwOnError: true });
  const { data: session } = await api.createAccount({ client, body: { email, password, displayName } });
  client.setConfig({ headers: { Authorization: `Bearer ${session.token}` } });
  return { ...session, email, password, client };
}
