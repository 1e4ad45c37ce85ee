import { useSyncStatusStore } from '@/stores/sync/sync-client';

/** False while the device has no network or the last sync got no response. */
export function useIsOnline(): boolean {
  return useSyncStatusStore((state) => state.isOnline);
}
