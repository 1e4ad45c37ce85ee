import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TriggerIcon } from '@/components/notifications/trigger-icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { Notification } from '@/lib/api/generated';

type NotificationContentProps = Pick<Notification, 'text' | 'trigger' | 'action' | 'recordNumber' | 'read'> & {
  createdAt: string | number;
};

export function NotificationContent({
  text,
  trigger,
  action,
  recordNumber,
  createdAt,
  read,
}: NotificationContentProps) {
  const { t } = useTranslation('notifications');
  const { formatTime } = useFormatter();

  return (
    <View className="flex-row items-start gap-3 px-3.5 py-3">
      <TriggerIcon trigger={trigger} action={action} />
      <View className="flex-1 gap-0.5">
        <Text variant="secondary" className={read ? 'font-normal' : 'font-semibold'}>
          {text.trim() || t(`triggers.${trigger}`)}
        </Text>
        <Text variant="meta" tone="muted">
          {`${recordNumber} · ${formatTime(createdAt)}`}
        </Text>
      </View>
      <View className="w-2 pt-1.5">
        {!read && <View role="img" aria-label={t('inbox.unread')} className="h-2 w-2 rounded-full bg-brand" />}
      </View>
    </View>
  );
}
