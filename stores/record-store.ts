import type { ProcessRecord } from '@/lib/api/generated';
import { syncClient } from '@/stores/sync/sync-client';
import { useWorkspaceStore } from '@/stores/workspace-store';

/** The server's records. Screens read them through hooks/records/, which apply the pending changes. */
export const useRecordStore = syncClient.records.store;

export const { getReceiptTime } = syncClient.records;

/**
 * Runs `request` and caches the records that `selectRecords` finds in its result, unless a sign-out, a workspace
 * switch or a cache reset happened in the meantime.
 */
export async function fetchAndCacheRecords<Result>(
  request: () => Promise<Result>,
  selectRecords: (result: Result) => ProcessRecord[],
): Promise<Result> {
  const { scope } = useWorkspaceStore.getState();
  const result = await request();
  if (scope) void syncClient.records.saveRecords(scope, { records: selectRecords(result) });
  return result;
}

export async function evictRecord(recordId: string): Promise<void> {
  const { scope } = useWorkspaceStore.getState();
  await syncClient.records.waitUntilLoaded();
  if (scope) await syncClient.records.saveRecords(scope, { removedRecordIds: [recordId] });
}
