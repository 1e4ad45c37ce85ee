// In a browser, AsyncStorage uses localStorage, which holds only 5 MB.
import { once, zip } from 'es-toolkit';
import { createStore, delMany, getMany, promisifyRequest } from 'idb-keyval';

import { createExclusiveRunner } from '@/lib/platform/storage/exclusive-runner';
import type { KeyValueStorage } from '@/lib/platform/storage/key-value-storage';

const DATABASE_NAME = 'formlane';

const withStore = createStore(DATABASE_NAME, 'values');
const tabChannel = new BroadcastChannel(DATABASE_NAME);
const runExclusiveInTab = createExclusiveRunner();

/** Exempts the storage from eviction. Some browsers ask the user, so it waits until there is offline work. */
const requestPersistence = once(() => void navigator.storage?.persist());

function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export const storage: KeyValueStorage = {
  listKeys: (prefix) =>
    withStore('readonly', async (store) =>
      (await promisifyRequest(store.getAllKeys(createPrefixRange(prefix)))).map(String),
    ),
  readValues: (keys) => getMany(keys, withStore),
  readByPrefix: (prefix) =>
    withStore('readonly', async (store) => {
      const range = createPrefixRange(prefix);
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<string[]>(store.getAll(range)),
      ]);
      return zip(keys.map(String), values);
    }),
  writeEntries(entries) {
    if (!navigator.onLine) requestPersistence();
    return withStore('readwrite', (store) => {
      for (const [key, value] of entries) store.put(value, key);
      // An automatic commit waits until the page has handled each request's result, so a reload would abort it.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  },
  removeKeys: (keys) => delMany(keys, withStore),
  removeByPrefix: (prefix) =>
    withStore('readwrite', (store) => {
      store.delete(createPrefixRange(prefix));
      return promisifyRequest(store.transaction);
    }),
  async runExclusive(task) {
    // Web Locks exist only in secure contexts.
    const result = await (navigator.locks ? navigator.locks.request(DATABASE_NAME, task) : runExclusiveInTab(task));
    tabChannel.postMessage(null);
    return result;
  },
  subscribeToOtherTabs(listener) {
    tabChannel.addEventListener('message', listener);
    return () => tabChannel.removeEventListener('message', listener);
  },
};
