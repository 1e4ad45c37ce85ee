import { isEqual, omit, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Chip, ChipContent } from '@/components/ui/inputs/chip';
import { SelectTrigger } from '@/components/ui/inputs/pickers/select-trigger';
import type { RecordFilter } from '@/lib/api/generated';
import type { ListOption } from '@/lib/records/presentation/filter-options';

export type FilterProps = { filter: RecordFilter; onChange: (filter: RecordFilter) => void };

export type FilterPicker = {
  label: string;
  /** The properties of the filter that this chip sets and clears. */
  properties: (keyof RecordFilter)[];
  options: ListOption<RecordFilter>[];
};

export function ActiveFilterChip({ label, onClear }: { label: string; onClear: () => void }) {
  const { t } = useTranslation('records');
  return (
    <Chip isSelected label={label} aria-label={t('filters.remove', { label })} trailingIcon="close" onPress={onClear} />
  );
}

/** A picker while `filter` has none of `properties`, and a chip that removes them otherwise. */
export function FilterChip({ label, properties, options, filter, onChange }: FilterProps & FilterPicker) {
  const selection = pick(filter, properties);

  if (Object.keys(selection).length > 0) {
    const selectedOption = options.find((option) => isEqual(option.selection, selection));
    return (
      <ActiveFilterChip label={selectedOption?.label ?? label} onClear={() => onChange(omit(filter, properties))} />
    );
  }

  return (
    <SelectTrigger
      label={label}
      options={options.map((option, index) => ({ value: String(index), label: option.label }))}
      value={null}
      isDisabled={options.length === 0}
      onChange={(index) => onChange({ ...filter, ...options[Number(index)]?.selection })}
    >
      <ChipContent label={label} trailingIcon="expand-more" />
    </SelectTrigger>
  );
}
