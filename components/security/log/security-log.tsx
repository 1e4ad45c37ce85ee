import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SecurityEventCard } from '@/components/security/log/security-event-card';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { Spinner } from '@/components/ui/feedback/spinner';
import { VirtualList } from '@/components/ui/lists/virtual-list';
import { SectionCaption } from '@/components/ui/section-caption';
import { refreshSecurityData } from '@/hooks/security/use-security-mutation';
import { useSecurityEvents } from '@/hooks/security/use-security-queries';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { markDayBoundaries } from '@/lib/ui/day-boundaries';

export function SecurityLog() {
  const { t } = useTranslation('security');
  const { formatDayHeading } = useFormatter();
  const eventsQuery = useSecurityEvents();

  function loadNextPage() {
    if (eventsQuery.hasNextPage && !eventsQuery.isFetching) void eventsQuery.fetchNextPage();
  }

  return (
    <QueryContent query={eventsQuery}>
      {(events) =>
        events.length === 0 ? (
          <EmptyState icon="history" title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
        ) : (
          <VirtualList
            // No row is focusable, so a keyboard could not scroll the list otherwise.
            tabIndex={0}
            data={markDayBoundaries(events, ({ createdAt }) => createdAt)}
            keyExtractor={(entry) => entry.item.id}
            onRefresh={refreshSecurityData}
            onEndReached={loadNextPage}
            ListFooterComponent={<View className="pt-4">{eventsQuery.isFetchingNextPage && <Spinner />}</View>}
            renderItem={({ item: { item: event, isFirstOfDay } }) => (
              <View className="gap-2">
                {isFirstOfDay && <SectionCaption>{formatDayHeading(event.createdAt)}</SectionCaption>}
                <SecurityEventCard event={event} />
              </View>
            )}
          />
        )
      }
    </QueryContent>
  );
}
