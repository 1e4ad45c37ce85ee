import { useNavigation } from 'expo-router';
import { getFocusedRouteNameFromRoute, useRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '@/hooks/notifications/use-inbox';
import { useInboxCommands } from '@/hooks/notifications/use-inbox-commands';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Notification } from '@/lib/api/generated';
import { usePreferencesStore } from '@/stores/preferences-store';
import { showToast, useToastStore } from '@/stores/toast-store';

const getCreationTime = (notification: Notification) => Date.parse(notification.createdAt);

/** Shows a toast when a notification arrives. */
export function useNotificationAlerts(): void {
  const { t } = useTranslation('notifications');
  const { userId } = useSnapshot().currentMember;
  const areAlertsEnabled = usePreferencesStore((state) => state.areAlertsEnabled);
  const navigation = useNavigation();
  const route = useRoute();
  const { query } = useInbox();
  const { openNotification } = useInboxCommands();
  const latestNotifications = query.data?.pages[0]?.notifications;
  const latestTimeRef = useRef<number>(undefined);

  const showAlert = useEffectEvent((newNotifications: Notification[]) => {
    // The member's own action has its own confirmation.
    const notification = newNotifications.find(({ read, actorId }) => !read && actorId !== userId);
    const isInboxOpen = navigation.isFocused() && getFocusedRouteNameFromRoute(route) === 'inbox';
    const isUndoOffered = Boolean(useToastStore.getState().toast?.onUndo);
    if (!notification || !areAlertsEnabled || isInboxOpen || isUndoOffered) return;
    showToast({
      tone: 'info',
      message: notification.text.trim() || t(`triggers.${notification.trigger}`),
      onOpen: () => openNotification(notification),
    });
  });

  useEffect(() => {
    if (!latestNotifications) return;
    const previousTime = latestTimeRef.current;
    latestTimeRef.current = Math.max(previousTime ?? 0, ...latestNotifications.map(getCreationTime));
    if (previousTime === undefined) return;
    showAlert(latestNotifications.filter((notification) => getCreationTime(notification) > previousTime));
  }, [latestNotifications]);
}
