import { difference } from 'es-toolkit';

import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { listVisibleKeys } from '@/lib/snapshots/lookups';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { selectUnblockedEntries } from '@/lib/sync/queue/batches';
import { type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { hasHiddenServerValues, redactEntry } from '@/lib/sync/queue/redaction';
import type { CommandContext } from '@/stores/sync/sync-stores';

/**
 * Returns a function that removes from a workspace's queue the server's values of the fields that `snapshot` lacks.
 * `snapshot` is null if the user is no longer a member.
 */
export function createQueueRedactor(
  { createId }: SyncDependencies,
  { queue, requireAccount, onQueueChanged }: CommandContext,
) {
  return async function redactQueue(workspaceId: string, snapshot: WorkspaceSnapshot | null): Promise<void> {
    const getVisibleKeys = (entry: QueueEntry) => listVisibleKeys(snapshot, entry.formVersionId);
    const queuedEntries = queue.store.getState().entries;
    // An unblocked entry may be in flight. It is either applied, or redacted once it has been refused.
    const entries = difference(queuedEntries, selectUnblockedEntries(queuedEntries))
      .filter((entry) => entry.workspaceId === workspaceId)
      .filter((entry) => hasHiddenServerValues(entry, getVisibleKeys(entry)) || (!snapshot && entry.conflict));
    if (entries.length === 0) return;
    await queue.updateEntries(requireAccount(), entries, (entry) =>
      redactEntry(entry, getVisibleKeys(entry), createId()),
    );
    onQueueChanged();
  };
}
