import { startTransition, useEffect, useMemo, useState } from 'react';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { applyQueue } from '@/lib/records/apply-pending-changes';
import type { LocalRecord } from '@/lib/records/local-record';
import { usePendingChangeStore } from '@/stores/pending-change-store';
import { useRecordStore } from '@/stores/record-store';

/** A store's hook renders synchronously, so the lists mounted under a form would delay its submission. */
function useEntriesInTransition() {
  const [entries, setEntries] = useState(usePendingChangeStore.getState().entries);

  useEffect(() => {
    const updateEntries = () => startTransition(() => setEntries(usePendingChangeStore.getState().entries));
    updateEntries();
    return usePendingChangeStore.subscribe(updateEntries);
  }, []);

  return entries;
}

/** Returns every cached or queued record of the workspace by id, with pending changes applied. It sends no request. */
export function useLocalRecords(): ReadonlyMap<string, LocalRecord> {
  const snapshot = useSnapshot();
  const recordsById = useRecordStore((state) => state.recordsById);
  const entries = useEntriesInTransition();
  return useMemo(() => applyQueue(snapshot, recordsById, entries), [snapshot, recordsById, entries]);
}
