import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConditionPicker } from '@/components/conditions/condition-picker';
import { ConditionTextInput } from '@/components/conditions/condition-text-input';
import { Button } from '@/components/ui/button';
import { InlineIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ConditionEditorController } from '@/hooks/conditions/use-condition-editor';
import { useDescribeCondition } from '@/hooks/conditions/use-describe-condition';

type ConditionEditorProps = { editor: ConditionEditorController; label: string };

/** Edits a condition with pickers or as text, and reads it back as a sentence. */
export function ConditionEditor({ editor, label }: ConditionEditorProps) {
  const { t } = useTranslation('workflows', { keyPrefix: 'conditions' });
  const { fields, rows, expression, check } = editor;
  const describeCondition = useDescribeCondition(fields);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="label" className="max-w-full">
          {label}
        </Text>
        <Button
          variant="plain"
          size="compact"
          label={t(rows ? 'editAsText' : 'editWithPickers')}
          isDisabled={!editor.canToggleMode}
          onPress={editor.toggleMode}
          className="-my-3 max-w-full py-3"
        />
      </View>
      {rows ? (
        <ConditionPicker fields={fields} value={rows} showsErrors={editor.isSubmitted} onChange={editor.changeRows} />
      ) : (
        <ConditionTextInput editor={editor} />
      )}
      {expression && !check?.issues.length ? (
        <View className="flex-row gap-2 rounded-field bg-info-tint px-3 py-2.5">
          <InlineIcon name="alt-route" size={18} tone="info" />
          <Text aria-live="polite" variant="label" tone="info" className="flex-1">
            {t('summary', { condition: describeCondition({ expression }) })}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
