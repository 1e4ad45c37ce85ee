import { useState } from 'react';

import type { QueueEntry } from '@/lib/sync/queue/queue-entry';
import { usePendingChangeStore } from '@/stores/pending-change-store';

/** Returns the queue entry with `entryId`, and keeps returning it after it has been replaced or sent. */
export function useFailedChange(entryId: string | undefined): QueueEntry | undefined {
  const entry = usePendingChangeStore((state) => state.entries.find(({ id }) => id === entryId));
  const [firstEntry, setFirstEntry] = useState(entry);
  if (entry && !firstEntry) setFirstEntry(entry);
  return firstEntry;
}
