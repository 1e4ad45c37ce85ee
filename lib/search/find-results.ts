import { canReadRecord } from '@/lib/access/record-access';
import type { MemberProfile, Process, SearchMatch, WorkspaceSnapshot } from '@/lib/api/generated';
import type { LocalRecord } from '@/lib/records/local-record';
import { findSearchMatch } from '@/lib/search/match-record';
import { normalizeText } from '@/lib/search/normalize-text';

export type RecordResult = { record: LocalRecord; match: SearchMatch };
export type GroupedResults = { records: RecordResult[]; processes: Process[]; members: MemberProfile[] };

/** The server's order: the exact record number first, and matches by id alone last. */
function findRecords(
  snapshot: WorkspaceSnapshot,
  records: LocalRecord[],
  query: string,
  limit: number,
): RecordResult[] {
  const normalizedQuery = normalizeText(query);
  const recordNumber = query.trim().toUpperCase();
  const exactResults: RecordResult[] = [];
  const textResults: RecordResult[] = [];
  const idResults: RecordResult[] = [];

  for (const record of records) {
    const isExact = record.recordNumber === recordNumber;
    if (!isExact && textResults.length >= limit) continue;
    const match = findSearchMatch(snapshot, record, normalizedQuery);
    if (!match || record.deleted || !canReadRecord(snapshot, record)) continue;
    if (isExact) exactResults.push({ record, match });
    else if (match.source === 'id') idResults.push({ record, match });
    else textResults.push({ record, match });
  }
  return [...exactResults, ...textResults, ...idResults].slice(0, limit);
}

/** Searches `snapshot` and the readable `records` as the server's search does. Equal ranks keep their order. */
export function findResults(
  snapshot: WorkspaceSnapshot,
  records: LocalRecord[],
  query: string,
  recordLimit = Infinity,
): GroupedResults {
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) return { records: [], processes: [], members: [] };
  const containsQuery = (name: string) => normalizeText(name).includes(normalizedQuery);

  return {
    records: findRecords(snapshot, records, query, recordLimit),
    processes: snapshot.processes.filter(({ name }) => containsQuery(name)),
    members: snapshot.members.filter(({ status, displayName }) => status === 'active' && containsQuery(displayName)),
  };
}
