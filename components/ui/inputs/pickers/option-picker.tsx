import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelectTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';

const PLACEHOLDER_VALUE = '';

type OptionPickerProps<Value extends string> = Pick<
  SelectTriggerProps<Value>,
  'options' | 'value' | 'onChange' | 'onClear' | 'placeholder'
> &
  Omit<PickerProps<string>, 'placeholder'> & { ref?: Ref<Picker<string>> };

/** The platform's picker over `options`, with a placeholder item while nothing is selected or `onClear` is given. */
export function OptionPicker<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  placeholder,
  ...pickerProps
}: OptionPickerProps<Value>) {
  const { t } = useTranslation();
  const selectedOption = options.find((option) => option.value === value);
  const placeholderItem = { value: PLACEHOLDER_VALUE, label: placeholder ?? t('field.choose') };
  const items = onClear || !selectedOption ? [placeholderItem, ...options] : options;

  function handleValueChange(itemValue: string) {
    const option = options.find((candidate) => candidate.value === itemValue);
    if (option) onChange(option.value);
    else onClear?.();
  }

  return (
    <Picker<string>
      selectedValue={selectedOption?.value ?? PLACEHOLDER_VALUE}
      onValueChange={handleValueChange}
      {...pickerProps}
    >
      {items.map((item, index) => (
        <Picker.Item key={index} value={item.value} label={item.label} />
      ))}
    </Picker>
  );
}
