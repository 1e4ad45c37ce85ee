import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldInputProps, FieldPropertiesProps } from '@/components/fields/field-view';
import { NumberField } from '@/components/fields/number-field';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { ListGroup } from '@/components/ui/lists/list-group';

type RangeInputsProps = FieldPropertiesProps & { labels: { min: string; max: string }; allowsNegative?: boolean };

/** Edits `min` and `max`. Text that is not a number is reported as NaN, which `validateDefinition` refuses. */
export function RangeInputs({ field, errors, onChange, labels, allowsNegative }: RangeInputsProps) {
  return (
    <View className="flex-row gap-3">
      {(['min', 'max'] as const).map((bound) => (
        <NumberField
          key={bound}
          label={labels[bound]}
          value={field[bound] ?? null}
          onChange={(value) => onChange({ [bound]: typeof value === 'string' ? NaN : value })}
          allowsNegative={allowsNegative}
          error={errors[bound]}
          className="flex-1"
        />
      ))}
    </View>
  );
}

type DefaultInputProps<Value> = FieldPropertiesProps & { Input: ComponentType<FieldInputProps<Value>>; label?: string };

/** Edits `defaultValue` with the field's own input. */
export function DefaultInput<Value>({ field, errors, onChange, Input, label }: DefaultInputProps<Value>) {
  const { t } = useTranslation('fields');
  return (
    <Input
      field={{ ...field, label: label ?? t('properties.default'), required: false, helpText: null }}
      value={(field.defaultValue ?? null) as Value | null}
      onChange={(defaultValue) => onChange({ defaultValue })}
      error={errors.defaultValue}
    />
  );
}

type DynamicDefaultInputProps = DefaultInputProps<string> & {
  /** Names the choice of one fixed value. */
  label: string;
  /** The default that is resolved when a form opens, such as "today". */
  dynamicOption: { value: string; label: string; help?: string };
};

/** Edits a `defaultValue` that is absent, dynamic or fixed. `Input` must be a row. */
export function DynamicDefaultInput({ dynamicOption, ...inputProps }: DynamicDefaultInputProps) {
  const { field, onChange, label } = inputProps;
  const { t } = useTranslation('fields');
  const [mode, setMode] = useState<'none' | 'dynamic' | 'fixed'>(() => {
    if (!field.defaultValue) return 'none';
    return field.defaultValue === dynamicOption.value ? 'dynamic' : 'fixed';
  });

  return (
    <FieldFrame label={t('properties.default')} help={mode === 'dynamic' ? dynamicOption.help : undefined}>
      <SegmentedControl
        label={t('properties.default')}
        options={[
          { value: 'none', label: t('properties.none') },
          { value: 'dynamic', label: dynamicOption.label },
          { value: 'fixed', label },
        ]}
        value={mode}
        onChange={(nextMode) => {
          setMode(nextMode);
          onChange({ defaultValue: nextMode === 'dynamic' ? dynamicOption.value : null });
        }}
      />
      {mode === 'fixed' && (
        <ListGroup>
          <DefaultInput {...inputProps} />
        </ListGroup>
      )}
    </FieldFrame>
  );
}
