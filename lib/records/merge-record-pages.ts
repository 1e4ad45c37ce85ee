import type { RecordSort } from '@/lib/api/generated';
import type { LocalRecord } from '@/lib/records/local-record';
import { sortRecords } from '@/lib/records/sort-records';

export type RecordListPage = {
  items: { id: string; revision: number }[];
  nextCursor: string | null;
  requestedAt: number;
};

type MergeOptions = {
  pages: RecordListPage[];
  recordsById: ReadonlyMap<string, LocalRecord>;
  isMatch: (record: LocalRecord) => boolean;
  getReceiptTime: (record: LocalRecord) => number;
  sort: RecordSort;
};

/**
 * Returns the records of the server's `pages`. The device decides by `isMatch` only for the records about which it
 * knows more than the pages do: those with queued changes and those received after the pages were requested.
 */
export function mergeRecordPages({ pages, recordsById, isMatch, getReceiptTime, sort }: MergeOptions): LocalRecord[] {
  const listedRevisions = new Map(pages.flatMap((page) => page.items).map(({ id, revision }) => [id, revision]));
  const requestedAt = pages[0]?.requestedAt ?? 0;
  const isAsListed = (record: LocalRecord) => !record.syncStatus && record.revision === listedRevisions.get(record.id);

  const listedRecords = [...listedRevisions.keys()]
    .flatMap((id) => recordsById.get(id) ?? [])
    .filter((record) => isAsListed(record) || isMatch(record));
  const unlistedRecords = [...recordsById.values()].filter(
    (record) =>
      !listedRevisions.has(record.id) &&
      (record.syncStatus || getReceiptTime(record) >= requestedAt) &&
      isMatch(record),
  );
  if (unlistedRecords.length === 0 && listedRecords.every(isAsListed)) return listedRecords;

  const records = sortRecords([...listedRecords, ...unlistedRecords], sort);
  if (!pages.at(-1)?.nextCursor) return records;
  // Records that sort after the loaded pages appear with their own page.
  return records.slice(0, records.map(({ id }) => listedRevisions.has(id)).lastIndexOf(true) + 1);
}
