import { client } from '@/lib/api/generated/client.gen';
import { clearDownloadedImages, deleteLocalAttachment, uploadAttachment } from '@/lib/attachments/attachments';
import { deleteTemporaryFiles } from '@/lib/platform/files/temporary-files';
import { createId } from '@/lib/platform/ids';
import { storage } from '@/lib/platform/storage/device-storage';
import { systemClock } from '@/lib/sync/clock';
import { invalidateLiveQueries, resetWorkspaceQueries } from '@/lib/sync/query-invalidation';
import { createSyncClient } from '@/stores/sync/create-sync-client';

async function dropServerData(): Promise<void> {
  resetWorkspaceQueries();
  await Promise.all([clearDownloadedImages(), deleteTemporaryFiles()]);
}

/** The app's instance of the sync code. */
export const syncClient = createSyncClient({
  storage,
  client,
  clock: systemClock,
  createId,
  uploadAttachment,
  deleteLocalAttachment,
  onSynced: invalidateLiveQueries,
  onCacheReset: dropServerData,
});

export const useSyncStatusStore = syncClient.scheduler.store;

export const { syncNow } = syncClient;
