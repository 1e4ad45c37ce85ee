import type { HistoryEntry, ProcessRecord } from '@/lib/api/generated';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';

/** A record with the device's pending changes applied. Before its first sync, `recordNumber` is empty. */
export type LocalRecord = Omit<ProcessRecord, 'history'> & {
  history: (HistoryEntry & { isPending?: boolean })[];
  /** Absent if no change of the record is queued. */
  syncStatus?: QueueEntry['status'];
  /** A queued action has a condition on a hidden field, so only the server can select the next step. */
  isNextStepUnknown?: boolean;
};
