import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/inputs/text-field';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { DecimalSeparatorContext } from '@/hooks/ui/use-formatter';
import { formatNumberText, parseNumberText, toggleSign } from '@/lib/fields/number-text';

/** A number, or the typed text while that is not a valid number. */
export type NumberInputValue = number | string;

type NumberFieldProps = Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'trailing'
> & {
  value: NumberInputValue | null;
  onChange: (value: NumberInputValue | null) => void;
  /** The text is padded to this many decimals when the input loses the focus. */
  decimalCount?: number;
  unit?: string;
  /** Adds a button that toggles the sign, because the decimal keypad has no minus key. */
  allowsNegative?: boolean;
};

/** An input for a number in the device's locale. */
export function NumberField({
  ref,
  value,
  onChange,
  decimalCount,
  unit,
  allowsNegative,
  error,
  ...textFieldProps
}: NumberFieldProps) {
  const { t } = useTranslation('fields');
  const decimalSeparator = useContext(DecimalSeparatorContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  const text =
    typedText ?? (typeof value === 'number' ? formatNumberText(value, decimalSeparator, decimalCount) : (value ?? ''));
  const syntaxError = typeof value === 'string' && !isFocused ? t('issues.invalidNumber') : undefined;

  function changeText(nextText: string) {
    setTypedText(nextText);
    onChange(nextText.trim() === '' ? null : (parseNumberText(nextText, decimalSeparator) ?? nextText));
  }

  /** Replaces valid text by the formatted value, which shows the user how it was understood. */
  function handleBlur() {
    setIsFocused(false);
    if (value === null || Number.isFinite(value)) setTypedText(null);
  }

  function handleSignPress() {
    changeText(toggleSign(text));
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      value={text}
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      error={error ?? syntaxError}
      trailing={
        <>
          {unit ? (
            <Text tone="muted" numberOfLines={1} className="max-w-[40%]">
              {unit}
            </Text>
          ) : null}
          {allowsNegative && (
            <Pressable
              aria-label={t('number.toggleSign')}
              tabIndex={-1}
              onPress={handleSignPress}
              className="-mr-3 min-h-11 w-11 items-center justify-center rounded-field"
            >
              <Text variant="subheading" tone="muted" className="font-normal">
                ±
              </Text>
            </Pressable>
          )}
        </>
      }
      {...textFieldProps}
    />
  );
}
