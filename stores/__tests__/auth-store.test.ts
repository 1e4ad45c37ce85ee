import * as SecureStore from 'expo-secure-store';

import { FakeHttpServer } from '@/dev/fake-api/fake-http-server';
import {
  connectApiClient,
  restoreSession,
  setCurrentUser,
  signOut,
  startSession,
  useAuthStore,
} from '@/stores/auth-store';
import { buildSession, OTHER_USER_ID } from '@/tests/factories';

const session = buildSession();

async function restartApp() {
  useAuthStore.setState(useAuthStore.getInitialState());
  await restoreSession();
}

beforeEach(() => startSession(session));

it('a session survives a restart', async () => {
  await restartApp();

  expect(useAuthStore.getState()).toMatchObject({ status: 'signedIn', ...session });
});

it('the app starts signed out if the stored session cannot be read', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));

  await restartApp();

  expect(useAuthStore.getState().status).toBe('signedOut');
});

it('sign-out sends the erased token for revocation', async () => {
  const request = new Promise((resolve) =>
    connectApiClient((config) => {
      resolve(config);
      return new FakeHttpServer().adapter(config);
    }),
  );

  await signOut();

  expect(await request).toMatchObject({
    url: expect.stringContaining('/api/auth/signout'),
    headers: { Authorization: `Bearer ${session.token}` },
  });
});

it('sign-out erases the session while offline', async () => {
  const server = new FakeHttpServer();
  server.isOffline = true;
  connectApiClient(server.adapter);

  await signOut();
  await restartApp();

  expect(useAuthStore.getState()).toMatchObject({ status: 'signedOut', token: null });
});

it('a late profile response of another account is ignored', async () => {
  await setCurrentUser({ ...session.user, id: OTHER_USER_ID });

  expect(useAuthStore.getState().user).toEqual(session.user);
});
