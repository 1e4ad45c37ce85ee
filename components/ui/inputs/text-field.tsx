import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { FieldBox, FieldFrame, splitFieldProps, type BoxedFieldProps } from '@/components/ui/inputs/field-frame';
import { useAutoFocus } from '@/hooks/ui/use-auto-focus';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';
import { mergeClassNames } from '@/lib/ui/class-names';

export type TextFieldProps = BoxedFieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** Rendered inside the box after the text, such as a unit or a plain Button. */
    trailing?: ReactNode;
    /** Masks the text and adds a button that reveals it. */
    isPassword?: boolean;

    isDisabled?: boolean;
  };

export function TextField(props: TextFieldProps) {
  const { label, isRequired, help, error } = props;
  const { frameProps, boxProps, controlProps } = splitFieldProps(props);
  const { ref, autoFocus, trailing, isPassword, isDisabled, onFocus, onBlur, ...inputProps } = controlProps;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const focusProps = useAutoFocus(ref, autoFocus);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordProps: TextInputProps = isPassword
    ? { secureTextEntry: !isPasswordVisible, autoCapitalize: 'none', autoCorrect: false }
    : {};

  return (
    <FieldFrame {...frameProps}>
      <FieldBox {...boxProps} isFocused={isFocused} className={isDisabled ? 'opacity-60' : undefined}>
        <TextInput
          aria-label={label}
          aria-required={isRequired}
          aria-invalid={Boolean(error)}
          aria-disabled={isDisabled}
          accessibilityHint={error ?? (isRequired ? t('field.required') : help)}
          editable={!isDisabled}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClassNames(
            'min-w-0 flex-1 self-stretch px-0 py-2 font-normal text-input text-foreground web:outline-none',
            inputProps.multiline && 'max-h-56 min-h-24 py-3 web:[field-sizing:content]',
          )}
          {...focusProps}
          {...passwordProps}
          {...inputProps}
        />
        {trailing}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'visibility-off' : 'visibility'}
            label={t(isPasswordVisible ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            className="-mr-3"
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}
