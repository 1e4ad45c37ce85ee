import { useDeferredValue, useMemo } from 'react';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { applyQueue } from '@/lib/records/apply-pending-changes';
import type { LocalRecord } from '@/lib/records/local-record';
import { usePendingChangeStore } from '@/stores/pending-change-store';
import { useRecordStore } from '@/stores/record-store';

/** Returns every cached or queued record of the workspace by id, with pending changes applied. It sends no request. */
export function useLocalRecords(): ReadonlyMap<string, LocalRecord> {
  const snapshot = useSnapshot();
  const recordsById = useRecordStore((state) => state.recordsById);
  // Deferred, so that the lists mounted under a form do not delay its submission.
  const entries = useDeferredValue(usePendingChangeStore((state) => state.entries));
  return useMemo(() => applyQueue(snapshot, recordsById, entries), [snapshot, recordsById, entries]);
}
