import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordCard } from '@/components/records/record-card';
import { Banner } from '@/components/ui/feedback/banner';
import { ErrorState } from '@/components/ui/feedback/error-state';
import { OfflineState } from '@/components/ui/feedback/offline-state';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { Spinner } from '@/components/ui/feedback/spinner';
import { VirtualList } from '@/components/ui/lists/virtual-list';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import type { useRecordList } from '@/hooks/records/use-record-list';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { getErrorMessage } from '@/lib/api/errors';
import type { RecordSort } from '@/lib/api/generated';
import { buildListItems, type RecordListItem } from '@/lib/records/presentation/list-items';

function ListItem({ item }: { item: RecordListItem }) {
  const { formatDayHeading } = useFormatter();
  if (item.type === 'heading') return <SectionCaption>{formatDayHeading(item.timestamp)}</SectionCaption>;
  return <RecordCard record={item.record} timestamp={item.timestamp} />;
}

const renderItem = ({ item }: { item: RecordListItem }) => <ListItem item={item} />;

type RecordListProps = {
  list: ReturnType<typeof useRecordList>;
  sort: RecordSort;
  searchText: string;
  emptyState: ReactElement;
};

export function RecordList({ list, sort, searchText, emptyState }: RecordListProps) {
  const { t } = useTranslation('records');
  const items = useMemo(() => buildListItems(list.records, sort), [list.records, sort]);

  if (list.needsConnection) return <OfflineState onRetry={list.refetch} />;
  if (list.isLoading) return <SkeletonList />;
  if (items.length === 0) {
    return list.error ? <ErrorState message={getErrorMessage(list.error)} onRetry={list.refetch} /> : emptyState;
  }

  return (
    <>
      {list.error && <Banner tone="danger" message={getErrorMessage(list.error)} onRetry={list.refetch} />}
      <VirtualList
        data={items}
        contentKey={searchText}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onRefresh={list.refetch}
        onEndReached={list.fetchNextPage}
        onEndReachedThreshold={2}
        ListFooterComponent={
          <View className="items-center pt-4">
            {list.isFetchingNextPage && <Spinner tone="muted" />}
            {list.isOffline && (
              <Text variant="meta" tone="muted" className="text-center">
                {t('list.offlineNote')}
              </Text>
            )}
          </View>
        }
      />
    </>
  );
}
