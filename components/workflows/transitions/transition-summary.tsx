import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useEditorContext } from '@/components/workflows/editor-context';
import { useDescribeCondition } from '@/hooks/conditions/use-describe-condition';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { findProcess } from '@/lib/snapshots/lookups';
import type { Action } from '@/lib/workflows/actions';
import { getStepName, haveSameTrigger, type EditableTransition } from '@/lib/workflows/definition';

const ACTION_TONES = { approve: 'success', reject: 'danger', complete: 'info' } as const;

export function ActionBadge({ action }: { action: Action }) {
  const { t } = useTranslation('records');
  return <Badge tone={ACTION_TONES[action]} label={t(`actions.${action}`)} className="shrink-0" />;
}

function LinkBadge({ processId }: { processId: string }) {
  const { t } = useTranslation('lists');
  return <Badge icon="add" label={findProcess(useSnapshot(), processId)?.name ?? t('link.unknownTarget')} />;
}

/** The action, the condition as a sentence, and the target step. */
export function TransitionSummary({ transition }: { transition: EditableTransition }) {
  const { t } = useTranslation('workflows');
  const { fields, definition } = useEditorContext();
  const describeCondition = useDescribeCondition(fields);
  const hasConditionalSibling = definition.transitions.some(
    (other) => haveSameTrigger(transition, other) && other.condition,
  );

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
        <ActionBadge action={transition.action} />
        {hasConditionalSibling && (
          <Text variant="meta" tone="muted" className="max-w-full">
            {describeCondition(transition) || t('transitions.default')}
          </Text>
        )}
        {transition.linkedRecord && <LinkBadge processId={transition.linkedRecord.processId} />}
      </View>
      <View className="max-w-[45%] flex-row items-center gap-1">
        <Icon name="arrow-forward" size={15} tone="muted" />
        <Text variant="meta" numberOfLines={2} className="shrink font-semibold">
          {getStepName(definition.steps, transition.toStepId)}
        </Text>
      </View>
    </View>
  );
}
