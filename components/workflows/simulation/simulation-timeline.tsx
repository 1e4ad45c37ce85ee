import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/inputs/field-frame';
import { Text } from '@/components/ui/text';
import { useEditorContext } from '@/components/workflows/editor-context';
import { TransitionOutcome } from '@/components/workflows/simulation/transition-outcome';
import { StepMarker } from '@/components/workflows/steps/step-marker';
import { ActionBadge } from '@/components/workflows/transitions/transition-summary';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorCodeMessage } from '@/lib/api/errors';
import type { Simulation, Step } from '@/lib/api/generated';
import { describeAssignee, describeStepRules } from '@/lib/approvals/describe-step';
import type { FieldValues } from '@/lib/fields/values';
import { getRoleName } from '@/lib/snapshots/names';
import { getStepName } from '@/lib/workflows/definition';

export function SimulationTimeline({ simulation, values }: { simulation: Simulation; values: FieldValues }) {
  const { t } = useTranslation(['workflows', 'approvals', 'records']);
  const snapshot = useSnapshot();
  const { fields, draft } = useEditorContext();
  const { steps } = draft;
  const { actions, currentStepId, status, pendingRoleIds, isReturned } = simulation;
  const currentStep = steps.find(({ id }) => id === currentStepId);

  const isAtTask = status === 'open' && !isReturned;
  const notes = currentStep && isAtTask ? listNotes(currentStep) : [];

  function listNotes(step: Step): string[] {
    const commentNotes = (step.actionOptions ?? [])
      .filter((options) => options.requiresComment)
      .map(({ action, label }) =>
        t('approvals:step.requiresComment', { name: label ?? t(`records:actions.${action}`) }),
      );
    return [...describeStepRules(snapshot, step, fields), ...commentNotes];
  }

  function describeCurrentAssignee(): string | undefined {
    if (isReturned) return t('approvals:step.assigneeTypes.submitter');
    if (pendingRoleIds.length > 0) return pendingRoleIds.map((roleId) => getRoleName(snapshot, roleId)).join(' + ');
    return currentStep && describeAssignee(snapshot, currentStep, fields);
  }

  return (
    <View aria-live="polite">
      {actions.map(({ stepId, action, roleId, isRefused, transition, skippedTransitions }, index) => (
        <View key={index} className="flex-row gap-2.5">
          <StepMarker
            stepNumber={index + 1}
            tone={isRefused ? 'blocked' : 'regular'}
            hasLineBefore={index > 0}
            hasLineAfter={!isRefused}
          />
          <Card className="mb-2 flex-1 gap-2">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <Text variant="bodyStrong" className="max-w-full">
                {action === 'resubmit' ? t('records:returned') : getStepName(steps, stepId)}
                {roleId && ` · ${getRoleName(snapshot, roleId)}`}
              </Text>
              <ActionBadge step={draft.steps.find(({ id }) => id === stepId)} action={action} />
            </View>
            {skippedTransitions.map((skippedTransition, skippedIndex) => (
              <TransitionOutcome key={skippedIndex} transition={skippedTransition} values={values} isSelected={false} />
            ))}
            {transition && <TransitionOutcome transition={transition} values={values} isSelected />}
            {isRefused && <FieldError message={getErrorCodeMessage('no_matching_transition')} />}
          </Card>
        </View>
      ))}
      {!actions.at(-1)?.isRefused && status !== 'listed' && (
        <View className="flex-row gap-2.5">
          <StepMarker
            stepNumber={status === 'open' ? actions.length + 1 : null}
            tone="current"
            hasLineBefore={actions.length > 0}
            hasLineAfter={false}
          />
          <Card className="flex-1 bg-accent-tint py-2.5">
            <Text variant="bodyStrong">{isReturned ? t('records:returned') : currentStep?.name}</Text>
            <Text variant="meta" tone="accent">
              {t(`simulation.status.${status}`, { role: describeCurrentAssignee() })}
            </Text>
            {notes.length > 0 && <Text variant="meta">{upperFirst(notes.join(' · '))}</Text>}
          </Card>
        </View>
      )}
    </View>
  );
}
