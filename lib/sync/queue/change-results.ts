import type { ApiError } from '@/lib/api/errors';
import type { ChangeResult } from '@/lib/api/generated';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';
import { isPermanentFailure } from '@/lib/sync/retry-policy';

/** Returns `entry` after the server's `result` for its change, or null if the change is complete. */
export function applyChangeResult(entry: QueueEntry, result: ChangeResult): QueueEntry | null {
  const attempts = entry.attempts + 1;
  switch (result.status) {
    case 'applied':
    case 'merged':
      return null;
    case 'blocked':
      return entry;
    case 'conflict': {
      const { conflict = null, record } = result;
      const isBaseOutdated = conflict?.reason === 'valuesChanged' || conflict?.reason === 'revisionLost';
      const conflictRevision = record && isBaseOutdated ? record.revision : null;
      return { ...entry, attempts, status: 'conflict', conflict, conflictRevision, lastError: null };
    }
    case 'failed': {
      const lastError = { code: result.error?.code ?? null, details: result.error?.details ?? {} };
      const shouldUploadAgain = lastError.code === 'attachment_missing' && entry.lastError?.code !== lastError.code;
      return { ...entry, attempts, status: shouldUploadAgain ? 'pending' : 'failed', lastError };
    }
  }
}

/** Returns `entry` after the whole request that carried its change or its attachment has failed. */
export function applyRequestError(entry: QueueEntry, { status, code, details }: ApiError): QueueEntry {
  const attemptedEntry = { ...entry, attempts: entry.attempts + 1, lastError: { code, details } };
  if (!isPermanentFailure(status)) return attemptedEntry;
  return { ...attemptedEntry, status: status === 409 ? 'conflict' : 'failed' };
}
