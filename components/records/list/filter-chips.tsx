import { omit, partition } from 'es-toolkit';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TableFilterChips } from '@/components/lookup-tables/table-filter-chips';
import { DateFilterChip } from '@/components/records/list/date-filter-chip';
import { FieldValueChip } from '@/components/records/list/field-value-chip';
import {
  ActiveFilterChip,
  FilterChip,
  type FilterPicker,
  type FilterProps,
} from '@/components/records/list/filter-chip';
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
  const [initialFilter] = useState(filter);
  const table = findFilteredTable(snapshot, filter);
  const hasWorkflowFilter = WORKFLOW_PROPERTIES.some((property) => property in filter);
  if (table && !hasWorkflowFilter) return <TableFilterChips table={table} {...props} />;

  const pickers: FilterPicker[] = [
    { label: t('filters.status'), properties: ['statuses'], options: listStatusOptions() },
    { label: t('filters.process'), properties: ['processIds'], options: listProcessOptions(snapshot) },
    { label: t('filters.step'), properties: ['stepIds'], options: listStepOptions(snapshot, filter) },
    {
      label: t('filters.assignee'),
      properties: ['myTasks', 'unassigned', 'assigneeRoleIds'],
      options: listAssigneeOptions(snapshot),
    },
  ];
  // The filters that the list was opened with come first. The order then stays, so that no chip moves under a finger.
  const [initialPickers, otherPickers] = partition(pickers, ({ properties }) =>
    properties.some((property) => property in initialFilter),
  );
  const renderPicker = (picker: FilterPicker) => <FilterChip key={picker.properties[0]} {...picker} {...props} />;
  const overdueChip = filter.overdue ? (
    <ActiveFilterChip label={t('filters.overdue')} onClear={() => onChange(omit(filter, ['overdue']))} />
  ) : (
    <Chip label={t('filters.overdue')} onPress={() => onChange({ ...filter, overdue: true })} />
  );

  return (
    <ChipRow>
      {filter.fieldValue && (
        <FieldValueChip
          processId={initialFilter.processIds?.[0]}
          fieldValue={filter.fieldValue}
          onClear={() => onChange(omit(filter, ['fieldValue']))}
        />
      )}
      {initialFilter.overdue && overdueChip}
      {initialPickers.map(renderPicker)}
      {otherPickers.map(renderPicker)}
      <DateFilterChip {...props} />
      {!initialFilter.overdue && overdueChip}
    </ChipRow>
  );
});
