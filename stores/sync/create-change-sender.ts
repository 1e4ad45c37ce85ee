import { parseApiError } from '@/lib/api/errors';
import { syncChanges, type ChangeResult } from '@/lib/api/generated';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { MAX_BATCH_SIZE, selectUnblockedEntries, takeBatch } from '@/lib/sync/queue/batches';
import { applyChangeResult, applyRequestError } from '@/lib/sync/queue/change-results';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';
import { isPermanentFailure, isServerFailure } from '@/lib/sync/retry-policy';
import type { AccountScope } from '@/stores/sync/create-queue-store';
import type { SyncStores } from '@/stores/sync/sync-stores';

const SYNC_TIMEOUT_MS = 60_000;

/** Returns a function that sends the queues of all workspaces of an account. It rejects when a retry is needed. */
export function createChangeSender(
  { client, uploadAttachment }: SyncDependencies,
  { queue, records, workspaces, scheduler }: SyncStores,
) {
  const uploadedChangeIds = new Set<string>();

  function isUploaded(entry: QueueEntry): boolean {
    return entry.attachmentIds.length === 0 || uploadedChangeIds.has(entry.change.id);
  }

  /** Stores `error` on `entries`, and rethrows it unless it is permanent. */
  async function handleRequestError(account: AccountScope, entries: QueueEntry[], error: unknown): Promise<void> {
    if (account.signal.aborted) return;
    const apiError = parseApiError(error);
    await queue.updateEntries(account, entries, (entry) => applyRequestError(entry, apiError));
    if (!isPermanentFailure(apiError.status)) throw error;
  }

  async function uploadAttachments(account: AccountScope, entry: QueueEntry): Promise<void> {
    try {
      for (const [index, attachmentId] of entry.attachmentIds.entries()) {
        const reportProgress = (ratio: number) =>
          scheduler.setUploadProgress({ entryId: entry.id, ratio: (index + ratio) / entry.attachmentIds.length });
        reportProgress(0);
        await uploadAttachment(entry.workspaceId, attachmentId, reportProgress, account.signal);
        scheduler.setOnline(true);
      }
      uploadedChangeIds.add(entry.change.id);
    } catch (error) {
      await handleRequestError(account, [entry], error);
    }
  }

  async function sendBatch(account: AccountScope, workspaceId: string, batch: QueueEntry[]): Promise<void> {
    const { scope } = workspaces.store.getState();
    const { data: results } = await syncChanges({
      client,
      query: { workspaceId },
      body: batch.map((entry) => entry.change),
      signal: account.signal,
      timeout: SYNC_TIMEOUT_MS,
    });
    if (account.signal.aborted) return;
    scheduler.setOnline(true);

    const resultsByChangeId = new Map(results.map((result) => [result.changeId, result]));
    function getResult({ change }: QueueEntry): ChangeResult {
      const result = resultsByChangeId.get(change.id);
      if (!result) throw new Error(`The /sync response has no result for changeId=${change.id}`);
      return result;
    }

    const resultRecords = results.flatMap((result) => result.record ?? []);
    // A refusal comes with its record if the member may still read it.
    const removedRecordIds = batch
      .filter((entry) => getResult(entry).error?.code === 'forbidden' && !getResult(entry).record)
      .map((entry) => entry.change.entityId);
    // The records are cached before their changes leave the queue, so that they never disappear from the screen.
    if (scope) await records.saveRecords(scope, { records: resultRecords, removedRecordIds });
    await queue.updateEntries(account, batch, (entry) => applyChangeResult(entry, getResult(entry)));
    for (const { changeId, status } of results) {
      if (status !== 'blocked') uploadedChangeIds.delete(changeId);
    }
  }

  return async function sendChanges(account: AccountScope): Promise<void> {
    let maxBatchSize = MAX_BATCH_SIZE;
    // A 5xx can be specific to one file, so its entry waits for the next run while the other records are sent.
    const uploadErrorsByEntryId = new Map<string, unknown>();

    while (!account.signal.aborted) {
      const { entries } = queue.store.getState();
      // Changes that need no upload go first, so that a slow photo does not hold them back.
      const batch = takeBatch(selectUnblockedEntries(entries, isUploaded), maxBatchSize);
      if (!batch[0]) {
        const [nextEntry] = selectUnblockedEntries(entries, ({ id }) => !uploadErrorsByEntryId.has(id));
        if (!nextEntry) break;
        await uploadAttachments(account, nextEntry).catch((error: unknown) => {
          if (!isServerFailure(parseApiError(error).status)) throw error;
          uploadErrorsByEntryId.set(nextEntry.id, error);
        });
        continue;
      }

      try {
        await sendBatch(account, batch[0].workspaceId, batch);
      } catch (error) {
        const { status } = parseApiError(error);
        // One malformed value makes the server reject the whole body. Halving the batch isolates its change.
        const shouldSplit = batch.length > 1 && isPermanentFailure(status) && status !== 403;
        maxBatchSize = shouldSplit ? Math.ceil(batch.length / 2) : MAX_BATCH_SIZE;
        if (!shouldSplit) await handleRequestError(account, batch, error);
      }
    }

    const [uploadError] = uploadErrorsByEntryId.values();
    if (uploadError) throw uploadError;
  };
}
