import { isSameDay } from 'date-fns/isSameDay';

import type { RecordSort } from '@/lib/api/generated';
import type { LocalRecord } from '@/lib/records/local-record';

export type RecordListItem =
  | { type: 'heading'; key: string; timestamp: string }
  | { type: 'record'; key: string; record: LocalRecord; timestamp?: string };

/** Puts a heading before each day's records if `sort` is chronological. `timestamp` is the time that is sorted on. */
export function buildListItems(records: readonly LocalRecord[], sort: RecordSort): RecordListItem[] {
  const { by } = sort;
  if (by !== 'createdAt' && by !== 'updatedAt') {
    return records.map((record) => ({ type: 'record', key: record.id, record }));
  }

  return records.flatMap((record, index): RecordListItem[] => {
    const timestamp = record[by];
    const item = { type: 'record', key: record.id, record, timestamp } as const;
    const previousRecord = records[index - 1];
    if (previousRecord && isSameDay(previousRecord[by], timestamp)) return [item];
    return [{ type: 'heading', key: `heading-${record.id}`, timestamp }, item];
  });
}
