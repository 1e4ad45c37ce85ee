import { create } from 'zustand';

import { parseApiError } from '@/lib/api/errors';
import { getWorkspaceSnapshot } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import type { KeyValueStorage } from '@/lib/platform/key-value-storage';
import { logCacheError } from '@/lib/sync/cache-scope';
import { CACHE_PREFIX } from '@/lib/sync/storage-keys';
import { createWorkspaceStore } from '@/stores/sync/create-workspace-store';

export function createSyncClient({ storage, client }: { storage: KeyValueStorage; client: Client }) {
  const workspaces = createWorkspaceStore(storage);
  const statusStore = create<{ isOnline: boolean; error: unknown }>(() => ({ isOnline: true, error: null }));
  let userId: string | null = null;

  async function refreshSnapshot(): Promise<void> {
    const { scope } = workspaces.store.getState();
    if (!scope) return;
    try {
      const path = { workspaceId: scope.workspaceId };
      const { data } = await getWorkspaceSnapshot({ client, path, signal: scope.signal });
      await workspaces.saveSnapshot(scope, data);
    } catch (error) {
      if (parseApiError(error).status === 403) await workspaces.markForbidden(scope);
      else if (!scope.signal.aborted) statusStore.setState({ error });
    }
  }

  async function selectWorkspace(workspaceId: string | null): Promise<void> {
    if (!userId) return;
    statusStore.setState({ error: null });
    await workspaces.selectWorkspace(userId, workspaceId);
    void refreshSnapshot();
  }

  async function openAccount(nextUserId: string): Promise<void> {
    userId = nextUserId;
    workspaces.resetState();
    const workspaceId = await workspaces.readSelectedId(nextUserId);
    if (userId === nextUserId && !workspaces.store.getState().scope) await selectWorkspace(workspaceId);
  }

  async function closeAccount(): Promise<void> {
    userId = null;
    workspaces.resetState();
    await storage.removeByPrefix(CACHE_PREFIX).catch(logCacheError);
  }

  return {
    workspaces,
    engine: {
      store: statusStore,
      syncNow: refreshSnapshot,
      setConnected: (isOnline: boolean) => statusStore.setState({ isOnline }),
    },
    openAccount,
    closeAccount,
    selectWorkspace,
    refreshSnapshot,
  };
}
