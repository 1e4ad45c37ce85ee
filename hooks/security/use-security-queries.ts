import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getAccessReview, getRolePreview, listPermissions, listSecurityEvents } from '@/lib/api/generated';

/** The prefix of every query about roles, permissions, members and invites. None of them is persisted. */
export const SECURITY_QUERY_KEY = 'security';

export function getPermissionsQueryKey(workspaceId: string) {
  return [SECURITY_QUERY_KEY, 'permissions', workspaceId];
}

export function usePermissions() {
  const workspaceId = useSnapshot().workspace.id;
  return useQuery({
    queryKey: getPermissionsQueryKey(workspaceId),
    queryFn: async () => (await listPermissions({ query: { workspaceId } })).data,
  });
}

export function useAccessReview(processId: string, isEnabled: boolean) {
  return useQuery({
    // A cached review can describe an earlier draft, so the entry is dropped when the sheet closes.
    queryKey: [SECURITY_QUERY_KEY, 'access-review', processId, isEnabled],
    queryFn: async () => (await getAccessReview({ path: { processId } })).data,
    enabled: isEnabled,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useRolePreview(roleId: string, processId: string) {
  return useQuery({
    queryKey: [SECURITY_QUERY_KEY, 'preview', roleId, processId],
    queryFn: async () => (await getRolePreview({ path: { processId }, query: { roleId } })).data,
    // A cached preview would briefly show a field that has been hidden since.
    gcTime: 0,
  });
}

export function useSecurityEvents() {
  const workspaceId = useSnapshot().workspace.id;
  return useInfiniteQuery({
    queryKey: [SECURITY_QUERY_KEY, 'events', workspaceId],
    queryFn: async ({ pageParam }) => (await listSecurityEvents({ query: { workspaceId, cursor: pageParam } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.events),
  });
}
