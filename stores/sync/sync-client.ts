import { client } from '@/lib/api/generated/client.gen';
import { storage } from '@/lib/platform/storage';
import { createSyncClient } from '@/stores/sync/create-sync-client';

/** The app's instance of the sync code. */
export const syncClient = createSyncClient({ storage, client });

export const useSyncStatusStore = syncClient.engine.store;

/** Sends the queue and refreshes the open workspace. It never rejects: a failure shows in `useSyncStatusStore`. */
export const syncNow = syncClient.engine.syncNow;
