import { isEqual } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchApprovalButton } from '@/components/approvals/batch-approval-button';
import { EmptyList } from '@/components/records/list/empty-list';
import { FilterChips } from '@/components/records/list/filter-chips';
import { ListActions } from '@/components/records/list/list-actions';
import { NewRecordButton } from '@/components/records/list/new-record-button';
import { RecordList } from '@/components/records/list/record-list';
import { SearchField } from '@/components/ui/inputs/search-field';
import { Screen, type ScreenProps } from '@/components/ui/layout/screen';
import { useRecordList } from '@/hooks/records/use-record-list';
import { MAX_SEARCH_TEXT_LENGTH, useSearchText } from '@/hooks/search/use-search-text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canStartProcess } from '@/lib/access/process-access';
import type { RecordFilter } from '@/lib/api/generated';
import { getDefaultSort } from '@/lib/lookup-tables/entries';
import { listSortOptions } from '@/lib/records/presentation/filter-options';
import { DEFAULT_RECORD_SORT } from '@/lib/records/sort-records';

type RecordListScreenProps = Pick<ScreenProps, 'title' | 'back'> & { initialFilter?: RecordFilter };

export function RecordListScreen({ title, back, initialFilter = {} }: RecordListScreenProps) {
  const { t } = useTranslation('records');
  const snapshot = useSnapshot();
  const [selectedFilter, setSelectedFilter] = useState(initialFilter);
  const [selectedSort, setSelectedSort] = useState(() => getDefaultSort(snapshot, initialFilter));
  const { typedText, setTypedText, searchText } = useSearchText();

  const filter = useMemo(
    () => ({ ...selectedFilter, ...(searchText && { searchText }) }),
    [selectedFilter, searchText],
  );
  // The header's buttons look the same for every search text, so the results are rendered first.
  const deferredFilter = useDeferredValue(filter);
  // A sort by a field ends when the list is no longer limited to that field's process.
  const sort = useMemo(() => {
    const isAvailable = listSortOptions(snapshot, selectedFilter).some(({ selection }) =>
      isEqual(selection, selectedSort),
    );
    return isAvailable ? selectedSort : DEFAULT_RECORD_SORT;
  }, [snapshot, selectedFilter, selectedSort]);
  const list = useRecordList(filter, sort);
  const startableProcesses = useMemo(
    () =>
      snapshot.processes.filter(
        (process) =>
          canStartProcess(snapshot, process) && (filter.processIds?.includes(process.id) ?? !process.isLookupTable),
      ),
    [snapshot, filter.processIds],
  );
  const canSubmit = startableProcesses.length > 0 && !filter.deleted;

  function resetFilter() {
    setSelectedFilter(initialFilter);
    setTypedText('');
  }

  return (
    <Screen
      title={title ?? t('list.title')}
      back={back}
      isScrollable={false}
      actions={
        <ListActions title={title} filter={deferredFilter} sort={sort} onSortChange={setSelectedSort} hasMenu={!back} />
      }
      floatingButton={canSubmit && <NewRecordButton label={t('list.newRecord')} processes={startableProcesses} />}
    >
      <SearchField
        placeholder={t('list.search')}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
      />
      <FilterChips filter={selectedFilter} onChange={setSelectedFilter} />
      {filter.myTasks && <BatchApprovalButton tasks={list.records} />}
      <RecordList
        // A new query starts at the top of the list.
        key={JSON.stringify([selectedFilter, sort])}
        list={list}
        sort={sort}
        searchText={searchText}
        emptyState={
          <EmptyList
            isFiltered={Object.keys(filter).some((property) => property !== 'processIds')}
            isOffline={list.isOffline}
            canSubmit={canSubmit}
            onResetFilter={isEqual(filter, initialFilter) ? undefined : resetFilter}
          />
        }
      />
    </Screen>
  );
}
