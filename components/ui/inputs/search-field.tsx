import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useSurfaceClassName } from '@/hooks/ui/use-surface-class-name';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';
import { mergeClassNames } from '@/lib/ui/class-names';

type SearchFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ className, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const surfaceClassName = useSurfaceClassName();

  return (
    <View
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-2 rounded-field pl-3',
        surfaceClassName,
        className,
      )}
    >
      <Icon name="search" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        className="min-w-0 flex-1 self-stretch px-0 py-2 font-normal text-input text-foreground web:outline-none"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="cancel"
          label={t('field.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
