import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { DateTrigger } from '@/components/ui/inputs/pickers/date-trigger';
import { FieldBox, FieldFrame, type FieldProps } from '@/components/ui/inputs/field-frame';
import type { DateTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { ListRow } from '@/components/ui/lists/list-row';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';

type DateRowProps = Omit<DateTriggerProps, 'children'> & { placeholder?: string; isRequired?: boolean };

function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <View className="absolute inset-y-0 right-1 justify-center">
      <IconButton variant="plain" icon="cancel" label={t('field.clearValue', { label })} onPress={onPress} />
    </View>
  );
}

export function DateField({
  isCompact,
  isLabelHidden = isCompact,
  isRequired,
  help,
  error,
  className,
  placeholder,
  ...triggerProps
}: FieldProps & DateRowProps & { isCompact?: boolean }) {
  const { label, value, onClear, isDisabled } = triggerProps;
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const isClearable = onClear !== undefined && Boolean(value) && !isDisabled;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isRequired={isRequired}
      help={help}
      error={error}
      className={className}
    >
      <View>
        <DateTrigger {...triggerProps}>
          <FieldBox
            hasError={Boolean(error)}
            isCompact={isCompact}
            className={isClearable ? 'pr-11' : 'justify-between'}
          >
            <Text
              variant={isCompact ? 'secondary' : 'body'}
              tone={value ? 'foreground' : 'muted'}
              numberOfLines={1}
              className="shrink"
            >
              {value ? formatCalendarDate(value) : (placeholder ?? t('field.chooseDate'))}
            </Text>
            {!isClearable && !isCompact && <Icon name="event" size={20} tone="muted" />}
          </FieldBox>
        </DateTrigger>
        {isClearable && <ClearButton label={label} onPress={onClear} />}
      </View>
    </FieldFrame>
  );
}

/** The date picker as a row of a ListGroup. */
export function DateRow({ placeholder, isRequired, ...triggerProps }: DateRowProps) {
  const { label, value, onClear, isDisabled } = triggerProps;
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const isClearable = onClear !== undefined && Boolean(value) && !isDisabled;

  return (
    <View>
      <DateTrigger {...triggerProps}>
        <ListRow
          title={label}
          isRequired={isRequired}
          value={value ? formatCalendarDate(value) : (placeholder ?? t('field.choose'))}
          hasChevron={!isClearable}
          className={isClearable ? 'pr-11' : undefined}
        />
      </DateTrigger>
      {isClearable && <ClearButton label={label} onPress={onClear} />}
    </View>
  );
}
