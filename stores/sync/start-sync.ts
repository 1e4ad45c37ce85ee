import { AppState } from 'react-native';

import { queryClient } from '@/lib/api/query-client';
import { clearDownloadedImages } from '@/lib/attachments/attachments';
import { deleteOrphanedImages } from '@/lib/attachments/orphaned-images';
import { subscribeToConnectivity } from '@/lib/platform/connectivity';
import { deleteTemporaryFiles } from '@/lib/platform/files/temporary-files';
import { storage } from '@/lib/platform/storage/device-storage';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { persistQueries } from '@/lib/sync/query-persistence';
import { followSignOutOfOtherTabs, useAuthStore } from '@/stores/auth-store';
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
      clearDownloadedImages().catch(logCacheError);
      deleteTemporaryFiles().catch(logCacheError);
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
    syncClient.releaseAccount();
  };
}

/** Connects the sync client to the session and the device, until the returned function is called. */
export function startSync(): () => void {
  deleteOrphanedImages().catch(logCacheError);
  const stopFollowingSession = followSession();
  const stopFollowingSignOut = followSignOutOfOtherTabs();
  const unsubscribeFromConnectivity = subscribeToConnectivity(syncClient.setConnected);
  const unsubscribeFromOtherTabs = storage.subscribeToOtherTabs?.(syncClient.reloadQueue);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void syncClient.syncNow();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromOtherTabs?.();
    unsubscribeFromConnectivity();
    stopFollowingSignOut();
    stopFollowingSession();
  };
}
