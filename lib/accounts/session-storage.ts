import type { Session } from '@/lib/api/generated';
import { zSession } from '@/lib/api/generated/zod.gen';
import {
  deleteSecret,
  readSecret,
  subscribeToSecretDeletion,
  writeSecret,
} from '@/lib/platform/storage/secure-storage';

// The token and its user share one entry, so an interrupted write cannot pair a token with another account.
const SESSION_KEY = 'formlane.session.v1';

/** Returns null if no session is stored or the entry cannot be decrypted or parsed. */
export async function readStoredSession(): Promise<Session | null> {
  try {
    const json = await readSecret(SESSION_KEY);
    return json ? zSession.parse(JSON.parse(json)) : null;
  } catch {
    return null;
  }
}

export function writeStoredSession(session: Session): Promise<void> {
  return writeSecret(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(): Promise<void> {
  return deleteSecret(SESSION_KEY);
}

export function subscribeToSessionDeletion(listener: () => void): () => void {
  return subscribeToSecretDeletion(SESSION_KEY, listener);
}
