import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useEditorContext } from '@/components/workflows/editor-context';
import { useDescribeCondition } from '@/hooks/conditions/use-describe-condition';
import type { Transition } from '@/lib/api/generated';
import { getFieldLabel } from '@/lib/expressions/describe-expression';
import { getReferencedKeys } from '@/lib/expressions/referenced-keys';
import { isBlank } from '@/lib/fields/blank-values';
import type { FieldValues } from '@/lib/fields/values';
import { attachExpression, getStepName } from '@/lib/workflows/definition';

type TransitionOutcomeProps = { transition: Transition; values: FieldValues; isSelected: boolean };

/** Says whether a simulation took `transition`, and why. */
export function TransitionOutcome({ transition, values, isSelected }: TransitionOutcomeProps) {
  const { t } = useTranslation('workflows', { keyPrefix: 'simulation' });
  const { fields, draft } = useEditorContext();
  const describeCondition = useDescribeCondition(fields);
  const { expression } = attachExpression(draft, transition);
  const blankKeys = expression ? getReferencedKeys(expression).filter((key) => isBlank(values[key])) : [];

  return (
    <View className="flex-row gap-2">
      <InlineIcon name={isSelected ? 'check-circle' : 'block'} size={18} tone={isSelected ? 'success' : 'muted'} />
      <View className="flex-1">
        <Text variant="label" tone={isSelected ? 'foreground' : 'muted'}>
          {t(isSelected ? 'selected' : 'skipped', { target: getStepName(draft.steps, transition.toStepId) })}
        </Text>
        {expression && (
          <Text variant="meta" tone="muted">
            {t(isSelected ? 'conditionTrue' : 'conditionFalse', { condition: describeCondition({ expression }) })}
          </Text>
        )}
        {blankKeys.map((key) => (
          <Text key={key} variant="meta" tone="warning">
            {t('blankField', { field: getFieldLabel(fields, key) })}
          </Text>
        ))}
      </View>
    </View>
  );
}
