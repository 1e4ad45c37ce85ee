import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxRow } from '@/components/notifications/inbox/inbox-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { Spinner } from '@/components/ui/feedback/spinner';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { Screen } from '@/components/ui/layout/screen';
import { VirtualList } from '@/components/ui/lists/virtual-list';
import { useInbox } from '@/hooks/notifications/use-inbox';
import { useInboxCommands } from '@/hooks/notifications/use-inbox-commands';
import { markDayBoundaries } from '@/lib/ui/day-boundaries';

export function InboxScreen() {
  const { t } = useTranslation(['notifications', 'common']);
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const { query, notifications, unreadCount } = useInbox(isUnreadOnly);
  const { openNotification, markAllRead } = useInboxCommands();
  const { refetch } = query;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const emptyState = isUnreadOnly ? (
    <EmptyState
      icon="done-all"
      tone="success"
      title={t('inbox.allReadTitle')}
      message={t('inbox.allReadMessage')}
      secondaryAction={{ label: t('inbox.showAll'), onPress: () => setIsUnreadOnly(false) }}
    />
  ) : (
    <EmptyState icon="notifications" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
  );

  return (
    <Screen
      title={t('common:tabs.inbox')}
      titleAccessory={
        unreadCount > 0 && (
          <Button
            variant="plain"
            label={t('inbox.markAllRead')}
            onPress={() => markAllRead(notifications[0]?.createdAt)}
          />
        )
      }
      isScrollable={notifications.length === 0}
      onRefresh={refetch}
    >
      <ChipRow>
        <Chip label={t('inbox.all')} isSelected={!isUnreadOnly} onPress={() => setIsUnreadOnly(false)} />
        <Chip
          label={unreadCount > 0 ? `${t('inbox.unread')} · ${unreadCount}` : t('inbox.unread')}
          isSelected={isUnreadOnly}
          onPress={() => setIsUnreadOnly(true)}
        />
      </ChipRow>
      <QueryContent query={query} isAvailableOffline>
        {() =>
          notifications.length === 0 ? (
            emptyState
          ) : (
            <VirtualList
              // The other filter starts at the top of the list.
              key={String(isUnreadOnly)}
              data={markDayBoundaries(notifications, ({ createdAt }) => createdAt)}
              keyExtractor={(entry) => entry.item.id}
              renderItem={({ item: entry }) => <InboxRow {...entry} onPress={() => openNotification(entry.item)} />}
              ItemSeparatorComponent={null}
              ListFooterComponent={query.isFetchingNextPage ? <Spinner tone="muted" /> : null}
              onRefresh={refetch}
              onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
              onEndReachedThreshold={2}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
