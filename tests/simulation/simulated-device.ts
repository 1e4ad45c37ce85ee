import { randomUUID } from 'node:crypto';

import type { TestAccount } from '@/e2e/support/api/accounts';
import { putAttachment, type PendingChange } from '@/lib/api/generated';
import { createClient } from '@/lib/api/generated/client';
import { queueEntryFormat } from '@/lib/sync/queue/queue-entry';
import { createSyncClient, type SyncClient } from '@/stores/sync/create-sync-client';
import { ManualClock } from '@/tests/sync/manual-clock';
import { createMemoryStorage } from '@/tests/sync/memory-storage';

import { FaultyNetwork } from './faulty-network';
import { Random } from './random';

const PNG_BASE64 = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';
const PNG_BYTES = new Uint8Array(Buffer.from(PNG_BASE64, 'base64')).buffer;

/** Remembers every change that was ever written to it, independently of what the sync code later does. */
class RecordingDisk extends Map<string, string> {
  readonly changesByEntryId = new Map<string, PendingChange[]>();

  set(key: string, text: string) {
    const entry = key.startsWith('queue/') ? queueEntryFormat.parse(text) : undefined;
    if (entry) {
      const earlierChanges = this.changesByEntryId.get(entry.id)?.filter(({ id }) => id !== entry.change.id) ?? [];
      this.changesByEntryId.set(entry.id, [...earlierChanges, entry.change]);
    }
    return super.set(key, text);
  }
}

/** Runs the app's sync client on a faulty network, in a process that can be killed at any storage operation. */
export class SimulatedDevice {
  readonly disk = new RecordingDisk();
  readonly localAttachmentIds = new Set<string>();
  /** The changes that the member chose to drop. */
  readonly discardedChangeIds = new Set<string>();
  readonly network: FaultyNetwork;
  killProbability = 0;
  client!: SyncClient;
  clock!: ManualClock;
  private readonly killRandom: Random;
  private termination!: Promise<'killed'>;

  constructor(
    readonly account: TestAccount,
    private readonly workspaceId: string,
    seed: string,
    readonly countEvent: (name: string) => void,
  ) {
    this.network = new FaultyNetwork(new Random(`${seed}:network`), countEvent);
    this.killRandom = new Random(`${seed}:kill`);
  }

  /** Runs `task`, and restarts the app if it is killed first. */
  async runTask(task: () => Promise<unknown>) {
    if ((await Promise.race([this.termination, task()])) !== 'killed') return;
    this.countEvent('restart');
    await this.startApp();
  }

  async startApp() {
    let isKilled = false;
    let reportKill: (outcome: 'killed') => void;
    this.termination = new Promise((resolve) => (reportKill = resolve));

    const suspendIfKilled = async () => {
      isKilled ||= this.killRandom.drawBoolean(this.killProbability) || this.client !== syncClient;
      if (!isKilled) return;
      reportKill('killed');
      await new Promise(() => {});
    };
    const client = createClient({
      ...this.account.client.getConfig(),
      adapter: (config) => suspendIfKilled().then(() => this.network.adapter(config)),
    });

    this.clock = new ManualClock();
    const syncClient = createSyncClient({
      storage: createMemoryStorage(this.disk, suspendIfKilled),
      client,
      clock: this.clock,
      createId: randomUUID,
      uploadAttachment: async (workspaceId, attachmentId) => {
        if (!this.localAttachmentIds.has(attachmentId)) return;
        await putAttachment({ client, path: { attachmentId }, query: { workspaceId }, body: PNG_BYTES });
      },
      deleteLocalAttachment: async (attachmentId) => void this.localAttachmentIds.delete(attachmentId),
    });
    this.client = syncClient;
    await this.runTask(async () => {
      await syncClient.openAccount(this.account.user.id);
      await syncClient.selectWorkspace(this.workspaceId);
      await syncClient.records.waitUntilLoaded();
    });
  }

  setOffline(isOffline: boolean) {
    this.network.isOffline = isOffline;
    this.client.setConnected(!isOffline);
  }

  getEntries() {
    return this.client.queue.store.getState().entries;
  }

  getRecordsById() {
    return this.client.records.store.getState().recordsById;
  }
}
