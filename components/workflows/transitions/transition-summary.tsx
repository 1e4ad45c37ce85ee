import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { InlineIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useDescribeCondition } from '@/hooks/conditions/use-describe-condition';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldDef, Step } from '@/lib/api/generated';
import { findProcess } from '@/lib/snapshots/lookups';
import { mergeClassNames } from '@/lib/ui/class-names';
import { findActionOptions, type RecordAction } from '@/lib/workflows/actions';
import { haveSameTrigger, type EditableTransition } from '@/lib/workflows/definition';

const ACTION_TONES: Partial<Record<RecordAction, Tone>> = {
  approve: 'success',
  reject: 'danger',
  complete: 'info',
  returnToSubmitter: 'warning',
};

export function ActionBadge({ step, action }: { step: Step | undefined; action: RecordAction }) {
  const { t } = useTranslation(['records', 'approvals']);
  if (step?.automatic) return <Badge icon="bolt" label={t('approvals:step.automatic')} className="shrink-0" />;
  return (
    <Badge
      tone={ACTION_TONES[action]}
      label={findActionOptions(step, action)?.label ?? t(`actions.${action}`)}
      className="shrink-0"
    />
  );
}

function LinkBadge({ processId }: { processId: string }) {
  const { t } = useTranslation('lists');
  return <Badge icon="add" label={findProcess(useSnapshot(), processId)?.name ?? t('link.unknownTarget')} />;
}

type TransitionSummaryProps = {
  transition: EditableTransition;
  step: Step;
  stepTransitions: EditableTransition[];
  targetName: string | undefined;
  fields: FieldDef[];
};

/** The action, the condition as a sentence, and the target step. */
export function TransitionSummary({ transition, step, stepTransitions, targetName, fields }: TransitionSummaryProps) {
  const { t } = useTranslation('workflows');
  const describeCondition = useDescribeCondition(fields);
  const isLargeText = useIsLargeText();
  const hasConditionalSibling = stepTransitions.some((other) => haveSameTrigger(transition, other) && other.condition);

  return (
    <View className={mergeClassNames('flex-row items-center justify-between gap-x-2', isLargeText && 'flex-wrap')}>
      <View
        className={mergeClassNames(
          'flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5',
          isLargeText ? 'max-w-full' : 'flex-1',
        )}
      >
        <ActionBadge step={step} action={transition.action} />
        {hasConditionalSibling && (
          <Text variant="meta" tone="muted" className="max-w-full">
            {describeCondition(transition) || t('transitions.default')}
          </Text>
        )}
        {transition.linkedRecord && <LinkBadge processId={transition.linkedRecord.processId} />}
      </View>
      <View className={mergeClassNames('flex-row items-center gap-1', isLargeText ? 'max-w-full' : 'max-w-[45%]')}>
        <InlineIcon name="arrow-forward" size={15} tone="muted" />
        <Text variant="meta" numberOfLines={2} className="shrink font-semibold">
          {targetName}
        </Text>
      </View>
    </View>
  );
}
