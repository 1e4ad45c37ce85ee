import type { FieldDef, ProcessRecord, SearchMatch, WorkspaceSnapshot } from '@/lib/api/generated';
import { getSearchText } from '@/lib/fields/values';
import { normalizeText } from '@/lib/search/normalize-text';
import { getFormFields } from '@/lib/snapshots/lookups';

/** `text` has one line for each of `matches`. A normalized text has no line break, so no match spans two lines. */
type SearchDocument = { fields: FieldDef[]; text: string; matches: SearchMatch[] };

/** Normalization takes most of a search's time, and records are immutable. */
const documentsByRecord = new WeakMap<ProcessRecord, SearchDocument>();

function buildDocument(record: ProcessRecord, fields: FieldDef[]): SearchDocument {
  const lines: { text: string; match: SearchMatch }[] = [];
  for (const field of fields) {
    const text = getSearchText(field, record.values[field.key]);
    if (text) lines.push({ text: normalizeText(text), match: { source: 'field', fieldKey: field.key } });
  }
  lines.push({ text: normalizeText(record.recordNumber), match: { source: 'recordNumber', fieldKey: null } });
  lines.push({ text: record.id, match: { source: 'id', fieldKey: null } });
  return { fields, text: lines.map(({ text }) => text).join('\n'), matches: lines.map(({ match }) => match) };
}

/** Returns the record's normalized texts, building them on the first call. */
export function indexRecord(snapshot: WorkspaceSnapshot, record: ProcessRecord): SearchDocument {
  const fields = getFormFields(snapshot, record.formVersionId);
  const cachedDocument = documentsByRecord.get(record);
  if (cachedDocument?.fields === fields) return cachedDocument;
  const document = buildDocument(record, fields);
  documentsByRecord.set(record, document);
  return document;
}

/** Returns where `record` first contains `normalizedText`, as the server's search does, or undefined. */
export function findSearchMatch(
  snapshot: WorkspaceSnapshot,
  record: ProcessRecord,
  normalizedText: string,
): SearchMatch | undefined {
  const { text, matches } = indexRecord(snapshot, record);
  if (!text.includes(normalizedText)) return undefined;
  return matches[text.split('\n').findIndex((line) => line.includes(normalizedText))];
}
