import AsyncStorage from '@react-native-async-storage/async-storage';

import { createExclusiveRunner } from '@/lib/platform/exclusive-runner';
import type { KeyValueStorage, StorageEntry } from '@/lib/platform/key-value-storage';

async function findKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

// AsyncStorage rejects an empty list on Android, hence the length checks.
async function readEntries(keys: string[]): Promise<StorageEntry[]> {
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return entries.filter((entry): entry is StorageEntry => typeof entry[1] === 'string');
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const storage: KeyValueStorage = {
  async readValues(keys) {
    const valuesByKey = new Map(await readEntries(keys));
    return keys.map((key) => valuesByKey.get(key));
  },
  readByPrefix: async (prefix) => readEntries(await findKeys(prefix)),
  async writeEntries(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeKeys,
  removeByPrefix: async (prefix) => removeKeys(await findKeys(prefix)),
  runExclusive: createExclusiveRunner(),
};
