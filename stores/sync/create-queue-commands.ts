import { difference } from 'es-toolkit';

import type { ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import type { FieldValues } from '@/lib/fields/values';
import { getFormFields } from '@/lib/snapshots/lookups';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { selectUnblockedEntries } from '@/lib/sync/queue/batches';
import { keepLocalAction, resolveFieldConflict, type Resolution } from '@/lib/sync/queue/conflict-resolution';
import { pickChangedValues, setEntryChange } from '@/lib/sync/queue/entry-content';
import { markPending, type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { hasHiddenServerValues, redactEntry } from '@/lib/sync/queue/redaction';
import type { CommandContext } from '@/stores/sync/sync-stores';

/** `formVersionId` applies to a `create` and `baseValues` to an `update` or an `action`. */
type CorrectedInput = { values: FieldValues; formVersionId?: string; baseValues?: FieldValues };

/** What a member can do with a conflicting or failed change. A replacement keeps its index in the queue. */
export function createQueueCommands(
  { createId }: SyncDependencies,
  { queue, requireAccount, requireSnapshot, onQueueChanged }: CommandContext,
) {
  /** An entry that has become pending may be in flight, so it is left alone. */
  async function updateEntries(entries: QueueEntry[], update: (entry: QueueEntry) => QueueEntry | null): Promise<void> {
    await queue.updateEntries(requireAccount(), entries, (entry) =>
      entry.status === 'pending' ? entry : update(entry),
    );
    onQueueChanged();
  }

  function replaceFailedChange(failedEntry: QueueEntry, input: CorrectedInput): Promise<void> {
    return updateEntries([failedEntry], (entry) => {
      const { values, baseValues = {}, formVersionId = entry.formVersionId } = input;
      const change = { ...entry.change, id: createId() };
      if (change.op === 'create') change.payload = { processId: entry.processId, formVersionId, values };
      if (change.op === 'update' || change.op === 'action') {
        change.payload = { ...change.payload, ...pickChangedValues({ values, baseValues }) };
      }
      if (change.op === 'update' && Object.keys(change.payload.values).length === 0) return null;
      const snapshot = requireSnapshot();
      const definitions = { fields: getFormFields(snapshot, formVersionId), members: snapshot.members };
      return markPending(setEntryChange({ ...entry, formVersionId }, change, definitions));
    });
  }

  function replaceFailedComment(failedEntry: QueueEntry, text: string): Promise<void> {
    return updateEntries([failedEntry], (entry) => {
      const change = { ...entry.change, id: createId() };
      if (change.op === 'comment') change.payload = { text };
      if (change.op === 'action') change.payload = { ...change.payload, comment: text };
      return markPending({ ...entry, change });
    });
  }

  /** Removes the server's values of fields that `snapshot` lacks. It is null if the user is no longer a member. */
  async function redactHiddenValues(workspaceId: string, snapshot: WorkspaceSnapshot | null): Promise<void> {
    const getVisibleKeys = (entry: QueueEntry) =>
      snapshot ? getFormFields(snapshot, entry.formVersionId).map((field) => field.key) : [];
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
  }

  return {
    replaceFailedChange,
    replaceFailedComment,
    redactHiddenValues,
    /** Keeps the change's id, because an earlier attempt whose response was lost may have been applied. */
    retryChange: (entry: QueueEntry) => updateEntries([entry], markPending),
    resolveField: (conflictingEntry: QueueEntry, key: string, resolution: Resolution) =>
      updateEntries([conflictingEntry], (entry) => resolveFieldConflict(entry, key, resolution, createId())),
    keepAction: (conflictingEntry: QueueEntry, record: ProcessRecord | undefined, commentText: string) =>
      updateEntries([conflictingEntry], (entry) => keepLocalAction(entry, record, commentText, createId())),
    async discardChanges(entries: QueueEntry[]): Promise<void> {
      await queue.updateEntries(requireAccount(), entries, () => null);
      onQueueChanged();
    },
  };
}
