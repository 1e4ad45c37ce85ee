import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SortableList, type SortableItemInfo, type SortableListRef } from '@/components/ui/lists/sortable-list';
import { useEditorContext } from '@/components/workflows/editor-context';
import { WorkflowOptionInputs } from '@/components/workflows/options/workflow-options';
import { StepCard } from '@/components/workflows/steps/step-card';
import { StepMarker } from '@/components/workflows/steps/step-marker';
import { FLOATING_BUTTON_CLEARANCE } from '@/constants/layout';
import { useRenderLimit } from '@/hooks/ui/scrolling/use-render-limit';
import { ScrollToViewContext } from '@/hooks/ui/scrolling/use-scroll-container';
import type { Step } from '@/lib/api/generated';
import { getStepName, listTransitions, MAX_STEP_COUNT } from '@/lib/workflows/definition';
import { isBlocking, type DescribedIssue } from '@/lib/workflows/issues';

const FIRST_SCREEN_STEP_COUNT = 5;

/** Each new object scrolls the list: to its step, or to the header if it has none. */
export type StepHighlight = { stepId: string | undefined };

type StepListProps = { issues: DescribedIssue[]; highlight: StepHighlight | null; header: ReactElement };

export function StepList({ issues, highlight, header }: StepListProps) {
  const { definition, fields, workflow, sheet, openSheet } = useEditorContext();
  const { steps } = definition;
  const insets = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const listRef = useRef<SortableListRef<Step>>(null);
  const stepLimit = useRenderLimit(MAX_STEP_COUNT, FIRST_SCREEN_STEP_COUNT);

  const scrollToStep = useEffectEvent((stepId: string | undefined) => {
    const index = steps.findIndex(({ id }) => id === stepId);
    if (index < 0) listRef.current?.scrollToOffset({ offset: 0, animated });
    else listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated });
  });
  useEffect(() => {
    if (highlight) scrollToStep(highlight.stepId);
  }, [highlight]);

  function scrollToFooter() {
    if (steps.length > 0) listRef.current?.scrollToIndex({ index: steps.length - 1, animated });
  }

  function renderStep({ item: step, isDragging }: SortableItemInfo<Step>) {
    const stepIssues = issues.filter(({ stepId }) => stepId === step.id);
    const transitions = listTransitions(definition, step.id);
    const isBlocked = stepIssues.some(isBlocking);
    return (
      <View className="flex-row gap-2.5">
        <StepMarker
          stepNumber={step.terminal ? null : steps.filter(({ terminal }) => !terminal).indexOf(step) + 1}
          tone={isBlocked ? 'blocked' : 'regular'}
          hasLineBefore={!isDragging && step !== steps[0]}
          hasLineAfter={!isDragging && step !== steps.at(-1)}
        />
        <StepCard
          step={step}
          isStart={step.id === definition.startStepId}
          transitions={transitions}
          targetNames={transitions.map(({ toStepId }) => getStepName(steps, toStepId))}
          fields={fields}
          issues={stepIssues}
          isHighlighted={isBlocked && step.id === highlight?.stepId}
          onOpenSheet={openSheet}
        />
      </View>
    );
  }

  return (
    <SortableList
      ref={listRef}
      items={steps}
      getKey={(step) => step.id}
      renderItem={renderStep}
      rowGap={0}
      isDeferred={sheet.isOpen}
      // `scrollToIndex` needs the row to have been measured.
      initialNumToRender={stepLimit}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated })
      }
      onReorder={(reorderedSteps) => workflow.editDefinition({ ...definition, steps: reorderedSteps })}
      ListHeaderComponent={header}
      ListFooterComponent={
        <ScrollToViewContext value={scrollToFooter}>
          <WorkflowOptionInputs />
        </ScrollToViewContext>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
    />
  );
}
