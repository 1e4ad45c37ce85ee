import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canReadRecord } from '@/lib/access/record-access';
import { parseApiError } from '@/lib/api/errors';
import { getRecord } from '@/lib/api/generated';
import { applyPendingChanges } from '@/lib/records/apply-pending-changes';
import { usePendingChangeStore } from '@/stores/pending-change-store';
import { evictRecord, fetchAndCacheRecords, useRecordStore } from '@/stores/record-store';

/** Caches or evicts the record, and returns whether the member may read it in this workspace. */
async function revalidateRecord(workspaceId: string, recordId: string, signal: AbortSignal): Promise<boolean> {
  try {
    const { data } = await fetchAndCacheRecords(
      () => getRecord({ path: { recordId }, signal }),
      (response) => [response.data],
    );
    return data.workspaceId === workspaceId;
  } catch (error) {
    const { code } = parseApiError(error);
    // An id that is not a UUID matches no route.
    if (code !== 'forbidden' && code !== 'not_found') throw error;
    await evictRecord(recordId);
    return false;
  }
}

export function createRecordQuery(workspaceId: string, recordId: string) {
  return queryOptions({
    queryKey: ['records', workspaceId, 'detail', recordId],
    queryFn: ({ signal }) => revalidateRecord(workspaceId, recordId, signal),
  });
}

/**
 * Returns the cached record at once, with pending changes applied, and revalidates it. If `record` is undefined and
 * neither `isLoading`, `isForbidden` nor `error` is set, the device is offline and has no copy.
 */
export function useRecord(recordId: string) {
  const snapshot = useSnapshot();
  const workspaceId = snapshot.workspace.id;
  const isOnline = useIsOnline();
  const isCacheLoaded = useRecordStore((state) => state.isLoaded);
  const serverRecord = useRecordStore((state) => state.recordsById.get(recordId));
  const entries = usePendingChangeStore(
    useShallow((state) => state.entries.filter(({ change }) => change.entityId === recordId)),
  );
  const record = useMemo(() => applyPendingChanges(snapshot, serverRecord, entries), [snapshot, serverRecord, entries]);

  const query = useQuery({
    ...createRecordQuery(workspaceId, recordId),
    enabled: isOnline && entries[0]?.change.op !== 'create',
  });
  const isForbidden = serverRecord ? !canReadRecord(snapshot, serverRecord) : !record && query.data === false;

  return {
    record: isForbidden ? undefined : record,
    isLoading: !record && !isForbidden && (!isCacheLoaded || query.isFetching),
    isForbidden,
    error: parseApiError(query.error).isNetworkError ? null : query.error,
    refetch: query.refetch,
  };
}
