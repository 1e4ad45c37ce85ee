import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';

import { createExclusiveRunner } from '@/lib/platform/storage/exclusive-runner';
import type { KeyValueStorage, StorageEntry } from '@/lib/platform/storage/key-value-storage';

const CHUNK_KEY_PATTERN = /^chunks\/(\d+)\/(.+)$/;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

const getRowKey = (key: string, chunkIndex: number) => (chunkIndex === 0 ? key : `chunks/${chunkIndex}/${key}`);

/** Keeps surrogate pairs together, because half a pair does not survive the conversion to UTF-8. */
function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const length = HIGH_SURROGATE_PATTERN.test(text.charAt(maxLength - 1)) ? maxLength - 1 : maxLength;
  return [text.slice(0, length), ...splitText(text.slice(length), maxLength)];
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** AsyncStorage, with a value above `maxRowLength` spread over several rows that one transaction writes. */
export function createChunkedStorage(maxRowLength: number): KeyValueStorage {
  const runInOrder = createExclusiveRunner();
  /** Only for the keys that have more than one row. */
  const rowCountsByKey = new Map<string, number>();
  let areRowsCounted = false;

  const getRowCount = (key: string) => rowCountsByKey.get(key) ?? 1;
  const listRowKeys = (key: string) => range(getRowCount(key)).map((chunkIndex) => getRowKey(key, chunkIndex));

  function countRows(rowKeys: readonly string[]): void {
    for (const rowKey of rowKeys) {
      const [, chunkIndex, key] = CHUNK_KEY_PATTERN.exec(rowKey) ?? [];
      if (key) rowCountsByKey.set(key, Math.max(getRowCount(key), Number(chunkIndex) + 1));
    }
  }

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runInOrder(async () => {
      if (!areRowsCounted) countRows(await AsyncStorage.getAllKeys());
      areRowsCounted = true;
      return operation();
    });
  }

  // AsyncStorage rejects an empty list on Android, hence the length checks.
  async function readValues(keys: string[]): Promise<(string | undefined)[]> {
    const chunksByRowKey = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys.flatMap(listRowKeys)) : []);
    return keys.map((key) => {
      const chunks = listRowKeys(key).map((rowKey) => chunksByRowKey.get(rowKey));
      return typeof chunks[0] === 'string' ? chunks.join('') : undefined;
    });
  }

  async function readByPrefix(prefix: string): Promise<StorageEntry[]> {
    const keys = await listKeys(prefix);
    const values = await readValues(keys);
    return keys.map((key, index) => [key, values[index] ?? '']);
  }

  async function writeEntries(entries: StorageEntry[]): Promise<void> {
    const rows = entries.flatMap(([key, value]) => {
      const chunks = splitText(value, maxRowLength);
      // Surplus rows are emptied, because removing them would take a second transaction.
      const chunkIndexes = range(Math.max(chunks.length, getRowCount(key)));
      return chunkIndexes.map((chunkIndex): StorageEntry => [getRowKey(key, chunkIndex), chunks[chunkIndex] ?? '']);
    });
    if (rows.length > 0) await AsyncStorage.multiSet(rows);
    countRows(rows.map(([rowKey]) => rowKey));
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys.flatMap(listRowKeys));
    for (const key of keys) rowCountsByKey.delete(key);
  }

  return {
    listKeys: (prefix) => runOperation(() => listKeys(prefix)),
    readValues: (keys) => runOperation(() => readValues(keys)),
    readByPrefix: (prefix) => runOperation(() => readByPrefix(prefix)),
    writeEntries: (entries) => runOperation(() => writeEntries(entries)),
    removeKeys: (keys) => runOperation(() => removeKeys(keys)),
    removeByPrefix: (prefix) => runOperation(async () => removeKeys(await listKeys(prefix))),
    runExclusive: createExclusiveRunner(),
  };
}
