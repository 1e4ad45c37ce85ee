import { groupBy } from 'es-toolkit';
import { shallow } from 'zustand/shallow';

import type { ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { applyChange } from '@/lib/records/apply-change';
import type { LocalRecord } from '@/lib/records/local-record';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';

/**
 * Returns what the screen shows for one record, given its queue entries in order. A conflicting or failed change is
 * not applied, except for a `create`, without which the record would vanish.
 */
export function applyPendingChanges(
  snapshot: WorkspaceSnapshot,
  serverRecord: ProcessRecord | undefined,
  entries: readonly QueueEntry[],
): LocalRecord | undefined {
  if (entries.length === 0) return serverRecord;
  let record: LocalRecord | undefined = serverRecord;
  for (const { status, change, createdAt } of entries) {
    if (status === 'pending' || change.op === 'create') record = applyChange(snapshot, record, change, createdAt);
  }
  const syncStatus = entries.find(({ status }) => status !== 'pending')?.status ?? 'pending';
  return record && { ...record, syncStatus };
}

const resultsByFirstEntry = new WeakMap<QueueEntry, { inputs: unknown[]; record: LocalRecord | undefined }>();

/** Returns the previous object for the same arguments, so that a change of the queue renders only its own record. */
function applyMemoized(snapshot: WorkspaceSnapshot, serverRecord: ProcessRecord | undefined, entries: QueueEntry[]) {
  const [firstEntry] = entries;
  if (!firstEntry) return serverRecord;
  const inputs = [snapshot, serverRecord, ...entries];
  const previousResult = resultsByFirstEntry.get(firstEntry);
  if (previousResult && shallow(previousResult.inputs, inputs)) return previousResult.record;
  const record = applyPendingChanges(snapshot, serverRecord, entries);
  resultsByFirstEntry.set(firstEntry, { inputs, record });
  return record;
}

/** Applies the workspace's entries to all of its records. A record keeps its identity until it or its entries change. */
export function applyQueue(
  snapshot: WorkspaceSnapshot,
  serverRecordsById: ReadonlyMap<string, ProcessRecord>,
  entries: readonly QueueEntry[],
): ReadonlyMap<string, LocalRecord> {
  const workspaceEntries = entries.filter((entry) => entry.workspaceId === snapshot.workspace.id);
  if (workspaceEntries.length === 0) return serverRecordsById;

  const recordsById = new Map<string, LocalRecord>(serverRecordsById);
  for (const [recordId, recordEntries] of Object.entries(groupBy(workspaceEntries, ({ change }) => change.entityId))) {
    const record = applyMemoized(snapshot, serverRecordsById.get(recordId), recordEntries);
    if (record) recordsById.set(recordId, record);
  }
  return recordsById;
}
