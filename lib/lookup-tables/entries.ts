import type { Process, ProcessRecord, RecordFilter, RecordSort, WorkspaceSnapshot } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { getSearchText } from '@/lib/fields/values';
import { DEFAULT_RECORD_SORT } from '@/lib/records/sort-records';
import { normalizeText } from '@/lib/search/normalize-text';
import { findFormVersion, findProcess, getFormFields } from '@/lib/snapshots/lookups';

const SUMMARY_VALUE_COUNT = 2;

export function listLookupTables(snapshot: WorkspaceSnapshot): Process[] {
  return snapshot.processes.filter((process) => process.isLookupTable);
}

/** Returns the lookup table that `filter` is limited to. */
export function findFilteredTable(snapshot: WorkspaceSnapshot, { processIds }: RecordFilter): Process | undefined {
  const process = processIds?.length === 1 ? findProcess(snapshot, processIds[0]) : undefined;
  return process?.isLookupTable ? process : undefined;
}

function findTitleKey(snapshot: WorkspaceSnapshot, formVersionId: string | null | undefined): string | undefined {
  const formVersion = findFormVersion(snapshot, formVersionId);
  return formVersion?.titleFieldKey ?? formVersion?.fields.find(({ type }) => FIELD_HANDLERS[type].isDefaultTitle)?.key;
}

/** A lookup table is sorted by title. */
export function getDefaultSort(snapshot: WorkspaceSnapshot, filter: RecordFilter): RecordSort {
  const fieldKey = findTitleKey(snapshot, findFilteredTable(snapshot, filter)?.currentFormVersionId);
  return fieldKey ? { by: 'field', fieldKey, direction: 'asc' } : DEFAULT_RECORD_SORT;
}

/** Returns the first text and choice values besides the title, such as an asset's location and type. */
export function listSummaryTexts(snapshot: WorkspaceSnapshot, { formVersionId, values }: ProcessRecord): string[] {
  const titleKey = findTitleKey(snapshot, formVersionId);
  return getFormFields(snapshot, formVersionId)
    .filter(({ type, options, multiline }) => options || (FIELD_HANDLERS[type].isDefaultTitle && !multiline))
    .filter(({ key }) => key !== titleKey && !isBlank(values[key]))
    .slice(0, SUMMARY_VALUE_COUNT)
    .map(({ key }) => [values[key]].flat().join(', '));
}

/** Whether `code` is the whole id, number, QR value or text value of `record`. */
export function matchesCode(snapshot: WorkspaceSnapshot, record: ProcessRecord, code: string): boolean {
  const fields = getFormFields(snapshot, record.formVersionId);
  const texts = fields.map((field) => getSearchText(field, record.values[field.key]));
  return [record.id, record.recordNumber, ...texts].some((text) => text && normalizeText(text) === normalizeText(code));
}

/** Returns those of `records` that are in a lookup table and match `code`. */
export function findEntriesByCode<Entry extends ProcessRecord>(
  snapshot: WorkspaceSnapshot,
  records: Iterable<Entry>,
  code: string,
): Entry[] {
  const tableIds = listLookupTables(snapshot).map(({ id }) => id);
  return [...records].filter(
    (record) => tableIds.includes(record.processId) && !record.deleted && matchesCode(snapshot, record, code),
  );
}
