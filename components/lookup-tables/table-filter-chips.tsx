import { omit } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { DateFilterChip } from '@/components/records/list/date-filter-chip';
import { ActiveFilterChip, FilterChip, type FilterProps } from '@/components/records/list/filter-chip';
import { ChipRow } from '@/components/ui/inputs/chip';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Process } from '@/lib/api/generated';
import { findProcess, getFormFields } from '@/lib/snapshots/lookups';

/** A lookup table has no steps or assignees, and is filtered by its choice fields instead. */
export function TableFilterChips({ table, ...props }: FilterProps & { table: Process }) {
  const { filter, onChange } = props;
  const { t } = useTranslation('lists');
  const snapshot = useSnapshot();
  const { formatDate } = useFormatter();
  const { unreferencedBy, fieldValue } = filter;
  // A filter holds one field value.
  const choiceFields = getFormFields(snapshot, table.currentFormVersionId).filter(
    ({ key, options }) => options && (!fieldValue || fieldValue.key === key),
  );

  return (
    <ChipRow>
      {unreferencedBy && (
        <ActiveFilterChip
          label={t('coverage.filter', {
            name: findProcess(snapshot, unreferencedBy.processId)?.name,
            date: formatDate(unreferencedBy.createdFrom),
          })}
          onClear={() => onChange(omit(filter, ['unreferencedBy']))}
        />
      )}
      <ActiveFilterChip label={table.name} onClear={() => onChange({})} />
      {choiceFields.map(({ key, label, options }) => (
        <FilterChip
          key={key}
          label={label}
          properties={['fieldValue']}
          options={(options ?? []).map((value) => ({ label: value, selection: { fieldValue: { key, value } } }))}
          {...props}
        />
      ))}
      <DateFilterChip {...props} />
    </ChipRow>
  );
}
