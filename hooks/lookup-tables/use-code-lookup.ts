import { useMutation } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';

import { useLocalRecords } from '@/hooks/records/use-local-records';
import { MAX_SEARCH_TEXT_LENGTH } from '@/hooks/search/use-search-text';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { queryRecords, type Process, type ProcessRecord } from '@/lib/api/generated';
import { matchesCode } from '@/lib/lookup-tables/entries';
import { parseQrLink } from '@/lib/qr/links';
import { createRecordPredicate } from '@/lib/records/filter-records';
import { fetchAndCacheRecords } from '@/stores/record-store';

/** Resolves a scanned or typed code to the ids of the readable records of `table` that have it. */
export function useCodeLookup(table: Process) {
  const snapshot = useSnapshot();
  const isOnline = useIsOnline();
  const recordsById = useLocalRecords();
  const processIds = [table.id];

  function selectIds(records: ProcessRecord[], code: string): string[] {
    const tableRecords = records.filter(createRecordPredicate(snapshot, { processIds }));
    return tableRecords.filter((record) => matchesCode(snapshot, record, code)).map((record) => record.id);
  }

  async function findRecordIds(text: string): Promise<string[]> {
    const link = parseQrLink(text);
    const code = link?.targetId ?? text.slice(0, MAX_SEARCH_TEXT_LENGTH);
    const cachedIds = selectIds([...recordsById.values()], code);
    const isCacheConclusive = cachedIds.length > 0 && (link !== undefined || table.isAvailableOffline);
    if (isCacheConclusive || !isOnline) return cachedIds;

    const { data: page } = await fetchAndCacheRecords(
      () => queryRecords({ body: { workspaceId: table.workspaceId, filter: { processIds, searchText: code } } }),
      (response) => response.data.records,
    );
    return uniq([...cachedIds, ...selectIds(page.records, code)]);
  }

  return useMutation({ mutationFn: findRecordIds });
}
