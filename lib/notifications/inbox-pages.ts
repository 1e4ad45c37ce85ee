import { isSameDay } from 'date-fns/isSameDay';

import type { InboxPage, Notification } from '@/lib/api/generated';

export type InboxItem = { notification: Notification; isFirstOfDay: boolean; isLastOfDay: boolean };

export function buildInboxItems(notifications: readonly Notification[]): InboxItem[] {
  return notifications.map((notification, index) => {
    const isOtherDay = (other?: Notification) => !other || !isSameDay(other.createdAt, notification.createdAt);
    return {
      notification,
      isFirstOfDay: isOtherDay(notifications[index - 1]),
      isLastOfDay: isOtherDay(notifications[index + 1]),
    };
  });
}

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
