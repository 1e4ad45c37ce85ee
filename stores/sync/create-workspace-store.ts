import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';

import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { zWorkspaceSnapshot } from '@/lib/api/generated/zod.gen';
import type { KeyValueStorage } from '@/lib/platform/storage/key-value-storage';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { defineStorageFormat } from '@/lib/platform/storage/storage-format';
import type { CacheScope } from '@/lib/sync/cache-scope';
import { getOpenWorkspaceKey, getSnapshotKey } from '@/lib/sync/storage-keys';

const workspaceIdFormat = defineStorageFormat(1, z.string().nullable());
export const snapshotFormat = defineStorageFormat<WorkspaceSnapshot>(1, zWorkspaceSnapshot);

type WorkspaceState = {
  /** Null while no workspace is open. */
  workspaceId: string | null;
  scope: CacheScope | null;
  snapshot: WorkspaceSnapshot | null;
  /** Whether the selected workspace and its cached snapshot have been read from storage. */
  isLoaded: boolean;
  /** Whether the server answered that the user is not a member. */
  isForbidden: boolean;
};

const INITIAL_STATE: WorkspaceState = {
  workspaceId: null,
  scope: null,
  snapshot: null,
  isLoaded: false,
  isForbidden: false,
};

export type WorkspaceStore = ReturnType<typeof createWorkspaceStore>;

/** Holds the open workspace and its snapshot. */
export function createWorkspaceStore(storage: KeyValueStorage) {
  const store = create(() => INITIAL_STATE);
  let abortController = new AbortController();

  function renewSignal(): AbortSignal {
    abortController.abort();
    abortController = new AbortController();
    return abortController.signal;
  }

  async function readValue(key: string): Promise<string | undefined> {
    return (await storage.readValues([key]).catch(logCacheError))?.[0];
  }

  async function readSelectedId(userId: string): Promise<string | null> {
    return workspaceIdFormat.parse(await readValue(getOpenWorkspaceKey(userId))) ?? null;
  }

  /** Updates the state synchronously, then loads the cached snapshot. */
  async function selectWorkspace(userId: string, workspaceId: string | null): Promise<void> {
    const signal = renewSignal();
    const scope = workspaceId === null ? null : { userId, workspaceId, signal };
    store.setState({ ...INITIAL_STATE, workspaceId, scope, isLoaded: scope === null });

    const [snapshotText] = await Promise.all([
      scope ? readValue(getSnapshotKey(scope)) : undefined,
      storage
        .writeEntries([[getOpenWorkspaceKey(userId), workspaceIdFormat.serialize(workspaceId)]])
        .catch(logCacheError),
    ]);
    if (signal.aborted || store.getState().isLoaded) return;
    store.setState({ snapshot: snapshotFormat.parse(snapshotText) ?? null, isLoaded: true });
  }

  async function saveSnapshot(scope: CacheScope, receivedSnapshot: WorkspaceSnapshot): Promise<void> {
    if (scope.signal.aborted) return;
    const previousSnapshot = store.getState().snapshot;
    // Unchanged parts keep their identity, so that a refresh does not reset an open form.
    const snapshot = replaceEqualDeep(previousSnapshot, receivedSnapshot);
    if (snapshot === previousSnapshot) return;
    store.setState({ snapshot, isLoaded: true, isForbidden: false });
    await storage.writeEntries([[getSnapshotKey(scope), snapshotFormat.serialize(snapshot)]]).catch(logCacheError);
  }

  async function markForbidden(scope: CacheScope): Promise<void> {
    if (scope.signal.aborted) return;
    store.setState({ snapshot: null, isLoaded: true, isForbidden: true });
    await storage.removeKeys([getSnapshotKey(scope)]).catch(logCacheError);
  }

  /** Aborts `scope`, which must be the current one, and returns its successor. */
  function renewScope(scope: CacheScope): CacheScope {
    const nextScope = { ...scope, signal: renewSignal() };
    store.setState({ scope: nextScope });
    return nextScope;
  }

  function resetState(): void {
    renewSignal();
    store.setState(INITIAL_STATE);
  }

  return { store, readSelectedId, selectWorkspace, saveSnapshot, markForbidden, renewScope, resetState };
}
