import { useTranslation } from 'react-i18next';

import { InlineIcon } from '@/components/ui/icon';
import { FieldFrame, splitFieldProps, type BoxedFieldProps } from '@/components/ui/inputs/field-frame';
import { PickerBox } from '@/components/ui/inputs/pickers/picker-box';
import { SelectTrigger } from '@/components/ui/inputs/pickers/select-trigger';
import type { SelectTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { ListRow } from '@/components/ui/lists/list-row';

type SelectRowProps<Value extends string> = Omit<SelectTriggerProps<Value>, 'children'>;

function findSelectedLabel<Value extends string>({ options, value }: SelectRowProps<Value>): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

export function SelectField<Value extends string>(props: BoxedFieldProps & SelectRowProps<Value>) {
  const { t } = useTranslation();
  const { label, isCompact, placeholder = t('field.choose') } = props;
  const { frameProps, boxProps, controlProps } = splitFieldProps(props);

  return (
    <FieldFrame {...frameProps}>
      <SelectTrigger label={label} {...controlProps}>
        <PickerBox
          valueText={findSelectedLabel(props)}
          placeholder={placeholder}
          className={isCompact ? 'gap-0 pr-1.5' : undefined}
          {...boxProps}
        >
          <InlineIcon name="expand-more" size={isCompact ? 18 : 20} tone="muted" />
        </PickerBox>
      </SelectTrigger>
    </FieldFrame>
  );
}

/** The picker as a row of a ListGroup. */
export function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const { t } = useTranslation();
  const { label, placeholder = t('field.choose') } = props;

  return (
    <SelectTrigger {...props}>
      <ListRow title={label} value={findSelectedLabel(props) ?? placeholder} hasChevron />
    </SelectTrigger>
  );
}
