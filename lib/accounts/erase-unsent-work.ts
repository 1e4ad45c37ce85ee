import { deleteOrphanedImages } from '@/lib/attachments/orphaned-images';
import { storage } from '@/lib/platform/storage/device-storage';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { getAccountDraftPrefix, getQueuePrefix } from '@/lib/sync/storage-keys';

/** Removes the queue, the drafts and the images of a deleted account from the device. It never rejects. */
export async function eraseUnsentWork(userId: string): Promise<void> {
  await Promise.allSettled([
    storage.removeByPrefix(getQueuePrefix(userId)),
    storage.removeByPrefix(getAccountDraftPrefix(userId)),
  ]);
  await deleteOrphanedImages(0).catch(logCacheError);
}
