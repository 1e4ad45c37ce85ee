import { difference, sortBy } from 'es-toolkit';
import { create } from 'zustand';

import type { StorageEntry } from '@/lib/platform/storage/key-value-storage';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { isRepetition, queueEntryFormat, type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { getQueuePrefix } from '@/lib/sync/storage-keys';

/** `signal` is aborted when the account signs out. */
export type AccountScope = { userId: string; signal: AbortSignal };

export type UnreadableEntry = { key: string; text: string };

type QueueState = {
  /** The entries of every workspace of the account, in queue order. */
  entries: readonly QueueEntry[];
  /** Stored entries that do not match the format. They stay in storage until the member discards them. */
  unreadableEntries: readonly UnreadableEntry[];
  isLoaded: boolean;
};

const INITIAL_STATE: QueueState = { entries: [], unreadableEntries: [], isLoaded: false };

function parseQueue(storageEntries: StorageEntry[]): QueueState {
  const entries: QueueEntry[] = [];
  const unreadableEntries: UnreadableEntry[] = [];
  for (const [key, text] of storageEntries) {
    const entry = queueEntryFormat.parse(text);
    if (entry) entries.push(entry);
    else unreadableEntries.push({ key, text });
  }
  return { entries: sortBy(entries, ['index', 'id']), unreadableEntries, isLoaded: true };
}

/** Throws for an entry that would be unreadable after a restart. */
function serializeEntry(entry: QueueEntry): string {
  const text = queueEntryFormat.serialize(entry);
  if (!queueEntryFormat.parse(text)) throw new Error(`changeId=${entry.change.id} does not match the queue's schema`);
  return text;
}

const getEntryKey = (account: AccountScope, entry: QueueEntry) => getQueuePrefix(account.userId) + entry.id;
const listAttachmentIds = (entries: readonly QueueEntry[]) => entries.flatMap((entry) => entry.attachmentIds);

export type QueueStore = ReturnType<typeof createQueueStore>;

/** Holds the account's unsent changes. Storage is written first, so the state never shows what a crash would lose. */
export function createQueueStore({ storage, clock, deleteLocalAttachment }: SyncDependencies) {
  const store = create(() => INITIAL_STATE);

  async function loadQueue(account: AccountScope): Promise<void> {
    const stateBeforeRead = store.getState();
    const storageEntries = await storage.readByPrefix(getQueuePrefix(account.userId));
    if (account.signal.aborted) return;
    if (store.getState() === stateBeforeRead) store.setState(parseQueue(storageEntries));
    else await loadQueue(account);
  }

  function writeEntries(account: AccountScope, entries: QueueEntry[]): Promise<void> {
    return storage.writeEntries(entries.map((entry) => [getEntryKey(account, entry), serializeEntry(entry)]));
  }

  /** Appends `newEntry`, whose `index` is ignored. Rejects if the device cannot store it. */
  function appendEntry(account: AccountScope, newEntry: QueueEntry): Promise<void> {
    return storage.runExclusive(async () => {
      if (!store.getState().isLoaded) await loadQueue(account);
      const lastEntry = store.getState().entries.at(-1);
      if (isRepetition(newEntry, lastEntry)) return;
      // The time orders the entries of different browser tabs, and the increment survives a clock that is set back.
      const entry = { ...newEntry, index: Math.max((lastEntry?.index ?? 0) + 1, clock.getTime()) };
      await writeEntries(account, [entry]);
      if (account.signal.aborted) return;
      // A concurrent loadQueue may have read the entry already.
      store.setState(({ entries }) => ({ entries: [...entries.filter(({ id }) => id !== entry.id), entry] }));
    });
  }

  /** Deletes the local files among `attachmentIds` that no entry names. A file that remains is harmless. */
  async function releaseAttachments(attachmentIds: string[]): Promise<void> {
    const { entries, isLoaded } = store.getState();
    if (!isLoaded) return;
    await Promise.allSettled(
      difference(attachmentIds, listAttachmentIds(entries)).map((id) => deleteLocalAttachment(id)),
    );
  }

  /**
   * Replaces each of `expectedEntries` with the result of `update`, where null removes it. An entry whose change has
   * been replaced or removed in the meantime, as by another browser tab, is left as it is stored.
   */
  function updateEntries(
    account: AccountScope,
    expectedEntries: QueueEntry[],
    update: (entry: QueueEntry) => QueueEntry | null,
  ): Promise<void> {
    return storage.runExclusive(async () => {
      const texts = await storage.readValues(expectedEntries.map((entry) => getEntryKey(account, entry)));
      const nextEntriesById = new Map<string, QueueEntry | null>();
      const modifiedEntries: QueueEntry[] = [];
      const removedKeys: string[] = [];

      for (const [index, expectedEntry] of expectedEntries.entries()) {
        const storedEntry = queueEntryFormat.parse(texts[index]) ?? null;
        const nextEntry = storedEntry?.change.id === expectedEntry.change.id ? update(storedEntry) : storedEntry;
        nextEntriesById.set(expectedEntry.id, nextEntry);
        if (nextEntry === storedEntry) continue;
        if (nextEntry) modifiedEntries.push(nextEntry);
        else removedKeys.push(getEntryKey(account, expectedEntry));
      }

      // Removal comes first because it frees space on a full device.
      await storage.removeKeys(removedKeys);
      await writeEntries(account, modifiedEntries);
      if (account.signal.aborted) return;
      store.setState(({ entries }) => ({
        entries: entries.flatMap((entry) =>
          nextEntriesById.has(entry.id) ? (nextEntriesById.get(entry.id) ?? []) : entry,
        ),
      }));
      await releaseAttachments(listAttachmentIds(expectedEntries));
    });
  }

  async function discardUnreadableEntry(key: string): Promise<void> {
    await storage.runExclusive(() => storage.removeKeys([key]));
    store.setState((state) => ({ unreadableEntries: state.unreadableEntries.filter((entry) => entry.key !== key) }));
  }

  function resetState(): void {
    store.setState(INITIAL_STATE);
  }

  return { store, loadQueue, appendEntry, updateEntries, releaseAttachments, discardUnreadableEntry, resetState };
}
