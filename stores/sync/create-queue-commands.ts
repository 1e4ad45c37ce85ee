import type { ProcessRecord } from '@/lib/api/generated';
import type { FieldValues } from '@/lib/fields/values';
import { getFormFields } from '@/lib/snapshots/lookups';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { keepLocalAction, resolveFieldConflict, type Resolution } from '@/lib/sync/queue/conflict-resolution';
import { pickChangedValues, setEntryChange } from '@/lib/sync/queue/entry-content';
import { markPending, type QueueEntry } from '@/lib/sync/queue/queue-entry';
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

  return {
    replaceFailedChange,
    replaceFailedComment,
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
