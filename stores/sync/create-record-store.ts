import { chunk, delay, isEqual } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';

import type { ProcessRecord } from '@/lib/api/generated';
import { zProcessRecord } from '@/lib/api/generated/zod.gen';
import type { KeyValueStorage, StorageEntry } from '@/lib/platform/storage/key-value-storage';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { defineStorageFormat } from '@/lib/platform/storage/storage-format';
import type { CacheScope } from '@/lib/sync/cache-scope';
import type { Clock } from '@/lib/sync/clock';
import { getFeedPositionKey, getRecordPrefix } from '@/lib/sync/storage-keys';

/** The number of records that are parsed before the thread is yielded to rendering and input. */
const PARSE_CHUNK_SIZE = 500;

const feedPositionSchema = z.object({ cursor: z.string(), syncedAt: z.number() });
const feedPositionFormat = defineStorageFormat(1, feedPositionSchema);
const recordFormat = defineStorageFormat<ProcessRecord>(1, zProcessRecord);

type FeedPosition = z.infer<typeof feedPositionSchema>;
type RecordUpdate = { records?: ProcessRecord[]; removedRecordIds?: string[]; feedPosition?: FeedPosition };

type RecordState = {
  recordsById: ReadonlyMap<string, ProcessRecord>;
  feedPosition: FeedPosition | null;
  isLoaded: boolean;
};

const INITIAL_STATE: RecordState = { recordsById: new Map(), feedPosition: null, isLoaded: false };

async function parseRecords(entries: StorageEntry[]): Promise<Map<string, ProcessRecord>> {
  const recordsById = new Map<string, ProcessRecord>();
  for (const [chunkIndex, chunkEntries] of chunk(entries, PARSE_CHUNK_SIZE).entries()) {
    if (chunkIndex > 0) await delay(0);
    for (const [, text] of chunkEntries) {
      const record = recordFormat.parse(text);
      if (record) recordsById.set(record.id, record);
    }
  }
  return recordsById;
}

export type RecordStore = ReturnType<typeof createRecordStore>;

/** Holds the open workspace's records as the server last returned them, without pending changes. */
export function createRecordStore(storage: KeyValueStorage, clock: Clock) {
  const store = create(() => INITIAL_STATE);
  const receiptTimes = new WeakMap<ProcessRecord, number>();
  // Once storage lacks a record, a stored cursor would skip that record after a restart.
  let hasWriteFailed = false;
  let loading = Promise.resolve();

  async function readRecords(scope: CacheScope): Promise<void> {
    const positionTexts = await storage.readValues([getFeedPositionKey(scope)]).catch(logCacheError);
    const entries = await storage.readByPrefix(getRecordPrefix(scope)).catch(logCacheError);
    const storedRecordsById = await parseRecords(entries ?? []);
    if (scope.signal.aborted) return;
    const isComplete = storedRecordsById.size === entries?.length;
    store.setState(({ recordsById }) => ({
      recordsById: new Map([...storedRecordsById, ...recordsById]),
      feedPosition: isComplete ? (feedPositionFormat.parse(positionTexts?.[0]) ?? null) : null,
      isLoaded: true,
    }));
  }

  function startLoading(scope: CacheScope, prerequisite: Promise<void>): void {
    loading = prerequisite.then(() => readRecords(scope));
  }

  function handleWriteError(error: unknown): void {
    hasWriteFailed = true;
    logCacheError(error);
  }

  function isNewerThanCached(record: ProcessRecord): boolean {
    const cachedRecord = store.getState().recordsById.get(record.id);
    return !cachedRecord || (record.revision >= cachedRecord.revision && !isEqual(record, cachedRecord));
  }

  /** Updates the state synchronously, then storage. */
  async function saveRecords(scope: CacheScope, update: RecordUpdate): Promise<void> {
    if (scope.signal.aborted) return;
    const { removedRecordIds = [], feedPosition } = update;
    const records = (update.records ?? []).filter(
      (record) => record.workspaceId === scope.workspaceId && isNewerThanCached(record),
    );

    if (records.length > 0 || removedRecordIds.length > 0) {
      const recordsById = new Map(store.getState().recordsById);
      removedRecordIds.forEach((recordId) => recordsById.delete(recordId));
      for (const record of records) {
        recordsById.set(record.id, record);
        receiptTimes.set(record, clock.getTime());
      }
      store.setState({ recordsById });
    }
    if (feedPosition) store.setState({ feedPosition });

    const prefix = getRecordPrefix(scope);
    try {
      await Promise.all([
        storage.removeKeys(removedRecordIds.map((recordId) => prefix + recordId)),
        storage.writeEntries(records.map((record) => [prefix + record.id, recordFormat.serialize(record)])),
      ]);
      if (!feedPosition || hasWriteFailed || scope.signal.aborted) return;
      await storage.writeEntries([[getFeedPositionKey(scope), feedPositionFormat.serialize(feedPosition)]]);
    } catch (error) {
      handleWriteError(error);
    }
  }

  async function removeStoredRecords(scope: CacheScope): Promise<void> {
    // The cursor is removed last: after a crash in between, the server asks for the reset again.
    await storage.removeByPrefix(getRecordPrefix(scope));
    await storage.removeKeys([getFeedPositionKey(scope)]);
  }

  function clearRecords(scope: CacheScope): Promise<void> {
    store.setState({ ...INITIAL_STATE, isLoaded: true });
    loading = removeStoredRecords(scope).catch(handleWriteError);
    return loading;
  }

  /** Returns when `record` arrived from the server, or 0 if it was loaded from storage. */
  function getReceiptTime(record: ProcessRecord): number {
    return receiptTimes.get(record) ?? 0;
  }

  function resetState(): void {
    hasWriteFailed = false;
    store.setState(INITIAL_STATE);
  }

  return { store, startLoading, waitUntilLoaded: () => loading, saveRecords, clearRecords, getReceiptTime, resetState };
}
