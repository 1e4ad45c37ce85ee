import AsyncStorage from '@react-native-async-storage/async-storage';

import { createChunkedStorage } from '@/lib/platform/storage/chunked-storage';

const MAX_ROW_LENGTH = 4;
const KEY = 'queue/1';

async function createStorageWithValue(value: string) {
  const storage = createChunkedStorage(MAX_ROW_LENGTH);
  await storage.writeEntries([[KEY, value]]);
  return storage;
}

async function readRows() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, chunk]) => chunk);
}

beforeEach(() => AsyncStorage.clear());

it('spreads a long value over several rows', async () => {
  await createStorageWithValue('0123456789');

  expect(await readRows()).toEqual(['0123', '4567', '89']);
});

it('keeps a surrogate pair in one row', async () => {
  await createStorageWithValue('012𠮷');

  expect(await readRows()).toEqual(['012', '𠮷']);
});

it('reads a long value after a restart', async () => {
  await createStorageWithValue('0123456789');

  const entries = await createChunkedStorage(MAX_ROW_LENGTH).readByPrefix('queue/');

  expect(entries).toEqual([[KEY, '0123456789']]);
});

it('replaces a long value with a short one', async () => {
  const storage = await createStorageWithValue('0123456789');

  await storage.writeEntries([[KEY, 'ab']]);

  expect(await storage.readValues([KEY])).toEqual(['ab']);
});

it('removes every row of a value', async () => {
  const storage = await createStorageWithValue('0123456789');

  await storage.removeByPrefix('queue/');

  expect(await readRows()).toEqual([]);
});

it('keeps a value that is written during an earlier removal', async () => {
  const storage = await createStorageWithValue('old');

  await Promise.all([storage.removeByPrefix('queue/'), storage.writeEntries([[KEY, 'new']])]);

  expect(await storage.readValues([KEY])).toEqual(['new']);
});
