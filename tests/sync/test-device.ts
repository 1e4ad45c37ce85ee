import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { createClient } from '@/lib/api/generated/client';
import type { FieldValues } from '@/lib/fields/values';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { createSyncClient } from '@/stores/sync/create-sync-client';
import { buildSnapshot, FORM_VERSION_ID, PROCESS_ID, USER_ID, WORKSPACE_ID } from '@/tests/factories';
import { ManualClock } from '@/tests/sync/manual-clock';
import { createMemoryStorage } from '@/tests/sync/memory-storage';

type DeviceOptions = Partial<SyncDependencies> & {
  server?: FakeApiServer;
  disk?: Map<string, string>;
  adapter?: AxiosAdapter;
  userId?: string;
};

/** Starts the sync code with the workspace open. Passing another device's `disk` is a restart or a second tab. */
export async function startDevice(options: DeviceOptions = {}) {
  const { server = new FakeApiServer({ snapshot: buildSnapshot() }), disk = new Map(), userId = USER_ID } = options;
  const clock = new ManualClock();
  const client = createSyncClient({
    storage: createMemoryStorage(disk),
    client: createClient({ throwOnError: true, adapter: options.adapter ?? server.adapter }),
    clock,
    createId: randomUUID,
    uploadAttachment: async () => {},
    deleteLocalAttachment: async () => {},
    ...options,
  });
  await client.openAccount(userId);
  await client.selectWorkspace(WORKSPACE_ID);
  await client.syncNow();

  return {
    ...client,
    ...client.recordCommands,
    ...client.queueCommands,
    server,
    disk,
    clock,
    getEntries: () => client.queue.store.getState().entries,
    getCachedRecords: () => [...client.records.store.getState().recordsById.values()],
    getDiskText: () => [...disk.values()].join('\n'),
    submitValues: (values: FieldValues, recordId: string = randomUUID()) =>
      client.recordCommands.createRecord({ recordId, processId: PROCESS_ID, formVersionId: FORM_VERSION_ID, values }),
    async goOffline() {
      await client.scheduler.requestSync();
      server.isOffline = true;
      client.setConnected(false);
    },
    goOnline() {
      server.isOffline = false;
      client.setConnected(true);
      return client.scheduler.requestSync();
    },
  };
}
