import { chunk } from 'es-toolkit';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/sync/use-is-online';
import { indexRecord } from '@/lib/search/match-record';
import { useRecordStore } from '@/stores/record-store';
import { useWorkspaceStore } from '@/stores/workspace-store';

const CHUNK_SIZE = 100;
const CHUNK_INTERVAL_MS = 16;

/** Indexes the cached records in small chunks while offline, so that the first search does not index them all. */
export function useOfflineSearchIndex(): void {
  const isOnline = useIsOnline();
  const snapshot = useWorkspaceStore((state) => state.snapshot);
  const recordsById = useRecordStore((state) => (isOnline ? null : state.recordsById));

  useEffect(() => {
    if (!snapshot || !recordsById) return;
    const chunks = chunk([...recordsById.values()], CHUNK_SIZE);
    const timerId = setInterval(() => {
      chunks.pop()?.forEach((record) => indexRecord(snapshot, record));
      if (chunks.length === 0) clearInterval(timerId);
    }, CHUNK_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [snapshot, recordsById]);
}
