import { pick } from 'es-toolkit';

import { getChangeBaseValues, markPending, type QueueEntry } from '@/lib/sync/queue/queue-entry';

/** Whether `entry` holds a value from the server outside of `visibleKeys`. The member's own input does not count. */
export function hasHiddenServerValues(entry: QueueEntry, visibleKeys: string[]): boolean {
  const conflictKeys = entry.conflict?.fields.map((field) => field.key) ?? [];
  return [...conflictKeys, ...Object.keys(getChangeBaseValues(entry.change))].some((key) => !visibleKeys.includes(key));
}

/**
 * Removes the server's values outside of `visibleKeys` from a conflicting, failed or blocked `entry`. A conflict
 * becomes pending, so that the server reports it again under the current permissions.
 */
export function redactEntry(entry: QueueEntry, visibleKeys: string[], newChangeId: string): QueueEntry {
  const change = { ...entry.change, id: newChangeId };
  if (change.op === 'update' || change.op === 'action') {
    change.payload = { ...change.payload, baseValues: pick(getChangeBaseValues(change), visibleKeys) };
  }
  return entry.status === 'conflict' ? markPending({ ...entry, change }) : { ...entry, change };
}
