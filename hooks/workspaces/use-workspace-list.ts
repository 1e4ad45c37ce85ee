import { queryOptions, useQuery } from '@tanstack/react-query';

import { listWorkspaces } from '@/lib/api/generated';
import { queryClient } from '@/lib/api/query-client';
import { evictWorkspace } from '@/stores/workspace-store';

const workspaceListQuery = queryOptions({
  queryKey: ['workspaces'],
  queryFn: async ({ signal }) => (await listWorkspaces({ signal })).data,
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
