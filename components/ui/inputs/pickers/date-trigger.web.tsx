import { View } from 'react-native';

import type { DateTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { isCalendarDate } from '@/lib/formatting/calendar-dates';
import { mergeClassNames } from '@/lib/ui/class-names';

/** Covers `children` with a transparent date input, so that the browser provides the calendar. */
export function DateTrigger({
  label,
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  isDisabled,
  className,
  children,
}: DateTriggerProps) {
  function handleChange(inputValue: string) {
    if (isCalendarDate(inputValue)) onChange(inputValue);
    else if (inputValue === '') onClear?.();
  }

  return (
    <View
      aria-disabled={isDisabled}
      className={mergeClassNames('focus-ring-within rounded-field', isDisabled && 'opacity-40', className)}
    >
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        disabled={isDisabled}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onChange={(event) => handleChange(event.target.value)}
        className="absolute h-full w-full opacity-0 web:cursor-pointer"
      />
    </View>
  );
}
