import { View } from 'react-native';

import { OptionPicker } from '@/components/ui/inputs/pickers/option-picker';
import type { SelectTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';
import { mergeClassNames } from '@/lib/ui/class-names';

/** Covers `children` with a transparent `<select>`, so that the browser provides the menu and keyboard handling. */
export function SelectTrigger<Value extends string>({
  label,
  children,
  isDisabled,
  className,
  ...pickerProps
}: SelectTriggerProps<Value>) {
  const colors = useThemeColors();

  return (
    <View
      aria-disabled={isDisabled}
      className={mergeClassNames('focus-ring-within rounded-field', isDisabled && 'opacity-40', className)}
    >
      <View aria-hidden>{children}</View>
      <OptionPicker
        aria-label={label}
        enabled={!isDisabled}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
          color: colors.foreground,
          backgroundColor: colors.card,
        }}
        {...pickerProps}
      />
    </View>
  );
}
