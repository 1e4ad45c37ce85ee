import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConditionRowInput } from '@/components/conditions/condition-row-input';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { Text } from '@/components/ui/text';
import type { FieldDef } from '@/lib/api/generated';
import { createRow, suggestField, type ConditionRow, type ConditionRows } from '@/lib/expressions/condition-rows';

type ConditionPickerProps = {
  fields: readonly FieldDef[];
  value: ConditionRows;
  /** Marks the rows that lack a value. */
  showsErrors: boolean;
  onChange: (value: ConditionRows) => void;
};

export function ConditionPicker({ fields, value: { operator, rows }, showsErrors, onChange }: ConditionPickerProps) {
  const { t } = useTranslation('workflows', { keyPrefix: 'conditions' });
  const suggestedField = suggestField(fields, rows);
  const changeRows = (nextRows: ConditionRow[]) => onChange({ operator, rows: nextRows });

  if (!suggestedField) {
    return (
      <Text variant="meta" tone="muted">
        {t('noFields')}
      </Text>
    );
  }

  return (
    <View className="gap-2">
      {rows.map((row, index) => (
        <ConditionRowInput
          // A removal shifts the rows, so every row remounts and no input keeps another row's typed text.
          key={`${rows.length}/${index}`}
          fields={fields}
          row={row}
          rowNumber={index + 1}
          showsError={showsErrors}
          onChange={(nextRow) => changeRows(rows.map((other) => (other === row ? nextRow : other)))}
          onRemove={() => changeRows(rows.filter((other) => other !== row))}
        />
      ))}
      <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Button
          variant="plain"
          icon="add"
          label={t('add')}
          onPress={() => changeRows([...rows, createRow(suggestedField)])}
          className="gap-1"
        />
        {rows.length > 1 && (
          <SegmentedControl
            isCompact
            label={t('logicalOperator')}
            options={[
              { value: 'and', label: t('matchAll') },
              { value: 'or', label: t('matchAny') },
            ]}
            value={operator}
            onChange={(nextOperator) => onChange({ operator: nextOperator, rows })}
          />
        )}
      </View>
    </View>
  );
}
