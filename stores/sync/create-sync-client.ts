import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { CACHE_PREFIX, getWorkspacePrefix } from '@/lib/sync/storage-keys';
import { createCacheUpdater } from '@/stores/sync/create-cache-updater';
import { createChangeSender } from '@/stores/sync/create-change-sender';
import { createClosedWorkspaceChecker } from '@/stores/sync/create-closed-workspace-checker';
import { createQueueCommands } from '@/stores/sync/create-queue-commands';
import { createQueueRedactor } from '@/stores/sync/create-queue-redactor';
import { createQueueStore, type AccountScope } from '@/stores/sync/create-queue-store';
import { createRecordCommands } from '@/stores/sync/create-record-commands';
import { createRecordStore } from '@/stores/sync/create-record-store';
import { createScheduler } from '@/stores/sync/create-scheduler';
import { createWorkspaceStore } from '@/stores/sync/create-workspace-store';
import type { CommandContext, SyncStores } from '@/stores/sync/sync-stores';

export type SyncClient = ReturnType<typeof createSyncClient>;

/** Assembles the stores, the sender and the cache updater of one device. */
export function createSyncClient(dependencies: SyncDependencies) {
  const { storage, clock, onCacheReset } = dependencies;
  const workspaces = createWorkspaceStore(storage);
  const records = createRecordStore(storage, clock);
  const queue = createQueueStore(dependencies);
  const scheduler = createScheduler(clock, runSync);
  const stores: SyncStores = { workspaces, records, queue, scheduler };

  let account: AccountScope | null = null;
  let accountController = new AbortController();
  let isConnected = true;

  const commandContext: CommandContext = {
    ...stores,
    requireAccount() {
      if (!account) throw new Error('No account is open. Call openAccount first.');
      return account;
    },
    requireSnapshot() {
      const { snapshot } = workspaces.store.getState();
      if (!snapshot) throw new Error('No snapshot is loaded. Call selectWorkspace first.');
      return snapshot;
    },
    onQueueChanged() {
      if (isConnected || scheduler.store.getState().isOnline) void scheduler.requestSync();
      else scheduler.scheduleRetry();
    },
  };
  const sendChanges = createChangeSender(dependencies, stores);
  const cache = createCacheUpdater(dependencies, stores);
  const queueCommands = createQueueCommands(dependencies, commandContext);
  const recordCommands = createRecordCommands(dependencies, commandContext);
  const redactQueue = createQueueRedactor(dependencies, commandContext);
  const closedWorkspaces = createClosedWorkspaceChecker(dependencies, stores, redactQueue);

  async function runSync(): Promise<void> {
    const currentAccount = account;
    if (!currentAccount) return;
    try {
      if (!queue.store.getState().isLoaded) await queue.loadQueue(currentAccount);
      await sendChanges(currentAccount);
    } finally {
      // A change that cannot be sent must not keep a permission change from reaching the device.
      await cache.updateCache();
      const { workspaceId, snapshot, isForbidden } = workspaces.store.getState();
      if (workspaceId && (snapshot || isForbidden)) await redactQueue(workspaceId, snapshot);
      await closedWorkspaces.runRequestedCheck(currentAccount);
    }
  }

  /** Restarts the backoff, sends the queue, refreshes the open workspace and checks the others. It never rejects. */
  function syncNow(): Promise<void> {
    cache.invalidateSnapshot();
    closedWorkspaces.requestCheck();
    scheduler.resetBackoff();
    return scheduler.requestSync();
  }

  /** Does not wait for a running upload. The sync that follows repeats a failed fetch and reports its error. */
  async function refreshSnapshot(): Promise<void> {
    await cache.updateSnapshot().catch(cache.invalidateSnapshot);
    void scheduler.requestSync();
  }

  async function selectWorkspace(workspaceId: string | null): Promise<void> {
    const isAlreadyOpen = workspaceId === workspaces.store.getState().snapshot?.workspace.id;
    if (!account || isAlreadyOpen) return;
    scheduler.resetBackoff();
    records.resetState();
    const selection = workspaces.selectWorkspace(account.userId, workspaceId);
    const { scope } = workspaces.store.getState();
    // The first screen needs only the snapshot, so the records are read after it.
    if (scope) records.startLoading(scope, selection);
    await selection;
    void refreshSnapshot();
  }

  /** Closes the open workspace and removes its cache, for a member who has left or deleted it. */
  async function evictWorkspace(): Promise<void> {
    const { scope } = workspaces.store.getState();
    if (!scope) return;
    await selectWorkspace(null);
    await Promise.all([storage.removeByPrefix(getWorkspacePrefix(scope)), onCacheReset?.()]).catch(logCacheError);
  }

  /** Aborts the account's requests and empties the stores, without touching storage. */
  function releaseAccount(): void {
    accountController.abort();
    account = null;
    scheduler.resetBackoff();
    workspaces.resetState();
    records.resetState();
    queue.resetState();
  }

  /** Loads the account's queue and reopens its last workspace. It waits for no request. */
  async function openAccount(userId: string): Promise<void> {
    releaseAccount();
    accountController = new AbortController();
    const { signal } = accountController;
    account = { userId, signal };
    closedWorkspaces.requestCheck();
    const [workspaceId] = await Promise.all([workspaces.readSelectedId(userId), reloadQueue()]);
    if (!signal.aborted && !workspaces.store.getState().scope) await selectWorkspace(workspaceId);
  }

  /** Clears the cache and keeps the unsent work. */
  async function closeAccount(): Promise<void> {
    releaseAccount();
    await storage.removeByPrefix(CACHE_PREFIX).catch(logCacheError);
  }

  async function reloadQueue(): Promise<void> {
    if (account) await queue.loadQueue(account).catch(scheduler.scheduleRetry);
  }

  /** Reports the device's connectivity. */
  function setConnected(isNowConnected: boolean): void {
    const hasReconnected = isNowConnected && !(isConnected && scheduler.store.getState().isOnline);
    isConnected = isNowConnected;
    scheduler.setOnline(isConnected);
    if (hasReconnected) void syncNow();
  }

  return {
    ...stores,
    recordCommands,
    queueCommands,
    openAccount,
    closeAccount,
    releaseAccount,
    selectWorkspace,
    evictWorkspace,
    refreshSnapshot,
    reloadQueue,
    setConnected,
    syncNow,
  };
}
