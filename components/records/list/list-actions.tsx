import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { ListMenu } from '@/components/records/list/list-menu';
import { SortButton } from '@/components/records/list/sort-button';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { RecordFilter, RecordSort } from '@/lib/api/generated';
import { listSortOptions } from '@/lib/records/presentation/filter-options';

type ListActionsProps = {
  title: string | undefined;
  filter: RecordFilter;
  sort: RecordSort;
  onSortChange: (sort: RecordSort) => void;
  hasMenu: boolean;
};

/** The buttons in the header of a record list. */
export const ListActions = memo(function ListActions({ title, filter, sort, onSortChange, hasMenu }: ListActionsProps) {
  const { t } = useTranslation('records');
  const snapshot = useSnapshot();

  return (
    <>
      <SortButton options={listSortOptions(snapshot, filter)} sort={sort} onChange={onSortChange} />
      <ExportButton title={title ?? t('list.title')} filter={filter} sort={sort} />
      {hasMenu && <ListMenu />}
    </>
  );
});
