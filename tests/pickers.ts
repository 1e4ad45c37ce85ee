import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { DateTrigger } from '@/components/ui/inputs/pickers/date-trigger';
import { SelectTrigger } from '@/components/ui/inputs/pickers/select-trigger';
import type { SelectOption } from '@/components/ui/inputs/pickers/trigger-props';
import { parseCalendarDate } from '@/lib/formatting/calendar-dates';

function findTrigger<Props>(triggerType: ComponentType<Props>, label: string) {
  return waitFor(() => {
    const trigger = screen.UNSAFE_getAllByType(triggerType).findLast((candidate) => candidate.props.label === label);
    if (!trigger) throw new Error(`No ${triggerType.name} has label=${label}.`);
    return trigger;
  });
}

/** Selects `optionLabel` in the SelectField named `label`, on either platform. */
export async function selectOption(label: string, optionLabel: string): Promise<void> {
  const trigger = await findTrigger(SelectTrigger, label);
  const option = trigger.props.options.find((candidate: SelectOption) => candidate.label === optionLabel);
  if (!option) throw new Error(`The picker with label=${label} has no option with optionLabel=${optionLabel}.`);

  await userEvent.press(within(trigger).getByRole('combobox'));
  fireEvent(await waitFor(() => within(trigger).UNSAFE_getByType(Picker)), 'valueChange', option.value);
  if (Platform.OS === 'ios') await userEvent.press(within(trigger).getByRole('button', { name: 'Done' }));
}

/** Selects `calendarDate` (`YYYY-MM-DD`) in the DateField named `label`, on either platform. */
export async function selectDate(label: string, calendarDate: string): Promise<void> {
  const trigger = await findTrigger(DateTrigger, label);
  const date = parseCalendarDate(calendarDate);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };

  await userEvent.press(within(trigger).getByRole('button', { name: label }));
  if (Platform.OS === 'android') {
    await act(async () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date));
  } else {
    fireEvent(await waitFor(() => within(trigger).UNSAFE_getByType(DateTimePicker)), 'valueChange', event, date);
    await userEvent.press(within(trigger).getByRole('button', { name: 'Done' }));
  }
}
