import { deleteLocalAttachment } from '@/lib/attachments/attachments';
import { storage } from '@/lib/platform/storage';
import { getAccountDraftPrefix, getQueuePrefix } from '@/lib/sync/storage-keys';

/** Removes the queue and the drafts of a deleted account from the device. It never rejects. */
export async function eraseUnsentWork(userId: string, queuedAttachmentIds: string[]): Promise<void> {
  await Promise.allSettled([
    storage.removeByPrefix(getQueuePrefix(userId)),
    storage.removeByPrefix(getAccountDraftPrefix(userId)),
    ...queuedAttachmentIds.map(deleteLocalAttachment),
  ]);
}
