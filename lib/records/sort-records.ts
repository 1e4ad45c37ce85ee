import type { ProcessRecord, RecordSort } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { normalizeText } from '@/lib/search/normalize-text';

export const DEFAULT_RECORD_SORT: RecordSort = { by: 'updatedAt', direction: 'desc' };

function getSortValue(record: ProcessRecord, { by, fieldKey = '' }: RecordSort): number | string | null {
  if (by !== 'field') return record[by] === null ? null : Date.parse(record[by]);
  const value = record.values[fieldKey];
  if (isBlank(value)) return null;
  return typeof value === 'number' ? value : normalizeText(String(value));
}

function compareValues(left: number | string, right: number | string): number {
  return Number(left > right) - Number(left < right);
}

/** Sorts as the server does: blanks come last in both directions, and the id breaks ties. */
export function sortRecords<Item extends ProcessRecord>(records: readonly Item[], sort: RecordSort): Item[] {
  const sign = sort.direction === 'asc' ? 1 : -1;
  return records
    .map((record) => ({ record, value: getSortValue(record, sort) }))
    .sort((left, right) => {
      if (left.value === right.value) return sign * compareValues(left.record.id, right.record.id);
      if (left.value === null) return 1;
      return right.value === null ? -1 : sign * compareValues(left.value, right.value);
    })
    .map(({ record }) => record);
}
