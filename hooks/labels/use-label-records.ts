import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useLocalRecords } from '@/hooks/records/use-local-records';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { parseApiError } from '@/lib/api/errors';
import {
  queryRecords,
  type ProcessRecord,
  type RecordFilter,
  type RecordQuery,
  type RecordSort,
} from '@/lib/api/generated';
import { createRecordPredicate } from '@/lib/records/filter-records';
import { sortRecords } from '@/lib/records/sort-records';

export const MAX_LABEL_COUNT = 2000;
const PAGE_SIZE = 200;

/** Stops at the first page that exceeds MAX_LABEL_COUNT. */
async function fetchRecords(query: RecordQuery, signal: AbortSignal): Promise<ProcessRecord[]> {
  const records: ProcessRecord[] = [];
  const body: RecordQuery = { ...query, limit: PAGE_SIZE };
  do {
    const { data: page } = await queryRecords({ body, signal });
    records.push(...page.records);
    body.cursor = page.nextCursor;
  } while (body.cursor && records.length <= MAX_LABEL_COUNT);
  return records;
}

/** Returns every record that matches `filter`, from the server or, offline, from the cache. */
export function useLabelRecords(filter: RecordFilter, sort: RecordSort) {
  const snapshot = useSnapshot();
  const workspaceId = snapshot.workspace.id;
  const isOnline = useIsOnline();
  const recordsById = useLocalRecords();
  const query = useQuery({
    // Not under 'records', since every sync would fetch all pages again.
    queryKey: ['labels', workspaceId, filter, sort],
    queryFn: ({ signal }) => fetchRecords({ workspaceId, filter, sort }, signal),
    enabled: isOnline,
    gcTime: 0,
  });
  const isOffline = !query.data && (!isOnline || parseApiError(query.error).isNetworkError);

  const records = useMemo(() => {
    // The cache lacks other members' references.
    if (!isOffline || filter.unreferencedBy) return query.data;
    return sortRecords([...recordsById.values()].filter(createRecordPredicate(snapshot, filter)), sort);
  }, [isOffline, query.data, recordsById, snapshot, filter, sort]);

  return { records, isOffline, error: query.error, refetch: query.refetch };
}
