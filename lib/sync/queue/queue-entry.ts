import { isEqual, omit } from 'es-toolkit';
import { z } from 'zod';

import type { ChangeConflict, ErrorBody, FieldDef, MemberProfile, PendingChange } from '@/lib/api/generated';
import { zChangeConflict, zErrorBody, zFieldDef, zMemberProfile, zPendingChange } from '@/lib/api/generated/zod.gen';
import type { FieldValues } from '@/lib/fields/values';
import { defineStorageFormat } from '@/lib/platform/storage/storage-format';

type ChangeError = { code: ErrorBody['code'] | null; details: ErrorBody['details'] };

/** A position in the queue, which holds one change. */
export type QueueEntry = {
  /** Constant, whereas `change.id` is replaced whenever the content of `change` is. */
  id: string;
  index: number;
  workspaceId: string;
  processId: string;
  formVersionId: string;
  createdAt: string;
  change: PendingChange;
  /** The local files that are uploaded before `change` is sent. */
  attachmentIds: string[];
  status: 'pending' | 'conflict' | 'failed';
  attempts: number;
  lastError: ChangeError | null;
  /** Null for a conflict that was reported without details. */
  conflict: ChangeConflict | null;
  /** The revision on which a repeated action is based. Null if `conflict` is not about the record's values. */
  conflictRevision: number | null;
  /** Copies that keep the entry readable after the member loses access to the workspace or to a field. */
  labels: { processName: string; recordNumber: string; fields: FieldDef[]; members: MemberProfile[] };
};

export const queueEntryFormat = defineStorageFormat<QueueEntry>(
  1,
  z.object({
    id: z.string(),
    index: z.number(),
    workspaceId: z.string(),
    processId: z.string(),
    formVersionId: z.string(),
    createdAt: z.string(),
    change: zPendingChange,
    attachmentIds: z.array(z.string()),
    status: z.enum(['pending', 'conflict', 'failed']),
    attempts: z.number(),
    lastError: z
      .object({ code: zErrorBody.shape.code.nullable().catch(null), details: zErrorBody.shape.details })
      .nullable(),
    conflict: zChangeConflict.nullable().catch(null),
    conflictRevision: z.number().nullable(),
    labels: z.object({
      processName: z.string(),
      recordNumber: z.string(),
      fields: z.array(zFieldDef),
      members: z.array(zMemberProfile),
    }),
  }),
);

/** Returns the field values that `change` writes. */
export function getChangeValues(change: PendingChange): FieldValues {
  return change.op === 'comment' || change.op === 'delete' ? {} : (change.payload.values ?? {});
}

export function getChangeBaseValues(change: PendingChange): FieldValues {
  return change.op === 'update' || change.op === 'action' ? (change.payload.baseValues ?? {}) : {};
}

export function getChangeComment(change: PendingChange): string | null {
  if (change.op === 'comment') return change.payload.text;
  return change.op === 'action' ? (change.payload.comment ?? null) : null;
}

/** Returns the entries of the same record that are queued after `entry`. */
export function getDependents(entries: readonly QueueEntry[], entry: QueueEntry): QueueEntry[] {
  const recordEntries = entries.filter(({ change }) => change.entityId === entry.change.entityId);
  return recordEntries.slice(recordEntries.findIndex(({ id }) => id === entry.id) + 1);
}

export function markPending(entry: QueueEntry): QueueEntry {
  return { ...entry, status: 'pending', attempts: 0, lastError: null, conflict: null, conflictRevision: null };
}

/** Whether `entry` repeats `previousEntry`, as after a double press. A member may write the same comment twice. */
export function isRepetition(entry: QueueEntry, previousEntry: QueueEntry | undefined): boolean {
  if (previousEntry?.status !== 'pending' || entry.change.op === 'comment') return false;
  return isEqual(omit(entry.change, ['id', 'createdAt']), omit(previousEntry.change, ['id', 'createdAt']));
}
