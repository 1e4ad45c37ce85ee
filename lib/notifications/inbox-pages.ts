import type { InboxPage } from '@/lib/api/generated';

/** Marks the unread notification with `notificationId` as read, or every notification without it. */
export function markPagesRead(pages: InboxPage[], notificationId?: string): InboxPage[] {
  return pages.map((page) => ({
    ...page,
    unreadCount: notificationId ? Math.max(0, page.unreadCount - 1) : 0,
    notifications: page.notifications.map((notification) =>
      !notificationId || notification.id === notificationId ? { ...notification, read: true } : notification,
    ),
  }));
}
