import { useTranslation } from 'react-i18next';

import type { FieldInputProps, FieldPropertiesProps, FieldView } from '@/components/fields/field-view';
import { DateLiteralInput } from '@/components/fields/literal-inputs';
import { DynamicDefaultInput } from '@/components/fields/property-inputs';
import { RowFrame } from '@/components/fields/row-frame';
import { DateRow } from '@/components/ui/inputs/pickers/date-field';
import { TODAY_DEFAULT } from '@/lib/fields/field-types/date';

function DateInput({ field, value, onChange, error }: FieldInputProps<string>) {
  return (
    <RowFrame field={field} error={error}>
      <DateRow
        label={field.label}
        isRequired={field.required}
        value={value}
        onChange={onChange}
        onClear={field.required ? undefined : () => onChange(null)}
      />
    </RowFrame>
  );
}

function DateProperties(props: FieldPropertiesProps) {
  const { t } = useTranslation('fields');
  return (
    <DynamicDefaultInput
      Input={DateInput}
      label={t('properties.fixedDate')}
      dynamicOption={{ value: TODAY_DEFAULT, label: t('properties.today') }}
      {...props}
    />
  );
}

export const dateView: FieldView<string> = {
  icon: 'event',
  isRow: true,
  Input: DateInput,
  Properties: DateProperties,
  LiteralInput: DateLiteralInput,
};
