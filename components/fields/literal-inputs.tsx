// The inputs for the literal of a comparison, which `FieldView.LiteralInput` selects.
import { Platform, View, type KeyboardTypeOptions } from 'react-native';

import type { LiteralInputProps } from '@/components/fields/field-view';
import { NumberField } from '@/components/fields/number-field';
import { DateField } from '@/components/ui/inputs/pickers/date-field';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import type { SelectOption } from '@/components/ui/inputs/pickers/trigger-props';
import { TextField } from '@/components/ui/inputs/text-field';

const SLOT_CLASS_NAME = 'max-w-full grow';
/** The decimal keypad has no minus key, and a comparison has no room for the sign button. */
const SIGNED_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

function getText(value: LiteralInputProps['value']): string | null {
  return typeof value === 'string' ? value : null;
}

// A text input has a fixed basis, so that it does not move to the next line while the Builder types.

export function TextLiteralInput({ label, minWidth, value, error, onChange }: LiteralInputProps) {
  return (
    <View style={{ flexBasis: minWidth * 2 }} className={SLOT_CLASS_NAME}>
      <TextField
        isCompact
        autoCapitalize="none"
        label={label}
        value={getText(value) ?? ''}
        error={error}
        onChangeText={onChange}
      />
    </View>
  );
}

export function NumberLiteralInput({ field, minWidth, value, ...inputProps }: LiteralInputProps) {
  const allowsNegative = (field.min ?? -Infinity) < 0;
  return (
    <View style={{ flexBasis: minWidth }} className={SLOT_CLASS_NAME}>
      <NumberField
        isCompact
        value={typeof value === 'number' ? value : getText(value)}
        {...(allowsNegative && { inputMode: undefined, keyboardType: SIGNED_KEYBOARD_TYPE })}
        {...inputProps}
      />
    </View>
  );
}

export function DateLiteralInput({ label, minWidth, value, error, onChange }: LiteralInputProps) {
  return (
    <View style={{ minWidth }} className={SLOT_CLASS_NAME}>
      <DateField isCompact label={label} value={getText(value)} error={error} onChange={onChange} />
    </View>
  );
}

export function OptionLiteralInput(props: LiteralInputProps & { options: SelectOption[] }) {
  const { label, minWidth, options, value, error, onChange } = props;
  return (
    <View style={{ minWidth }} className={SLOT_CLASS_NAME}>
      <SelectField isCompact label={label} options={options} value={getText(value)} error={error} onChange={onChange} />
    </View>
  );
}
