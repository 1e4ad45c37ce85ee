import { parseApiError } from '@/lib/api/errors';
import { getRecordFeed, getWorkspaceSnapshot, type WorkspaceSnapshot } from '@/lib/api/generated';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import type { CacheScope } from '@/lib/sync/cache-scope';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { redactDrafts } from '@/lib/sync/draft-redaction';
import type { SyncStores } from '@/stores/sync/sync-stores';

/** Keeps the open workspace's snapshot and records equal to the server's. */
export function createCacheUpdater(
  { client, storage, clock, onCacheReset, onSynced }: SyncDependencies,
  { workspaces, records, scheduler }: SyncStores,
) {
  let isSnapshotStale = true;
  let requestCount = 0;
  let lastSavedRequestNumber = 0;

  /** Drops everything that came from the server except the snapshot, and aborts the requests of `scope`. */
  async function resetCache(scope: CacheScope): Promise<void> {
    if (scope.signal.aborted) return;
    const nextScope = workspaces.renewScope(scope);
    await Promise.all([records.clearRecords(nextScope), onCacheReset?.().catch(logCacheError)]);
  }

  function redactOpenDrafts(scope: CacheScope, snapshot: WorkspaceSnapshot | null): Promise<void> {
    return redactDrafts(storage, scope, snapshot).catch(logCacheError);
  }

  async function fetchSnapshot(scope: CacheScope): Promise<void> {
    const requestNumber = ++requestCount;
    const path = { workspaceId: scope.workspaceId };
    const { data: snapshot } = await getWorkspaceSnapshot({ client, path, signal: scope.signal });
    if (scope.signal.aborted || requestNumber < lastSavedRequestNumber) return;
    lastSavedRequestNumber = requestNumber;
    scheduler.setOnline(true);

    const previousVersion = workspaces.store.getState().snapshot?.currentMember.accessVersion;
    const isNewVersion = previousVersion !== snapshot.currentMember.accessVersion;
    await Promise.all([
      // Drafts outlive a sign-out, so they are also checked against the first snapshot.
      isNewVersion && redactOpenDrafts(scope, snapshot),
      workspaces.saveSnapshot(scope, snapshot),
      isNewVersion && previousVersion !== undefined && resetCache(scope),
    ]);
  }

  async function fetchFeed(scope: CacheScope): Promise<void> {
    await records.waitUntilLoaded();
    let hasMore = true;
    while (hasMore && !scope.signal.aborted) {
      const query = { workspaceId: scope.workspaceId, since: records.store.getState().feedPosition?.cursor };
      const { data: page } = await getRecordFeed({ client, query, signal: scope.signal });
      scheduler.setOnline(true);
      if (page.requiresCacheReset) {
        isSnapshotStale = true;
        return resetCache(scope);
      }
      await records.saveRecords(scope, { ...page, feedPosition: { cursor: page.cursor, syncedAt: clock.getTime() } });
      hasMore = page.hasMore;
    }
  }

  /** Runs `task` for the open workspace, and again whenever a cache reset or another workspace interrupts it. */
  async function runInCurrentScope(task: (scope: CacheScope) => Promise<void>): Promise<void> {
    const { scope } = workspaces.store.getState();
    if (!scope) return;
    try {
      await task(scope);
    } catch (error) {
      isSnapshotStale = true;
      if (!scope.signal.aborted) {
        if (parseApiError(error).code !== 'forbidden') throw error;
        await Promise.all([workspaces.markForbidden(scope), resetCache(scope), redactOpenDrafts(scope, null)]);
        return;
      }
    }
    if (scope.signal.aborted) await runInCurrentScope(task);
  }

  return {
    /** Makes the next `updateCache` fetch the snapshot too. */
    invalidateSnapshot(): void {
      isSnapshotStale = true;
    },
    updateSnapshot: () => runInCurrentScope(fetchSnapshot),
    updateCache: () =>
      runInCurrentScope(async (scope) => {
        if (isSnapshotStale) {
          isSnapshotStale = false;
          await fetchSnapshot(scope);
        }
        await fetchFeed(scope);
        if (!scope.signal.aborted) onSynced?.();
      }),
  };
}
