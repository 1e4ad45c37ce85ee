import { uniq } from 'es-toolkit';

import { parseApiError } from '@/lib/api/errors';
import { getWorkspaceSnapshot, type WorkspaceSnapshot } from '@/lib/api/generated';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { redactDrafts } from '@/lib/sync/draft-redaction';
import {
  getAccountCachePrefix,
  getAccountDraftPrefix,
  getSnapshotKey,
  getWorkspacePrefix,
  type WorkspaceOwner,
} from '@/lib/sync/storage-keys';
import type { AccountScope } from '@/stores/sync/create-queue-store';
import { snapshotFormat } from '@/stores/sync/create-workspace-store';
import type { SyncStores } from '@/stores/sync/sync-stores';

/** Applies permission changes and removals to what the device holds of the workspaces that are not open. */
export function createClosedWorkspaceChecker(
  { client, storage, onCacheReset }: SyncDependencies,
  { workspaces, queue }: SyncStores,
  redactQueue: (workspaceId: string, snapshot: WorkspaceSnapshot | null) => Promise<void>,
) {
  let isCheckRequested = false;

  const isClosed = (workspaceId: string) => workspaceId !== workspaces.store.getState().workspaceId;

  /** Returns the ids in the keys `<prefix><workspaceId>/…`. */
  async function listWorkspaceIds(prefix: string): Promise<string[]> {
    const keys = await storage.listKeys(prefix);
    return keys.flatMap((key) => /^([^/]+)\//.exec(key.slice(prefix.length))?.[1] ?? []);
  }

  /** Returns null if the user is no longer a member. */
  async function fetchSnapshot(workspaceId: string, signal: AbortSignal): Promise<WorkspaceSnapshot | null> {
    try {
      return (await getWorkspaceSnapshot({ client, path: { workspaceId }, signal })).data;
    } catch (error) {
      if (parseApiError(error).code === 'forbidden') return null;
      throw error;
    }
  }

  async function resetOutdatedCache(owner: WorkspaceOwner, snapshot: WorkspaceSnapshot | null): Promise<void> {
    const [text] = await storage.readValues([getSnapshotKey(owner)]);
    const cachedVersion = snapshotFormat.parse(text)?.currentMember.accessVersion;
    if (snapshot && snapshot.currentMember.accessVersion === cachedVersion) return;
    await Promise.all([storage.removeByPrefix(getWorkspacePrefix(owner)), onCacheReset?.()]);
  }

  async function checkWorkspaces({ userId, signal }: AccountScope): Promise<void> {
    const cachedIds = await listWorkspaceIds(getAccountCachePrefix(userId));
    const draftedIds = await listWorkspaceIds(getAccountDraftPrefix(userId));
    const queuedIds = queue.store.getState().entries.map((entry) => entry.workspaceId);

    for (const workspaceId of uniq([...cachedIds, ...draftedIds, ...queuedIds]).filter(isClosed)) {
      const snapshot = await fetchSnapshot(workspaceId, signal);
      if (signal.aborted || !isClosed(workspaceId)) continue;
      const owner = { userId, workspaceId };
      if (cachedIds.includes(workspaceId)) await resetOutdatedCache(owner, snapshot);
      await Promise.all([redactDrafts(storage, owner, snapshot), redactQueue(workspaceId, snapshot)]);
    }
  }

  function requestCheck(): void {
    isCheckRequested = true;
  }

  /** Never rejects: a failed check is repeated by the next sync. */
  async function runRequestedCheck(account: AccountScope): Promise<void> {
    if (!isCheckRequested || !workspaces.store.getState().isLoaded) return;
    isCheckRequested = false;
    await checkWorkspaces(account).catch(requestCheck);
  }

  return { requestCheck, runRequestedCheck };
}
