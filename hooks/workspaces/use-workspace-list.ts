import { queryOptions, useQuery } from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';

import { listWorkspaces, type WorkspaceSummary } from '@/lib/api/generated';
import { queryClient } from '@/lib/api/query-client';
import { evictClosedWorkspace, evictWorkspace } from '@/stores/workspace-store';

const WORKSPACE_LIST_KEY = ['workspaces'];

/** Only the open workspace syncs, so this list is how the device learns of a removal from another one. */
async function fetchWorkspaces(signal: AbortSignal): Promise<WorkspaceSummary[]> {
  const { data: workspaces } = await listWorkspaces({ signal });
  const previousWorkspaces = queryClient.getQueryData<WorkspaceSummary[]>(WORKSPACE_LIST_KEY) ?? [];
  const removedWorkspaces = differenceBy(previousWorkspaces, workspaces, ({ id }) => id);
  await Promise.all(removedWorkspaces.map(({ id }) => evictClosedWorkspace(id)));
  return workspaces;
}

const workspaceListQuery = queryOptions({
  queryKey: WORKSPACE_LIST_KEY,
  queryFn: ({ signal }) => fetchWorkspaces(signal),
  gcTime: Infinity,
  meta: { persist: true },
});

/** The signed-in user's workspaces. Offline, `data` is the list that was loaded last. */
export function useWorkspaceList() {
  return useQuery(workspaceListQuery);
}

export function refreshWorkspaceList(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: workspaceListQuery.queryKey });
}

/** Closes the open workspace after the user has left or deleted it, and removes it from the list. */
export function closeRemovedWorkspace(workspaceId: string): Promise<void> {
  queryClient.setQueryData(workspaceListQuery.queryKey, (workspaces) =>
    workspaces?.filter((workspace) => workspace.id !== workspaceId),
  );
  return evictWorkspace();
}
