import { queryClient } from '@/lib/api/query-client';
import { subscribeToConnectivity } from '@/lib/platform/connectivity';
import { persistQueries } from '@/lib/sync/query-persistence';
import { useAuthStore } from '@/stores/auth-store';
import { syncClient } from '@/stores/sync/sync-client';

/** Opens the account that is signed in, and clears the cache whenever none is. */
function followSession(): () => void {
  let openUserId: string | null | undefined;
  let stopPersistingQueries: (() => void) | undefined;

  function switchAccount(): void {
    const { status, user } = useAuthStore.getState();
    const userId = user?.id ?? null;
    if (status === 'loading' || userId === openUserId) return;

    // A start without a session also clears the cache, in case the app was killed during a sign-out.
    if (openUserId || !userId) {
      stopPersistingQueries?.();
      queryClient.clear();
      void syncClient.closeAccount();
    }
    openUserId = userId;
    if (userId) {
      stopPersistingQueries = persistQueries(userId);
      void syncClient.openAccount(userId);
    }
  }

  switchAccount();
  const unsubscribe = useAuthStore.subscribe(switchAccount);
  return () => {
    unsubscribe();
    stopPersistingQueries?.();
  };
}

/** Connects the sync client to the session and the device, until the returned function is called. */
export function startSync(): () => void {
  const stopFunctions = [followSession(), subscribeToConnectivity(syncClient.engine.setConnected)];
  return () => stopFunctions.forEach((stop) => stop());
}
