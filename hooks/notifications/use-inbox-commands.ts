import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { getInboxKey } from '@/hooks/notifications/use-inbox';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { parseApiError } from '@/lib/api/errors';
import { markAllNotificationsRead, markNotificationRead, type InboxPage, type Notification } from '@/lib/api/generated';
import { markPagesRead } from '@/lib/notifications/inbox-pages';
import { useAuthStore } from '@/stores/auth-store';

/** A notification shows as read at once. Offline, the request is repeated until it reaches the server. */
export function useInboxCommands() {
  const { workspace, currentMember } = useSnapshot();
  const { openRecord } = useRecordNavigation();
  const queryClient = useQueryClient();
  const queryKey = getInboxKey(workspace.id);

  const { mutate } = useMutation({
    async mutationFn(sendRequest: () => Promise<unknown>) {
      // A retry can run after another account has signed in.
      if (useAuthStore.getState().user?.id === currentMember.userId) await sendRequest();
    },
    retry: (_, error) => parseApiError(error).isNetworkError,
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });

  function markCachedPagesRead(notificationId?: string) {
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData<InfiniteData<InboxPage>>(
      { queryKey },
      (data) => data && { ...data, pages: markPagesRead(data.pages, notificationId) },
    );
  }

  return {
    openNotification({ id: notificationId, recordId, read }: Notification) {
      openRecord(recordId);
      if (read) return;
      markCachedPagesRead(notificationId);
      mutate(() => markNotificationRead({ path: { notificationId } }));
    },
    /** Notifications that arrive after `createdUntil` stay unread. */
    markAllRead(createdUntil: string | undefined) {
      markCachedPagesRead();
      mutate(() => markAllNotificationsRead({ body: { workspaceId: workspace.id, createdUntil } }));
    },
  };
}
