import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow, SwitchRow } from '@/components/ui/lists/list-row';
import { useEditorContext } from '@/components/workflows/editor-context';
import type { StepOptionProps } from '@/components/workflows/options/option-props';
import type { StepField } from '@/lib/api/generated';
import { getFieldLabel } from '@/lib/expressions/describe-expression';

export function StepFieldOptions({ options: { stepFields }, onChange }: StepOptionProps) {
  const { t } = useTranslation('approvals', { keyPrefix: 'step' });
  const { fields } = useEditorContext();
  const unusedFields = fields.filter((field) => !field.calculation && !stepFields.some(({ key }) => key === field.key));

  function renderStepField(stepField: StepField) {
    const label = getFieldLabel(fields, stepField.key);
    const changeField = (changes: Partial<StepField>) =>
      onChange({ stepFields: stepFields.map((other) => (other === stepField ? { ...other, ...changes } : other)) });
    const removeField = () => onChange({ stepFields: stepFields.filter((other) => other !== stepField) });

    return (
      <ListGroup key={stepField.key}>
        <ListRow
          leading={<Icon name="edit-note" tone="accent" />}
          title={label}
          accessory={
            <IconButton variant="plain" icon="close" label={t('removeField', { label })} onPress={removeField} />
          }
        />
        <SwitchRow
          title={t('requiredField')}
          value={stepField.required ?? false}
          onChange={(required) => changeField({ required })}
        />
        <SwitchRow
          title={t('stepOnlyField')}
          value={stepField.isStepOnly ?? false}
          onChange={(isStepOnly) => changeField({ isStepOnly })}
        />
      </ListGroup>
    );
  }

  return (
    <View className="gap-2">
      <SelectField
        label={t('fields')}
        placeholder={t('addField')}
        options={unusedFields.map(({ key, label }) => ({ value: key, label }))}
        value={null}
        isDisabled={unusedFields.length === 0}
        onChange={(key) => onChange({ stepFields: [...stepFields, { key }] })}
      />
      {stepFields.map(renderStepField)}
    </View>
  );
}
