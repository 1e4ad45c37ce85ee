import type { QueueEntry } from '@/lib/sync/queue/queue-entry';

export const MAX_BATCH_SIZE = 200;

/** In characters of JSON. It is far below the server's 5 MB, so that a request completes on a weak connection. */
const MAX_BATCH_LENGTH = 256_000;

/** Returns the pending entries that satisfy `isReady`, up to the first entry of each record that does not. */
export function selectUnblockedEntries(
  entries: readonly QueueEntry[],
  isReady: (entry: QueueEntry) => boolean = () => true,
): QueueEntry[] {
  const blockedRecordIds = new Set<string>();
  return entries.filter((entry) => {
    if (entry.status !== 'pending' || !isReady(entry)) blockedRecordIds.add(entry.change.entityId);
    return !blockedRecordIds.has(entry.change.entityId);
  });
}

/** Returns the first entry, whatever its size, and as many further entries of its workspace as fit in one request. */
export function takeBatch(entries: readonly QueueEntry[], maxSize: number): QueueEntry[] {
  const batch: QueueEntry[] = [];
  let batchLength = 0;
  for (const entry of entries) {
    if (entry.workspaceId !== entries[0]?.workspaceId) continue;
    batchLength += JSON.stringify(entry.change).length;
    if (batch.length === maxSize || (batch.length > 0 && batchLength > MAX_BATCH_LENGTH)) break;
    batch.push(entry);
  }
  return batch;
}
