import type { RecordSort } from '@/lib/api/generated';
import type { LocalRecord } from '@/lib/records/local-record';
import { markDayBoundaries } from '@/lib/ui/day-boundaries';

export type RecordListItem =
  | { type: 'heading'; key: string; timestamp: string }
  | { type: 'record'; key: string; record: LocalRecord; timestamp?: string };

/** Puts a heading before each day's records if `sort` is chronological. `timestamp` is the time that is sorted on. */
export function buildListItems(records: readonly LocalRecord[], sort: RecordSort): RecordListItem[] {
  const { by } = sort;
  if (by !== 'createdAt' && by !== 'updatedAt') {
    return records.map((record) => ({ type: 'record', key: record.id, record }));
  }

  const entries = markDayBoundaries(records, (record) => record[by]);
  return entries.flatMap(({ item: record, isFirstOfDay }): RecordListItem[] => {
    const timestamp = record[by];
    const item = { type: 'record', key: record.id, record, timestamp } as const;
    return isFirstOfDay ? [{ type: 'heading', key: `heading-${record.id}`, timestamp }, item] : [item];
  });
}
