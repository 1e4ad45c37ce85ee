import { useInfiniteQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listNotifications } from '@/lib/api/generated';

export function getInboxKey(workspaceId: string) {
  return ['notifications', workspaceId, 'inbox'];
}

function useInboxQuery({ unreadOnly, enabled }: { unreadOnly: boolean; enabled: boolean }) {
  const workspaceId = useSnapshot().workspace.id;

  return useInfiniteQuery({
    queryKey: [...getInboxKey(workspaceId), { unreadOnly }],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listNotifications({ query: { workspaceId, unreadOnly, cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    gcTime: Infinity,
    meta: { persist: !unreadOnly },
  });
}

/** Offline, and until the server has answered, the unread notifications are taken from the stored full list. */
export function useInbox(isUnreadOnly = false) {
  const isOnline = useIsOnline();
  const allQuery = useInboxQuery({ unreadOnly: false, enabled: true });
  const unreadQuery = useInboxQuery({ unreadOnly: true, enabled: isUnreadOnly });
  const query = isUnreadOnly && isOnline && unreadQuery.isSuccess ? unreadQuery : allQuery;
  const pages = query.data?.pages ?? [];

  return {
    query,
    notifications: pages.flatMap((page) => page.notifications).filter(({ read }) => !(isUnreadOnly && read)),
    unreadCount: pages[0]?.unreadCount ?? 0,
  };
}
