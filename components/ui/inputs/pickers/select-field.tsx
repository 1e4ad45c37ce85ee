import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { FieldBox, FieldFrame, type FieldProps } from '@/components/ui/inputs/field-frame';
import { SelectTrigger } from '@/components/ui/inputs/pickers/select-trigger';
import type { SelectTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { ListRow } from '@/components/ui/lists/list-row';
import { Text } from '@/components/ui/text';

type SelectRowProps<Value extends string> = Omit<SelectTriggerProps<Value>, 'children'>;

type SelectFieldProps<Value extends string> = FieldProps &
  SelectRowProps<Value> & {
    /** A filled box without a visible label. */
    isCompact?: boolean;
  };

export function SelectField<Value extends string>({
  isCompact,
  isLabelHidden = isCompact,
  isRequired,
  help,
  error,
  className,
  ...triggerProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { label, options, value, placeholder = t('field.choose') } = triggerProps;
  const selectedOption = options.find((option) => option.value === value);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isRequired={isRequired}
      help={help}
      error={error}
      className={className}
    >
      <SelectTrigger {...triggerProps}>
        <FieldBox
          hasError={Boolean(error)}
          isCompact={isCompact}
          className={isCompact ? 'justify-between gap-0 pr-1.5' : 'justify-between'}
        >
          <Text
            variant={isCompact ? 'secondary' : 'body'}
            tone={selectedOption ? 'foreground' : 'muted'}
            numberOfLines={1}
            className="shrink"
          >
            {selectedOption?.label ?? placeholder}
          </Text>
          <Icon name="expand-more" size={isCompact ? 18 : 20} tone="muted" />
        </FieldBox>
      </SelectTrigger>
    </FieldFrame>
  );
}

/** The picker as a row of a ListGroup. */
export function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const { t } = useTranslation();
  const { label, options, value, placeholder = t('field.choose') } = props;

  return (
    <SelectTrigger {...props}>
      <ListRow
        title={label}
        value={options.find((option) => option.value === value)?.label ?? placeholder}
        hasChevron
      />
    </SelectTrigger>
  );
}
