import { useMemo } from 'react';

import { useDeferredQueue } from '@/hooks/sync/use-deferred-queue';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { applyQueue } from '@/lib/records/apply-pending-changes';
import type { LocalRecord } from '@/lib/records/local-record';
import { useRecordStore } from '@/stores/record-store';

/** Returns every cached or queued record of the workspace by id, with pending changes applied. It sends no request. */
export function useLocalRecords(): ReadonlyMap<string, LocalRecord> {
  const snapshot = useSnapshot();
  const recordsById = useRecordStore((state) => state.recordsById);
  const { entries } = useDeferredQueue();
  return useMemo(() => applyQueue(snapshot, recordsById, entries), [snapshot, recordsById, entries]);
}
