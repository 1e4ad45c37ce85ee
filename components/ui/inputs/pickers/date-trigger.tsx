import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { DateTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useResolvedTheme, useThemeColors } from '@/hooks/ui/use-theme-colors';
import {
  clampCalendarDate,
  getCurrentCalendarDate,
  parseCalendarDate,
  serializeCalendarDate,
} from '@/lib/formatting/calendar-dates';

/** Opens the platform's calendar when `children` is pressed: a dialog on Android, and a sheet on iOS. */
export function DateTrigger({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  isDisabled,
  className,
  children,
}: DateTriggerProps) {
  const { t } = useTranslation();
  const { locale, formatCalendarDate } = useFormatter();
  const theme = useResolvedTheme();
  const colors = useThemeColors();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const dateRange = {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };

  function commitDate(date: Date) {
    setSheetDate(null);
    onChange(serializeCalendarDate(date));
  }

  function openCalendar() {
    const initialDate = parseCalendarDate(
      clampCalendarDate(value || getCurrentCalendarDate(), minimumDate, maximumDate),
    );
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
      DateTimePickerAndroid.open({
        mode: 'date',
        value: initialDate,
        onValueChange: (_, date) => commitDate(date),
        ...dateRange,
      });
    } else {
      setSheetDate(initialDate);
    }
  }

  return (
    <View className={className}>
      <Pressable
        aria-label={label}
        aria-valuetext={value ? formatCalendarDate(value) : undefined}
        disabled={isDisabled}
        onPress={openCalendar}
      >
        {children}
      </Pressable>
      <Sheet
        isOpen={sheetDate !== null}
        onClose={() => setSheetDate(null)}
        title={label}
        footer={sheetDate && <Button label={t('actions.done')} onPress={() => commitDate(sheetDate)} />}
      >
        <View className="-mx-4 items-center">
          {sheetDate && (
            <DateTimePicker
              mode="date"
              display="inline"
              value={sheetDate}
              onValueChange={(_, date) => setSheetDate(date)}
              locale={locale}
              themeVariant={theme}
              accentColor={colors.accent}
              {...dateRange}
            />
          )}
        </View>
      </Sheet>
    </View>
  );
}
