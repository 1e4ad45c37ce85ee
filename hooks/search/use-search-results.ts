import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useLocalRecords } from '@/hooks/records/use-local-records';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { parseApiError } from '@/lib/api/errors';
import { searchWorkspace } from '@/lib/api/generated';
import { DEFAULT_RECORD_SORT, sortRecords } from '@/lib/records/sort-records';
import { findResults } from '@/lib/search/find-results';
import { fetchAndCacheRecords, useRecordStore } from '@/stores/record-store';

const MAX_RECORD_COUNT = 30;

/** Adds the server's best matches to the cache, and returns whether it has more. */
async function cacheServerMatches(workspaceId: string, query: string, signal: AbortSignal): Promise<boolean> {
  const { data } = await fetchAndCacheRecords(
    () => searchWorkspace({ query: { workspaceId, query, limit: MAX_RECORD_COUNT }, signal }),
    (response) => response.data.records,
  );
  return data.hasMoreRecords;
}

/** Results always come from the cache, so they appear at once, include unsent changes and match the same offline. */
export function useSearchResults(query: string) {
  const snapshot = useSnapshot();
  const workspaceId = snapshot.workspace.id;
  const isOnline = useIsOnline();
  const isCacheLoaded = useRecordStore((state) => state.isLoaded);
  const recordsById = useLocalRecords();

  const request = useQuery({
    queryKey: ['records', workspaceId, 'search', query],
    queryFn: ({ signal }) => cacheServerMatches(workspaceId, query, signal),
    enabled: isOnline,
  });
  const records = useMemo(() => sortRecords([...recordsById.values()], DEFAULT_RECORD_SORT), [recordsById]);
  const results = useMemo(
    () => findResults(snapshot, records, query, MAX_RECORD_COUNT + 1),
    [snapshot, records, query],
  );
  const isOffline = !isOnline || parseApiError(request.error).isNetworkError;

  return {
    ...results,
    records: results.records.slice(0, MAX_RECORD_COUNT),
    hasMoreRecords: results.records.length > MAX_RECORD_COUNT || request.data === true,
    isLoading: !isCacheLoaded || request.isLoading,
    isOffline,
    error: isOffline ? null : request.error,
    refetch: request.refetch,
  };
}
