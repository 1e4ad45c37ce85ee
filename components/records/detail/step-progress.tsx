import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { LocalRecord } from '@/lib/records/local-record';
import { findWorkflowVersion } from '@/lib/snapshots/lookups';
import { mergeClassNames } from '@/lib/ui/class-names';
import { getExpectedSteps } from '@/lib/workflows/expected-steps';

/** With more steps, their names do not fit side by side on a phone. */
const MAX_LABELLED_STEP_COUNT = 5;
/** With more steps, the gaps would take most of the bar. */
const MAX_SEGMENT_COUNT = 20;
const CURRENT_STEP_CLASS_NAMES = { open: 'bg-brand', done: 'bg-success', rejected: 'bg-danger' };

export function StepProgress({ record }: { record: LocalRecord }) {
  const { t } = useTranslation('records');
  const isLargeText = useIsLargeText();
  const workflowVersion = findWorkflowVersion(useSnapshot(), record.workflowVersionId);
  if (!workflowVersion || record.isReturned || record.status === 'listed' || record.status === 'withdrawn') return null;

  const { steps, currentIndex } = getExpectedSteps(workflowVersion, record.currentStepId, record.values);
  const currentClassName = CURRENT_STEP_CLASS_NAMES[record.status];
  const hasLabels = steps.length <= MAX_LABELLED_STEP_COUNT && !isLargeText;
  const summary = t('detail.progress', {
    number: currentIndex + 1,
    total: steps.length,
    name: steps[currentIndex]?.name,
  });

  function getSegmentClassName(index: number): string {
    if (index === currentIndex) return currentClassName;
    return index < currentIndex ? 'bg-success' : 'bg-border';
  }

  if (steps.length > MAX_SEGMENT_COUNT) {
    return (
      <View accessible role="img" aria-label={summary} className="gap-1.5">
        <View className="h-[5px] flex-row overflow-hidden rounded-full bg-border">
          <View style={{ width: `${(100 * currentIndex) / steps.length}%` }} className="bg-success" />
          <View style={{ width: `${100 / steps.length}%` }} className={currentClassName} />
        </View>
        <Text variant="caption">{summary}</Text>
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={summary} className="gap-1.5">
      <View className="flex-row gap-1">
        {steps.map((step, index) => (
          <View key={step.id} className="flex-1 gap-1.5">
            <View className={mergeClassNames('h-[5px] rounded-full', getSegmentClassName(index))} />
            {hasLabels && (
              <Text
                variant="caption"
                tone={index === currentIndex ? 'foreground' : 'muted'}
                numberOfLines={2}
                className={mergeClassNames(index !== currentIndex && 'font-normal')}
              >
                {step.name}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!hasLabels && <Text variant="caption">{summary}</Text>}
    </View>
  );
}
