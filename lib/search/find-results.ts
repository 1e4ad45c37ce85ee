import { partition } from 'es-toolkit';

import { canReadRecord } from '@/lib/access/record-access';
import type { MemberProfile, Process, SearchMatch, WorkspaceSnapshot } from '@/lib/api/generated';
import type { LocalRecord } from '@/lib/records/local-record';
import { findSearchMatch } from '@/lib/search/match-record';
import { normalizeText } from '@/lib/search/normalize-text';

export type RecordResult = { record: LocalRecord; match: SearchMatch };
export type GroupedResults = { records: RecordResult[]; processes: Process[]; members: MemberProfile[] };

/** The server's order: the exact record number first, and matches by id alone last. */
function rankResults(results: RecordResult[], query: string): RecordResult[] {
  const recordNumber = query.trim().toUpperCase();
  const [exactResults, otherResults] = partition(results, ({ record }) => record.recordNumber === recordNumber);
  const [idResults, textResults] = partition(otherResults, ({ match }) => match.source === 'id');
  return [...exactResults, ...textResults, ...idResults];
}

/** Searches `snapshot` and the readable `records` as the server's search does. Equal ranks keep their order. */
export function findResults(snapshot: WorkspaceSnapshot, records: LocalRecord[], query: string): GroupedResults {
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) return { records: [], processes: [], members: [] };
  const containsQuery = (name: string) => normalizeText(name).includes(normalizedQuery);

  const readableRecords = records.filter((record) => !record.deleted && canReadRecord(snapshot, record));
  const recordResults = readableRecords.flatMap((record) => {
    const match = findSearchMatch(snapshot, record, normalizedQuery);
    return match ? { record, match } : [];
  });

  return {
    records: rankResults(recordResults, query),
    processes: snapshot.processes.filter(({ name }) => containsQuery(name)),
    members: snapshot.members.filter(({ status, displayName }) => status === 'active' && containsQuery(displayName)),
  };
}
