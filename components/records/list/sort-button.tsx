import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SelectTrigger } from '@/components/ui/inputs/pickers/select-trigger';
import type { RecordSort } from '@/lib/api/generated';
import type { ListOption } from '@/lib/records/presentation/filter-options';

type SortButtonProps = { options: ListOption<RecordSort>[]; sort: RecordSort; onChange: (sort: RecordSort) => void };

export function SortButton({ options, sort, onChange }: SortButtonProps) {
  const { t } = useTranslation('records');

  return (
    <SelectTrigger
      label={t('sorts.label')}
      options={options.map((option, index) => ({ value: String(index), label: option.label }))}
      value={String(options.findIndex((option) => isEqual(option.selection, sort)))}
      onChange={(index) => onChange(options[Number(index)]?.selection ?? sort)}
    >
      <View className="m-0.5 h-10 w-10 items-center justify-center rounded-full bg-card">
        <Icon name="swap-vert" />
      </View>
    </SelectTrigger>
  );
}
