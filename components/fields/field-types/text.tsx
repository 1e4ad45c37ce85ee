import { useTranslation } from 'react-i18next';

import {
  type FieldInputProps,
  type FieldPropertiesProps,
  type FieldView,
  getFrameProps,
} from '@/components/fields/field-view';
import { DefaultInput, RangeInputs } from '@/components/fields/property-inputs';
import { TextField } from '@/components/ui/inputs/text-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';

function TextValueInput({ field, value, onChange, error, textInputRef }: FieldInputProps<string>) {
  return (
    <TextField
      ref={textInputRef}
      value={value ?? ''}
      onChangeText={onChange}
      multiline={field.multiline}
      {...getFrameProps(field, error)}
    />
  );
}

function TextProperties(props: FieldPropertiesProps) {
  const { t } = useTranslation('fields');
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('properties.multiline')}
          value={props.field.multiline ?? false}
          onChange={(multiline) => props.onChange({ multiline })}
        />
      </ListGroup>
      <RangeInputs labels={{ min: t('properties.minLength'), max: t('properties.maxLength') }} {...props} />
      <DefaultInput Input={TextValueInput} {...props} />
    </>
  );
}

export const textView: FieldView<string> = { icon: 'short-text', Input: TextValueInput, Properties: TextProperties };
