import type { FieldDef, ProcessRecord, SearchMatch, WorkspaceSnapshot } from '@/lib/api/generated';
import { getSearchText } from '@/lib/fields/values';
import { normalizeText } from '@/lib/search/normalize-text';
import { getFormFields } from '@/lib/snapshots/lookups';

type SearchLine = { text: string; match: SearchMatch };

/** Normalization takes most of a search's time, and records are immutable. */
const documentsByRecord = new WeakMap<ProcessRecord, { fields: FieldDef[]; lines: SearchLine[] }>();

function buildLines(record: ProcessRecord, fields: FieldDef[]): SearchLine[] {
  const lines: SearchLine[] = [];
  for (const field of fields) {
    const text = getSearchText(field, record.values[field.key]);
    if (text) lines.push({ text: normalizeText(text), match: { source: 'field', fieldKey: field.key } });
  }
  lines.push({ text: normalizeText(record.recordNumber), match: { source: 'recordNumber', fieldKey: null } });
  lines.push({ text: record.id, match: { source: 'id', fieldKey: null } });
  return lines;
}

/** Returns the record's normalized texts, building them on the first call. */
export function indexRecord(snapshot: WorkspaceSnapshot, record: ProcessRecord): SearchLine[] {
  const fields = getFormFields(snapshot, record.formVersionId);
  const document = documentsByRecord.get(record);
  if (document?.fields === fields) return document.lines;
  const lines = buildLines(record, fields);
  documentsByRecord.set(record, { fields, lines });
  return lines;
}

/** Returns where `record` first contains `normalizedText`, as the server's search does, or undefined. */
export function findSearchMatch(
  snapshot: WorkspaceSnapshot,
  record: ProcessRecord,
  normalizedText: string,
): SearchMatch | undefined {
  return indexRecord(snapshot, record).find((line) => line.text.includes(normalizedText))?.match;
}
