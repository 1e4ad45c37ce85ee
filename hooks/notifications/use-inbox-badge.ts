import { useInbox } from '@/hooks/notifications/use-inbox';
import { usePreferencesStore } from '@/stores/preferences-store';

/** Returns the unread count, or undefined if it is zero or alerts are disabled. */
export function useInboxBadge(): number | undefined {
  const areAlertsEnabled = usePreferencesStore((state) => state.areAlertsEnabled);
  const { unreadCount } = useInbox();
  return areAlertsEnabled && unreadCount > 0 ? unreadCount : undefined;
}
