import { syncClient } from '@/stores/sync/sync-client';

export const useWorkspaceStore = syncClient.workspaces.store;

/** Selects the workspace synchronously, and resolves once its cached snapshot, if there is one, is loaded. */
export function openWorkspace(workspaceId: string): Promise<void> {
  return syncClient.selectWorkspace(workspaceId);
}

export function closeWorkspace(): Promise<void> {
  return syncClient.selectWorkspace(null);
}

export const { evictWorkspace } = syncClient;

/** Fetches the open workspace's snapshot. It never rejects: after a failure the cached snapshot stays in use. */
export const refreshSnapshot = syncClient.refreshSnapshot;
