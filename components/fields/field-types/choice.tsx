import { compact, intersection, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getFrameProps,
  type FieldInputProps,
  type FieldPropertiesProps,
  type FieldView,
  type LiteralInputProps,
} from '@/components/fields/field-view';
import { OptionLiteralInput } from '@/components/fields/literal-inputs';
import { DefaultInput } from '@/components/fields/property-inputs';
import { Icon } from '@/components/ui/icon';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { FieldBox, FieldFrame } from '@/components/ui/inputs/field-frame';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { TextField } from '@/components/ui/inputs/text-field';
import type { SelectOption } from '@/components/ui/inputs/pickers/trigger-props';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { Pressable } from '@/components/ui/pressable';
import { OptionSheet } from '@/components/ui/sheets/option-sheet';
import { Text } from '@/components/ui/text';
import type { FieldDef } from '@/lib/api/generated';
import { parseOptionList } from '@/lib/fields/field-types/choice';

const MAX_CHIP_COUNT = 4;

type ChoiceValue = string | string[];

function getSelectedOptions(value: ChoiceValue | null): string[] {
  return compact([value].flat());
}

/** Returns the value that selects those of `selectedOptions` that `field` offers, in the field's order. */
function buildChoiceValue(field: FieldDef, selectedOptions: string[]): ChoiceValue | null {
  const options = intersection(field.options ?? [], selectedOptions);
  return field.multiple && options.length > 0 ? options : (options[0] ?? null);
}

function getSelectOptions(field: FieldDef): SelectOption[] {
  return (field.options ?? []).map((option) => ({ value: option, label: option }));
}

function ChoiceChips({ field, value, onChange, error }: FieldInputProps<ChoiceValue>) {
  const selectedOptions = getSelectedOptions(value);

  function toggleOption(option: string) {
    if (field.multiple) onChange(buildChoiceValue(field, xor(selectedOptions, [option])));
    else onChange(option === value && !field.required ? null : option);
  }

  return (
    <FieldFrame {...getFrameProps(field, error)}>
      <View role={field.multiple ? 'group' : 'radiogroup'} aria-label={field.label}>
        <ChipRow isWrapping>
          {field.options?.map((option, index) => (
            <Chip
              key={index}
              role={field.multiple ? 'checkbox' : 'radio'}
              label={option}
              hasCheckMark
              isSelected={selectedOptions.includes(option)}
              onPress={() => toggleOption(option)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}

function SingleChoicePicker({ field, value, onChange, error }: FieldInputProps<ChoiceValue>) {
  return (
    <SelectField
      options={getSelectOptions(field)}
      value={getSelectedOptions(value)[0]}
      onChange={onChange}
      onClear={field.required ? undefined : () => onChange(null)}
      {...getFrameProps(field, error)}
    />
  );
}

function MultipleChoicePicker({ field, value, onChange, error }: FieldInputProps<ChoiceValue>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOptions = getSelectedOptions(value);
  const selectionText = selectedOptions.join(', ');

  return (
    <FieldFrame {...getFrameProps(field, error)}>
      <Pressable
        aria-label={compact([field.label, selectionText]).join(': ')}
        onPress={() => setIsSheetOpen(true)}
        className="rounded-field"
      >
        <FieldBox hasError={Boolean(error)} className="py-2.5">
          <Text tone={selectionText ? 'foreground' : 'muted'} className="flex-1">
            {selectionText || t('field.choose')}
          </Text>
          <Icon name="expand-more" size={20} tone="muted" />
        </FieldBox>
      </Pressable>
      <OptionSheet
        isMultiple
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={field.label}
        options={getSelectOptions(field)}
        values={selectedOptions}
        onValuesChange={(options) => onChange(buildChoiceValue(field, options))}
      />
    </FieldFrame>
  );
}

function ChoiceInput(props: FieldInputProps<ChoiceValue>) {
  if ((props.field.options?.length ?? 0) <= MAX_CHIP_COUNT) return <ChoiceChips {...props} />;
  return props.field.multiple ? <MultipleChoicePicker {...props} /> : <SingleChoicePicker {...props} />;
}

function ChoiceProperties(props: FieldPropertiesProps) {
  const { field, errors, onChange } = props;
  const { t } = useTranslation('fields');
  const [optionsText, setOptionsText] = useState(field.options?.join('\n') ?? '');

  /** Applies `changes` and retains as much of the default as is still valid. */
  function updateField(changes: Partial<FieldDef>) {
    const defaultOptions = getSelectedOptions(field.defaultValue as ChoiceValue | null);
    onChange({ ...changes, defaultValue: buildChoiceValue({ ...field, ...changes }, defaultOptions) });
  }

  function changeOptionsText(text: string) {
    setOptionsText(text);
    updateField({ options: parseOptionList(text) });
  }

  return (
    <>
      <TextField
        multiline
        label={t('properties.options')}
        help={t('properties.optionsHelp')}
        value={optionsText}
        onChangeText={changeOptionsText}
        error={errors.options}
      />
      <ListGroup>
        <SwitchRow
          title={t('properties.multiple')}
          value={field.multiple ?? false}
          onChange={(multiple) => updateField({ multiple })}
        />
      </ListGroup>
      {!errors.options && <DefaultInput Input={ChoiceInput} {...props} />}
    </>
  );
}

function ChoiceLiteralInput(props: LiteralInputProps) {
  return <OptionLiteralInput options={getSelectOptions(props.field)} {...props} />;
}

export const choiceView: FieldView<ChoiceValue> = {
  icon: 'list',
  Input: ChoiceInput,
  Properties: ChoiceProperties,
  LiteralInput: ChoiceLiteralInput,
};
