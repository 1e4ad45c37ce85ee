import { View } from 'react-native';

import { NotificationContent } from '@/components/notifications/inbox/notification-content';
import { Divider } from '@/components/ui/divider';
import { Pressable } from '@/components/ui/pressable';
import { SectionCaption } from '@/components/ui/section-caption';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { Notification } from '@/lib/api/generated';
import { mergeClassNames } from '@/lib/ui/class-names';
import type { DayEntry } from '@/lib/ui/day-boundaries';

type InboxRowProps = DayEntry<Notification> & { onPress: () => void };

/** The rows of one day form one card, under the day's heading. */
export function InboxRow({ item: notification, isFirstOfDay, isLastOfDay, onPress }: InboxRowProps) {
  const { formatDayHeading } = useFormatter();

  return (
    <View className={mergeClassNames('gap-2', isLastOfDay && 'pb-3')}>
      {isFirstOfDay && <SectionCaption>{formatDayHeading(notification.createdAt)}</SectionCaption>}
      <View className={mergeClassNames('bg-card', isFirstOfDay && 'rounded-t-card', isLastOfDay && 'rounded-b-card')}>
        {!isFirstOfDay && <Divider className="ml-3.5" />}
        <Pressable onPress={onPress}>
          <NotificationContent {...notification} />
        </Pressable>
      </View>
    </View>
  );
}
