import { createExclusiveRunner } from '@/lib/platform/storage/exclusive-runner';
import type { KeyValueStorage } from '@/lib/platform/storage/key-value-storage';

/** `disk` outlives a restart. `beforeOperation` can delay an operation, fail it or suspend it forever. */
export function createMemoryStorage(disk: Map<string, string>, beforeOperation = async () => {}): KeyValueStorage {
  const findEntries = (prefix: string) => [...disk].filter(([key]) => key.startsWith(prefix));

  return {
    listKeys: (prefix) => beforeOperation().then(() => findEntries(prefix).map(([key]) => key)),
    readValues: (keys) => beforeOperation().then(() => keys.map((key) => disk.get(key))),
    readByPrefix: (prefix) => beforeOperation().then(() => findEntries(prefix)),
    writeEntries: (entries) => beforeOperation().then(() => entries.forEach(([key, text]) => disk.set(key, text))),
    removeKeys: (keys) => beforeOperation().then(() => keys.forEach((key) => disk.delete(key))),
    removeByPrefix: (prefix) => beforeOperation().then(() => findEntries(prefix).forEach(([key]) => disk.delete(key))),
    runExclusive: createExclusiveRunner(),
  };
}
