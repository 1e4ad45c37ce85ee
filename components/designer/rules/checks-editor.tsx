import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RuleEditorProps } from '@/components/designer/rules/rule-editor-props';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { TextField } from '@/components/ui/inputs/text-field';
import type { FieldCheck } from '@/lib/api/generated';
import { buildCheck, listCheckComparators, listComparableFields } from '@/lib/designer/rules/checks';

const MAX_CHECK_COUNT = 5;
const MAX_MESSAGE_LENGTH = 200;

export function ChecksEditor({ field, fields, error, onChange }: RuleEditorProps) {
  const { t } = useTranslation(['designer', 'workflows']);
  const checks = field.checks ?? [];
  const otherFields = listComparableFields(fields, field);
  const [firstField] = otherFields;
  if (!firstField && checks.length === 0) return null;

  function changeChecks(nextChecks: FieldCheck[]) {
    onChange({ checks: nextChecks.length > 0 ? nextChecks : null });
  }

  function renderCheck(check: FieldCheck, index: number) {
    const number = index + 1;
    const updateCheck = (changes: Partial<FieldCheck>) =>
      changeChecks(checks.map((other) => (other === check ? { ...check, ...changes } : other)));

    return (
      <View key={index} className="flex-row items-start pb-1">
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap gap-1.5">
            <SelectField
              isCompact
              label={t('checks.comparison', { number })}
              options={listCheckComparators(field).map(({ name, operator }) => ({
                value: operator,
                label: t(`workflows:conditions.comparators.${name}`),
              }))}
              value={check.operator}
              onChange={(operator) => updateCheck({ operator })}
              className="max-w-full grow"
            />
            <SelectField
              isCompact
              label={t('checks.field', { number })}
              options={otherFields.map(({ key, label }) => ({ value: key, label }))}
              value={check.fieldKey}
              onChange={(fieldKey) => updateCheck({ fieldKey })}
              className="max-w-full grow"
            />
          </View>
          <TextField
            isLabelHidden
            label={t('checks.message', { number })}
            placeholder={t('checks.messagePlaceholder')}
            value={check.message}
            onChangeText={(message) => updateCheck({ message })}
            maxLength={MAX_MESSAGE_LENGTH}
            enterKeyHint="done"
          />
        </View>
        <IconButton
          variant="plain"
          icon="close"
          label={t('checks.remove', { number })}
          onPress={() => changeChecks(checks.filter((other) => other !== check))}
          className="-mr-3"
        />
      </View>
    );
  }

  return (
    <FieldFrame label={t('checks.label')} error={error}>
      {checks.map(renderCheck)}
      {firstField && checks.length < MAX_CHECK_COUNT && !error && (
        <Button
          variant="plain"
          icon="add"
          label={t('checks.add')}
          onPress={() => changeChecks([...checks, buildCheck(firstField)])}
          className="-mt-1 gap-1 self-start"
        />
      )}
    </FieldFrame>
  );
}
