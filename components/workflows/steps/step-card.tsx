import { compact, isEqual, sortBy, uniqBy } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DragHandle } from '@/components/ui/lists/sortable-list';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { SheetRequest } from '@/components/workflows/editor-context';
import { IssueMessage } from '@/components/workflows/steps/issue-message';
import { TransitionSummary } from '@/components/workflows/transitions/transition-summary';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldDef, Step } from '@/lib/api/generated';
import { describeAssignee } from '@/lib/approvals/describe-step';
import { mergeClassNames } from '@/lib/ui/class-names';
import type { EditableTransition } from '@/lib/workflows/definition';
import { describeDueTime } from '@/lib/workflows/due-time';
import { isBlocking, type DescribedIssue } from '@/lib/workflows/issues';

type StepCardProps = {
  step: Step;
  isStart: boolean;
  transitions: EditableTransition[];
  /** The names of the steps to which `transitions` lead, in the same order. */
  targetNames: string[];
  fields: FieldDef[];
  issues: DescribedIssue[];
  isHighlighted: boolean;
  onOpenSheet: (request: SheetRequest) => void;
};

/** Its props are compared by value, because each save replaces every step of the workflow. */
export const StepCard = memo(function StepCard(props: StepCardProps) {
  const { step, isStart, transitions, targetNames, fields, issues, isHighlighted, onOpenSheet } = props;
  const { t } = useTranslation('workflows');
  const snapshot = useSnapshot();
  const hasAlternatives = uniqBy(transitions, ({ action }) => action).length < transitions.length;
  const summary = compact([
    isStart && t('steps.start'),
    step.terminal && t('steps.terminal'),
    describeAssignee(snapshot, step, fields),
    step.dueHours && describeDueTime(step.dueHours),
  ]).join(' · ');

  return (
    <Card
      role="group"
      aria-label={isHighlighted ? t('steps.highlighted', { name: step.name }) : step.name}
      className={mergeClassNames(
        'mb-2 flex-1 border-[1.5px] border-transparent px-3 py-1',
        issues.some(isBlocking) && 'border-danger',
        isHighlighted && 'bg-danger-tint',
      )}
    >
      <View className="flex-row items-center gap-2">
        <Pressable
          aria-label={t('steps.edit', { name: step.name, summary })}
          onPress={() => onOpenSheet({ type: 'step', step })}
          className="-ml-2 min-h-11 flex-1 rounded-field py-1.5 pl-2"
        >
          <Text variant="bodyStrong">{step.name}</Text>
          <Text variant="meta" tone="muted">
            {summary}
          </Text>
        </Pressable>
        <DragHandle label={step.name} />
      </View>
      {sortBy(issues, [(issue) => Number(!isBlocking(issue))]).map((issue, index) => (
        <IssueMessage key={index} issue={issue} onInvite={(roleId) => onOpenSheet({ type: 'invite', roleId })} />
      ))}
      {transitions.map((transition, index) => (
        <Pressable
          key={index}
          accessibilityHint={t('transitions.editHint')}
          onPress={() => onOpenSheet({ type: 'transition', step, transition })}
          className="min-h-11 justify-center border-t border-border/50 py-2"
        >
          <TransitionSummary
            transition={transition}
            step={step}
            stepTransitions={transitions}
            targetName={targetNames[index]}
            fields={fields}
          />
        </Pressable>
      ))}
      {!step.terminal && (
        <View className="-mb-1 flex-row flex-wrap justify-between gap-x-3 border-t border-border/50">
          <Button
            variant="plain"
            size="compact"
            icon="add"
            label={t('transitions.add')}
            onPress={() => onOpenSheet({ type: 'transition', step })}
            className="gap-1"
          />
          {hasAlternatives && (
            <Button
              variant="plain"
              size="compact"
              icon="swap-vert"
              label={t('transitions.reorder')}
              onPress={() => onOpenSheet({ type: 'transitionOrder', step })}
              className="gap-1"
            />
          )}
        </View>
      )}
    </Card>
  );
}, isEqual);
