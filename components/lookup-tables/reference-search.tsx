import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ProcessIcon } from '@/components/processes/process-icon';
import { Banner } from '@/components/ui/feedback/banner';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/inputs/search-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useRecordList } from '@/hooks/records/use-record-list';
import { MAX_SEARCH_TEXT_LENGTH, useSearchText } from '@/hooks/search/use-search-text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import type { Process } from '@/lib/api/generated';
import { getDefaultSort, listSummaryTexts } from '@/lib/lookup-tables/entries';
import { getRecordTitle } from '@/lib/records/record-title';

const MAX_ROW_COUNT = 30;

type ReferenceSearchProps = { table: Process; value: string | null; onSelect: (recordId: string) => void };

export function ReferenceSearch({ table, value, onSelect }: ReferenceSearchProps) {
  const { t } = useTranslation(['lists', 'common', 'records']);
  const snapshot = useSnapshot();
  const { typedText, setTypedText, searchText } = useSearchText();
  const filter = useMemo(() => ({ processIds: [table.id], searchText }), [table.id, searchText]);
  const sort = useMemo(() => getDefaultSort(snapshot, filter), [snapshot, filter]);
  const { records, isLoading, isOffline, error, refetch } = useRecordList(filter, sort);
  const offlineNote = isOffline && !table.isAvailableOffline ? t('records:list.offlineNote') : undefined;

  function renderResults() {
    if (isLoading) return <SkeletonList />;
    if (records.length === 0) {
      const title = t(searchText ? 'common:field.noMatches' : 'reference.emptyList');
      return !error && <EmptyState icon="search-off" tone="neutral" title={title} message={offlineNote} />;
    }
    return (
      <ListGroup footnote={records.length > MAX_ROW_COUNT ? t('common:field.moreOptions') : offlineNote}>
        {records.slice(0, MAX_ROW_COUNT).map((record) => (
          <ListRow
            key={record.id}
            role="radio"
            aria-checked={record.id === value}
            leading={<ProcessIcon process={table} size="medium" />}
            title={getRecordTitle(snapshot, record)}
            subtitle={compact([record.recordNumber, ...listSummaryTexts(snapshot, record)]).join(' · ')}
            trailing={record.id === value && <Icon name="check-circle" tone="accent" />}
            hasChevron={false}
            onPress={() => onSelect(record.id)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('common:actions.search')}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />}
      {/* A fixed height keeps the search field stationary while the results change. */}
      <ScrollView keyboardShouldPersistTaps="handled" className="h-96">
        {renderResults()}
      </ScrollView>
    </>
  );
}
