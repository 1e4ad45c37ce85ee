import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConditionValueInput } from '@/components/conditions/condition-value-input';
import { IconButton } from '@/components/ui/icon-button';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import type { FieldDef } from '@/lib/api/generated';
import {
  createRow,
  getComparatorNames,
  isRowComplete,
  requiresValue,
  type ConditionRow,
} from '@/lib/expressions/condition-rows';

const MIN_INPUT_WIDTH = 84;

type ConditionRowInputProps = {
  fields: readonly FieldDef[];
  row: ConditionRow;
  rowNumber: number;
  showsError: boolean;
  onChange: (row: ConditionRow) => void;
  onRemove: () => void;
};

/** A field, a comparison and a value, which wrap onto further lines when their texts do not fit. */
export function ConditionRowInput({ fields, row, rowNumber, showsError, onChange, onRemove }: ConditionRowInputProps) {
  const { t } = useTranslation('workflows', { keyPrefix: 'conditions' });
  const fontScale = useFontScale();

  function selectField(fieldKey: string) {
    const field = fields.find(({ key }) => key === fieldKey);
    if (field && fieldKey !== row.field.key) onChange(createRow(field));
  }

  return (
    <View className="flex-row items-start">
      <View className="flex-1 flex-row flex-wrap gap-1.5">
        <SelectField
          isCompact
          label={t('field', { rowNumber })}
          options={fields.map((field) => ({ value: field.key, label: field.label }))}
          value={row.field.key}
          onChange={selectField}
          className="min-w-[32%] max-w-full grow"
        />
        <SelectField
          isCompact
          label={t('comparison', { rowNumber })}
          options={getComparatorNames(row.field).map((name) => ({ value: name, label: t(`comparators.${name}`) }))}
          value={row.comparatorName}
          onChange={(comparatorName) => onChange({ ...row, comparatorName })}
          className="min-w-[32%] max-w-full grow"
        />
        {requiresValue(row) && (
          <ConditionValueInput
            key={row.field.key}
            label={t('value', { rowNumber })}
            minWidth={MIN_INPUT_WIDTH * fontScale}
            row={row}
            error={showsError && !isRowComplete(row) ? t('missingValue') : undefined}
            onChange={(value) => onChange({ ...row, value })}
          />
        )}
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={t('remove', { rowNumber })}
        onPress={onRemove}
        className="-mr-3"
      />
    </View>
  );
}
