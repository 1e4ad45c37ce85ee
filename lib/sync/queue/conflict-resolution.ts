import { omit } from 'es-toolkit';

import type { PendingChange, ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { getFormFields } from '@/lib/snapshots/lookups';
import { setEntryChange } from '@/lib/sync/queue/entry-content';
import { getChangeBaseValues, getChangeValues, markPending, type QueueEntry } from '@/lib/sync/queue/queue-entry';

export type Resolution = 'local' | 'remote';

/** Returns the field conflicts of `entry` with their definitions, in form order. */
export function listConflictingFields(snapshot: WorkspaceSnapshot, entry: QueueEntry) {
  return getFormFields(snapshot, entry.formVersionId).flatMap((field) => {
    const conflict = entry.conflict?.fields.find(({ key }) => key === field.key);
    return conflict ? { field, conflict } : [];
  });
}

/**
 * Decides the conflict on the field `key`. The entry becomes pending with its last decision. Returns null if
 * nothing remains to be sent.
 */
export function resolveFieldConflict(
  entry: QueueEntry,
  key: string,
  resolution: Resolution,
  newChangeId: string,
): QueueEntry | null {
  const { change, conflict } = entry;
  const fieldConflict = conflict?.fields.find((field) => field.key === key);
  if (!conflict || !fieldConflict || (change.op !== 'update' && change.op !== 'action')) return entry;

  const values = getChangeValues(change);
  const baseValues = getChangeBaseValues(change);
  // For a table, either decision keeps the edits that do not conflict.
  const { mergedValues } = fieldConflict;
  const resolvedValues = mergedValues ? { ...values, [key]: mergedValues[resolution] } : values;
  const edit =
    resolution === 'local' || mergedValues
      ? { values: resolvedValues, baseValues: { ...baseValues, [key]: fieldConflict.remoteValue } }
      : { values: omit(values, [key]), baseValues: omit(baseValues, [key]) };
  if (change.op === 'update' && Object.keys(edit.values).length === 0) return null;

  const resolvedChange = { ...change, id: newChangeId };
  resolvedChange.payload = { ...change.payload, ...edit };
  const resolvedEntry = setEntryChange(entry, resolvedChange);
  const fields = conflict.fields.filter((field) => field !== fieldConflict);
  return fields.length > 0 ? { ...resolvedEntry, conflict: { ...conflict, fields } } : markPending(resolvedEntry);
}

export function canRepeatAction(change: PendingChange, record: ProcessRecord): boolean {
  if (change.op !== 'action' || record.isReturned !== (change.payload.action === 'resubmit')) return false;
  return record.status === 'open' && record.currentStepId === change.payload.fromStepId;
}

/**
 * Repeats a conflicting action on `record`, which is the server's record as the member now sees it. If the record
 * is at another step or unknown, the action becomes a comment with `commentText`.
 */
export function keepLocalAction(
  entry: QueueEntry,
  record: ProcessRecord | undefined,
  commentText: string,
  newChangeId: string,
): QueueEntry {
  const { change } = entry;
  if (change.op !== 'action') return entry;
  const replacement: PendingChange =
    record && canRepeatAction(change, record)
      ? {
          ...change,
          id: newChangeId,
          // The conflict shows the values of `conflictRevision`, so a later edit must conflict again.
          baseRevision: entry.conflictRevision ?? change.baseRevision,
          payload: { ...change.payload, stepEntryNumber: record.stepEntryNumber },
        }
      : { ...change, id: newChangeId, op: 'comment', payload: { text: commentText } };
  return markPending(setEntryChange(entry, replacement));
}
