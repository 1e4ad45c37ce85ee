import { useInfiniteQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';

import { useLocalRecords } from '@/hooks/records/use-local-records';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { parseApiError } from '@/lib/api/errors';
import { queryRecords, type RecordFilter, type RecordQuery, type RecordSort } from '@/lib/api/generated';
import { collectCoveredIds } from '@/lib/lookup-tables/references';
import { createRecordPredicate } from '@/lib/records/filter-records';
import { mergeRecordPages, type RecordListPage } from '@/lib/records/merge-record-pages';
import { DEFAULT_RECORD_SORT, sortRecords } from '@/lib/records/sort-records';
import { fetchAndCacheRecords, getReceiptTime, useRecordStore } from '@/stores/record-store';
import { syncNow } from '@/stores/sync/sync-client';

const CACHE_PAGE_SIZE = 100;

async function fetchPage(body: RecordQuery, signal: AbortSignal): Promise<RecordListPage> {
  const requestedAt = Date.now();
  const { data } = await fetchAndCacheRecords(
    () => queryRecords({ body, signal }),
    (response) => response.data.records,
  );
  return {
    items: data.records.map(({ id, revision }) => ({ id, revision })),
    nextCursor: data.nextCursor,
    requestedAt,
  };
}

function takeMatches<Item>(items: readonly Item[], isMatch: (item: Item) => boolean, limit: number): Item[] {
  const matches: Item[] = [];
  for (const item of items) {
    if (isMatch(item)) matches.push(item);
    if (matches.length === limit) break;
  }
  return matches;
}

/**
 * Returns the records that match `filter`, with pending changes applied: the server's pages once they have arrived,
 * and the cache until then and while offline. `filter` and `sort` should keep their identity between renders.
 */
export function useRecordList(filter: RecordFilter, sort: RecordSort = DEFAULT_RECORD_SORT) {
  const snapshot = useSnapshot();
  const workspaceId = snapshot.workspace.id;
  const isOnline = useIsOnline();
  const isCacheLoaded = useRecordStore((state) => state.isLoaded);

  // The cache lacks other members' references, so the last fetched pages are also used offline.
  const needsPages = Boolean(filter.unreferencedBy);

  const query = useInfiniteQuery({
    queryKey: ['records', workspaceId, 'list', filter, sort],
    queryFn: ({ pageParam, signal }) => fetchPage({ workspaceId, filter, sort, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline,
    ...(needsPages && !filter.searchText && { gcTime: Infinity, meta: { persist: true } }),
  });
  const isUnreachable = !isOnline || parseApiError(query.error).isNetworkError;
  const isAwaitingData = !isCacheLoaded || query.isLoading;

  // Deferred, so that a list behind the current screen does not delay that screen's response to a write.
  const recordsById = useDeferredValue(useLocalRecords());
  const pages = useDeferredValue(isUnreachable && !needsPages ? undefined : query.data?.pages);
  const wasAwaitingData = useDeferredValue(isAwaitingData);

  // Sorted before it is filtered, so that a keystroke in the search box does not sort again.
  const sortedCache = useMemo(
    () => (pages ? [] : sortRecords([...recordsById.values()], sort)),
    [pages, recordsById, sort],
  );

  // The cache is paged too, so that a list never filters or lays out thousands of matches at once.
  const [cacheLimit, setCacheLimit] = useState(CACHE_PAGE_SIZE);

  const matchingRecords = useMemo(() => {
    const isMatch = createRecordPredicate(snapshot, filter);
    if (filter.unreferencedBy) {
      const coveredIds = collectCoveredIds(snapshot, recordsById.values(), filter.unreferencedBy);
      const missingItems = pages?.flatMap((page) => page.items).filter(({ id }) => !coveredIds.has(id)) ?? [];
      return missingItems.flatMap(({ id }) => recordsById.get(id) ?? []).filter(isMatch);
    }
    if (pages) return mergeRecordPages({ pages, recordsById, isMatch, getReceiptTime, sort });
    return takeMatches(sortedCache, isMatch, cacheLimit + 1);
  }, [snapshot, filter, sort, pages, recordsById, sortedCache, cacheLimit]);

  const records = useMemo(
    () => (pages ? matchingRecords : matchingRecords.slice(0, cacheLimit)),
    [pages, matchingRecords, cacheLimit],
  );
  const hasNextPage = pages ? query.hasNextPage : records.length < matchingRecords.length;

  function fetchNextPage(): void {
    if (!hasNextPage) return;
    if (pages) void query.fetchNextPage({ cancelRefetch: false });
    else setCacheLimit(cacheLimit + CACHE_PAGE_SIZE);
  }

  return {
    records,
    isLoading: records.length === 0 && !pages && (isAwaitingData || wasAwaitingData),
    /** Whether `records` can be incomplete because the server cannot be reached. */
    isOffline: isUnreachable,
    /** Whether the device cannot tell which records match until it is online. */
    needsConnection: needsPages && !pages && isUnreachable,
    error: isUnreachable ? null : query.error,
    hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage,
    /** Also starts a sync, for pull to refresh. */
    refetch() {
      void syncNow();
      return query.refetch();
    },
  };
}
