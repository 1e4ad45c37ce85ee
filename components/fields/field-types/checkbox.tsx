import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  FieldDisplayProps,
  FieldInputProps,
  FieldPropertiesProps,
  FieldView,
} from '@/components/fields/field-view';
import { FormattedValue } from '@/components/fields/formatted-value';
import { RowFrame } from '@/components/fields/row-frame';
import { InlineIcon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';

function CheckboxInput({ field, value, onChange, error }: FieldInputProps<boolean>) {
  return (
    <RowFrame field={field} error={error}>
      <SwitchRow title={field.label} isRequired={field.required} value={value === true} onChange={onChange} />
    </RowFrame>
  );
}

function CheckboxDisplay({ field, value }: FieldDisplayProps<boolean>) {
  return (
    <View className="flex-row items-center gap-1.5">
      {value && <InlineIcon name="check-circle" size={18} tone="success" />}
      <FormattedValue field={field} value={value} />
    </View>
  );
}

function CheckboxProperties({ field, onChange }: FieldPropertiesProps) {
  const { t } = useTranslation('fields');
  return (
    <ListGroup>
      <SwitchRow
        title={t('properties.checkedByDefault')}
        value={field.defaultValue === true}
        onChange={(isChecked) => onChange({ defaultValue: isChecked || null })}
      />
    </ListGroup>
  );
}

export const checkboxView: FieldView<boolean> = {
  icon: 'check-box',
  isRow: true,
  Input: CheckboxInput,
  Display: CheckboxDisplay,
  Properties: CheckboxProperties,
};
