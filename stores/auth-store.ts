import type { AxiosAdapter } from 'axios';
import { create } from 'zustand';

import {
  deleteStoredSession,
  readStoredSession,
  subscribeToSessionDeletion,
  writeStoredSession,
} from '@/lib/accounts/session-storage';
import { getApiOrigin } from '@/lib/api/base-url';
import { buildAuthorizationHeaders, createApiClient } from '@/lib/api/client';
import { revokeSession, type Session, type User } from '@/lib/api/generated';

/** `unauthorized`: the server refused the token. */
export type SignOutReason = 'requested' | 'unauthorized' | 'accountDeleted';

type AuthState = {
  status: 'loading' | 'signedOut' | 'signedIn';
  token: string | null;
  user: User | null;
  /** Why the last session ended. Null while signed in and after a start without a session. */
  signOutReason: SignOutReason | null;
};

export const useAuthStore = create<AuthState>(() => ({
  status: 'loading',
  token: null,
  user: null,
  signOutReason: null,
}));

/** Sends no request, so the app starts offline. */
export async function restoreSession(): Promise<void> {
  const session = await readStoredSession();
  useAuthStore.setState(session ? { status: 'signedIn', ...session } : { status: 'signedOut' });
}

export async function startSession(session: Session): Promise<void> {
  await writeStoredSession(session);
  useAuthStore.setState({ status: 'signedIn', signOutReason: null, ...session });
}

function setSignedOut(signOutReason: SignOutReason): void {
  useAuthStore.setState({ status: 'signedOut', token: null, user: null, signOutReason });
}

/** Ends the session on this device. Stores that hold account data subscribe to `useAuthStore` to release it. */
export async function endSession(signOutReason: SignOutReason): Promise<void> {
  setSignedOut(signOutReason);
  await deleteStoredSession();
}

/** Signs this browser tab out with any other, until the returned function is called. Offline, no 401 would do so. */
export function followSignOutOfOtherTabs(): () => void {
  return subscribeToSessionDeletion(() => setSignedOut('requested'));
}

/** Works offline: the token is erased from the device without waiting for the server to revoke it. */
export async function signOut(): Promise<void> {
  void revokeSession({ headers: getAuthorizationHeaders(), throwOnError: false });
  await endSession('requested');
}

/** Ignores `user` if that account has signed out in the meantime. */
export async function setCurrentUser(user: User): Promise<void> {
  const { token, user: currentUser } = useAuthStore.getState();
  if (!token || currentUser?.id !== user.id) return;
  useAuthStore.setState({ user });
  await writeStoredSession({ token, user });
}

/** For requests that bypass axios, such as image downloads. */
export function getAuthorizationHeaders(): Record<string, string> {
  return buildAuthorizationHeaders(useAuthStore.getState().token);
}

/** Makes API requests carry this store's token, and a 401 end its session. */
export function connectApiClient(adapter?: AxiosAdapter): void {
  createApiClient({
    origin: getApiOrigin(),
    getToken: () => useAuthStore.getState().token,
    onUnauthorized: () => void endSession('unauthorized'),
    adapter,
  });
}
