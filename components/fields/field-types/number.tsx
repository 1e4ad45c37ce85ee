import { compact, range, union } from 'es-toolkit';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import {
  type FieldDisplayProps,
  type FieldInputProps,
  type FieldPropertiesProps,
  type FieldView,
  getFrameProps,
} from '@/components/fields/field-view';
import { FormattedValue } from '@/components/fields/formatted-value';
import { NumberLiteralInput } from '@/components/fields/literal-inputs';
import { NumberField, type NumberInputValue } from '@/components/fields/number-field';
import { DefaultInput, RangeInputs } from '@/components/fields/property-inputs';
import { SelectRow } from '@/components/ui/inputs/pickers/select-field';
import { TextField } from '@/components/ui/inputs/text-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { CURRENCY_CODES } from '@/constants/currencies';

const MAX_DECIMAL_COUNT = 6;
const MAX_UNIT_LENGTH = 20;
const DECIMAL_COUNT_OPTIONS = range(MAX_DECIMAL_COUNT + 1).map((count) => ({ value: `${count}`, label: `${count}` }));

function NumberInput({ field, value, onChange, error, textInputRef }: FieldInputProps<NumberInputValue>) {
  return (
    <NumberField
      ref={textInputRef}
      value={value}
      onChange={onChange}
      decimalCount={field.decimalCount ?? undefined}
      unit={field.currency ?? field.unit ?? undefined}
      allowsNegative={(field.min ?? -Infinity) < 0}
      {...getFrameProps(field, error)}
    />
  );
}

function NumberDisplay(props: FieldDisplayProps<NumberInputValue>) {
  return <FormattedValue variant="bodyStrong" {...props} />;
}

function NumberProperties(props: FieldPropertiesProps) {
  const { field, onChange } = props;
  const { t } = useTranslation('fields');
  const [{ currencyCode: deviceCurrency }] = useLocales();
  const currencies = union(CURRENCY_CODES, compact([deviceCurrency, field.currency]));

  return (
    <>
      <RangeInputs allowsNegative labels={{ min: t('properties.min'), max: t('properties.max') }} {...props} />
      <ListGroup>
        <SelectRow
          label={t('properties.decimalCount')}
          placeholder={t('properties.anyDecimalCount')}
          options={DECIMAL_COUNT_OPTIONS}
          value={field.decimalCount?.toString()}
          onChange={(count) => onChange({ decimalCount: Number(count) })}
          onClear={() => onChange({ decimalCount: null })}
        />
        <SelectRow
          label={t('properties.currency')}
          placeholder={t('properties.none')}
          options={currencies.map((code) => ({ value: code, label: code }))}
          value={field.currency}
          onChange={(currency) => onChange({ currency, unit: null })}
          onClear={() => onChange({ currency: null })}
        />
      </ListGroup>
      {!field.currency && (
        <TextField
          label={t('properties.unit')}
          placeholder={t('properties.unitPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_UNIT_LENGTH}
          value={field.unit ?? ''}
          onChangeText={(unit) => onChange({ unit: unit.trimStart() || null })}
        />
      )}
      {!field.calculation && <DefaultInput Input={NumberInput} {...props} />}
    </>
  );
}

export const numberView: FieldView<NumberInputValue> = {
  icon: 'tag',
  Input: NumberInput,
  Display: NumberDisplay,
  Properties: NumberProperties,
  LiteralInput: NumberLiteralInput,
};
