import { omit } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TableFilterChips } from '@/components/lookup-tables/table-filter-chips';
import { DateFilterChip } from '@/components/records/list/date-filter-chip';
import { ActiveFilterChip, FilterChip, type FilterProps } from '@/components/records/list/filter-chip';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { findFilteredTable } from '@/lib/lookup-tables/entries';
import {
  listAssigneeOptions,
  listProcessOptions,
  listStatusOptions,
  listStepOptions,
} from '@/lib/records/presentation/filter-options';

const WORKFLOW_PROPERTIES = ['statuses', 'stepIds', 'myTasks', 'unassigned', 'assigneeRoleIds', 'overdue'];

export const FilterChips = memo(function FilterChips(props: FilterProps) {
  const { filter, onChange } = props;
  const { t } = useTranslation('records');
  const snapshot = useSnapshot();
  const table = findFilteredTable(snapshot, filter);
  const hasWorkflowFilter = WORKFLOW_PROPERTIES.some((property) => property in filter);
  if (table && !hasWorkflowFilter) return <TableFilterChips table={table} {...props} />;

  return (
    <ChipRow>
      <FilterChip label={t('filters.status')} properties={['statuses']} options={listStatusOptions()} {...props} />
      <FilterChip
        label={t('filters.process')}
        properties={['processIds']}
        options={listProcessOptions(snapshot)}
        {...props}
      />
      <FilterChip
        label={t('filters.step')}
        properties={['stepIds']}
        options={listStepOptions(snapshot, filter)}
        {...props}
      />
      <FilterChip
        label={t('filters.assignee')}
        properties={['myTasks', 'unassigned', 'assigneeRoleIds']}
        options={listAssigneeOptions(snapshot)}
        {...props}
      />
      <DateFilterChip {...props} />
      {filter.overdue ? (
        <ActiveFilterChip label={t('filters.overdue')} onClear={() => onChange(omit(filter, ['overdue']))} />
      ) : (
        <Chip label={t('filters.overdue')} onPress={() => onChange({ ...filter, overdue: true })} />
      )}
    </ChipRow>
  );
});
