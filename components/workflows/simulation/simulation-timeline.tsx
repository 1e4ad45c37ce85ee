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
import type { Simulation } from '@/lib/api/generated';
import type { FieldValues } from '@/lib/fields/values';
import { getRoleName } from '@/lib/snapshots/names';
import { getStepName } from '@/lib/workflows/definition';

export function SimulationTimeline({ simulation, values }: { simulation: Simulation; values: FieldValues }) {
  const { t } = useTranslation('workflows');
  const snapshot = useSnapshot();
  const { steps } = useEditorContext().draft;
  const { actions, currentStepId, status } = simulation;
  const currentStep = steps.find(({ id }) => id === currentStepId);

  return (
    <View aria-live="polite">
      {actions.map(({ stepId, action, transition, skippedTransitions }, index) => (
        <View key={index} className="flex-row gap-2.5">
          <StepMarker
            stepNumber={index + 1}
            tone={transition ? 'regular' : 'blocked'}
            hasLineBefore={index > 0}
            hasLineAfter={transition !== null}
          />
          <Card className="mb-2 flex-1 gap-2">
            <View className="flex-row items-center gap-2">
              <Text variant="bodyStrong" className="flex-1">
                {getStepName(steps, stepId)}
              </Text>
              <ActionBadge action={action} />
            </View>
            {skippedTransitions.map((skippedTransition, skippedIndex) => (
              <TransitionOutcome key={skippedIndex} transition={skippedTransition} values={values} isSelected={false} />
            ))}
            {transition ? (
              <TransitionOutcome transition={transition} values={values} isSelected />
            ) : (
              <FieldError message={getErrorCodeMessage('no_matching_transition')} />
            )}
          </Card>
        </View>
      ))}
      {actions.at(-1)?.transition !== null && status !== 'listed' && (
        <View className="flex-row gap-2.5">
          <StepMarker
            stepNumber={status === 'open' ? actions.length + 1 : null}
            tone="current"
            hasLineBefore={actions.length > 0}
            hasLineAfter={false}
          />
          <Card className="flex-1 bg-accent-tint py-2.5">
            <Text variant="bodyStrong">{currentStep?.name}</Text>
            <Text variant="meta" tone="accent">
              {t(`simulation.status.${status}`, { role: getRoleName(snapshot, currentStep?.assigneeRoleId) })}
            </Text>
          </Card>
        </View>
      )}
    </View>
  );
}
