import type { Picker } from '@react-native-picker/picker';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { OptionPicker } from '@/components/ui/inputs/pickers/option-picker';
import type { SelectTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';

/** Opens the platform's picker when `children` is pressed: a dialog on Android, and a wheel in a sheet on iOS. */
export function SelectTrigger<Value extends string>({
  label,
  children,
  isDisabled,
  className,
  ...pickerProps
}: SelectTriggerProps<Value>) {
  const { options, value, onChange, onClear, placeholder } = pickerProps;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const dialogPickerRef = useRef<Picker<string>>(null);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const [wheelValue, setWheelValue] = useState<Value>();
  const selectedOption = options.find((option) => option.value === value);

  function openPicker() {
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
      dialogPickerRef.current?.focus();
    } else {
      setWheelValue((selectedOption ?? options[0])?.value);
      setIsWheelOpen(true);
    }
  }

  function commitWheelValue() {
    setIsWheelOpen(false);
    if (wheelValue === undefined) onClear?.();
    else if (wheelValue !== value) onChange(wheelValue);
  }

  return (
    <View className={className}>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedOption?.label}
        disabled={isDisabled}
        onPress={openPicker}
      >
        {children}
      </Pressable>
      {Platform.OS === 'android' ? (
        <View aria-hidden className="pointer-events-none absolute inset-0 opacity-0">
          <OptionPicker ref={dialogPickerRef} mode="dialog" prompt={label} {...pickerProps} />
        </View>
      ) : (
        <Sheet
          isOpen={isWheelOpen}
          onClose={() => setIsWheelOpen(false)}
          title={label}
          isScrollable={false}
          footer={<Button label={t('actions.done')} onPress={commitWheelValue} />}
        >
          <OptionPicker
            options={options}
            value={wheelValue}
            onChange={setWheelValue}
            onClear={onClear && (() => setWheelValue(undefined))}
            placeholder={placeholder}
            itemStyle={{ color: colors.foreground }}
          />
        </Sheet>
      )}
    </View>
  );
}
