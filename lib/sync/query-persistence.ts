import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { queryClient } from '@/lib/api/query-client';
import { storage } from '@/lib/platform/storage/device-storage';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { getQueriesKey } from '@/lib/sync/storage-keys';

/** Raise it when the data of a persisted query changes its shape. */
const FORMAT_VERSION = '1';

/** Restores and saves the queries that have `meta: { persist: true }`, until the returned function is called. */
export function persistQueries(userId: string): () => void {
  let isStopped = false;

  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // The default also requires that the last fetch succeeded, which would drop the data while offline.
      shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: getQueriesKey(userId),
      // An axios error serializes its request headers, which hold the token.
      serialize: ({ clientState, ...metadata }) => {
        const queries = clientState.queries.map((query) => ({
          ...query,
          state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
        }));
        return JSON.stringify({ ...metadata, clientState: { mutations: [], queries } });
      },
      // Reads are asynchronous and writes are throttled, so either can complete after a sign-out.
      storage: {
        async getItem(key) {
          const [text] = await storage.readValues([key]);
          return isStopped ? undefined : text;
        },
        setItem: (key, text) => (isStopped ? undefined : storage.writeEntries([[key, text]])),
        removeItem: (key) => storage.removeKeys([key]),
      },
    }),
  });
  restoration.catch(logCacheError);

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
