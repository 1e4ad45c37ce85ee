import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { DateTrigger } from '@/components/ui/inputs/pickers/date-trigger';
import { FieldFrame, splitFieldProps, type BoxedFieldProps } from '@/components/ui/inputs/field-frame';
import { PickerBox } from '@/components/ui/inputs/pickers/picker-box';
import type { DateTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { ListRow } from '@/components/ui/lists/list-row';
import { useFormatter } from '@/hooks/ui/use-formatter';

type DateRowProps = Omit<DateTriggerProps, 'children'> & { placeholder?: string; isRequired?: boolean };

function canClearDate({ value, onClear, isDisabled }: DateRowProps): boolean {
  return onClear !== undefined && Boolean(value) && !isDisabled;
}

/** While the date can be cleared, a button covers the end of `children`. */
function ClearableDateTrigger(props: DateTriggerProps) {
  const { t } = useTranslation();
  const { label, onClear } = props;
  return (
    <View>
      <DateTrigger {...props} />
      {onClear && canClearDate(props) && (
        <View className="absolute inset-y-0 right-1 justify-center">
          <IconButton variant="plain" icon="cancel" label={t('field.clearValue', { label })} onPress={onClear} />
        </View>
      )}
    </View>
  );
}

export function DateField({ placeholder, ...props }: BoxedFieldProps & DateRowProps) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { label, value, isCompact } = props;
  const { frameProps, boxProps, controlProps } = splitFieldProps(props);
  const isClearable = canClearDate(props);

  return (
    <FieldFrame {...frameProps}>
      <ClearableDateTrigger label={label} {...controlProps}>
        <PickerBox
          valueText={value ? formatCalendarDate(value) : undefined}
          placeholder={placeholder ?? t('field.chooseDate')}
          className={isClearable ? 'pr-11' : undefined}
          {...boxProps}
        >
          {!isClearable && !isCompact && <Icon name="event" size={20} tone="muted" />}
        </PickerBox>
      </ClearableDateTrigger>
    </FieldFrame>
  );
}

/** The date picker as a row of a ListGroup. */
export function DateRow({ placeholder, isRequired, ...triggerProps }: DateRowProps) {
  const { label, value } = triggerProps;
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const isClearable = canClearDate(triggerProps);

  return (
    <ClearableDateTrigger {...triggerProps}>
      <ListRow
        title={label}
        isRequired={isRequired}
        value={value ? formatCalendarDate(value) : (placeholder ?? t('field.choose'))}
        hasChevron={!isClearable}
        className={isClearable ? 'pr-11' : undefined}
      />
    </ClearableDateTrigger>
  );
}
