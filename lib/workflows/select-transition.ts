import { union } from 'es-toolkit';

import type { PublishedTransition, Step, WorkflowVersion } from '@/lib/api/generated';
import { evaluateExpression } from '@/lib/expressions/evaluate-expression';
import { getReferencedKeys } from '@/lib/expressions/referenced-keys';
import type { FieldValues } from '@/lib/fields/values';
import type { Action } from '@/lib/workflows/actions';

export type TransitionSelection =
  /** `readFieldKeys` includes the keys of the false conditions before `transition`. */
  | { status: 'matched'; transition: PublishedTransition; readFieldKeys: string[] }
  | { status: 'none' }
  /** The selection depends on a field that is hidden from the member. */
  | { status: 'decidedByServer' };

/** Selects the first transition of `stepId` and `action`, in listed order, whose condition is true or absent. */
export function selectTransition(
  workflowVersion: WorkflowVersion,
  stepId: string,
  action: Action,
  values: FieldValues,
): TransitionSelection {
  let readFieldKeys: string[] = [];
  for (const transition of workflowVersion.transitions) {
    if (transition.fromStepId !== stepId || transition.action !== action) continue;
    if (transition.hasHiddenCondition) return { status: 'decidedByServer' };

    const { expression } = transition;
    if (expression) readFieldKeys = union(readFieldKeys, getReferencedKeys(expression));
    if (!expression || evaluateExpression(expression, values)) return { status: 'matched', transition, readFieldKeys };
  }
  return { status: 'none' };
}

type Destination = { step: Step; automaticStepIds: string[]; readFieldKeys: string[] };

/** Returns the step at which a record that is sent to `stepId` stops, or undefined if a hidden field decides it. */
export function resolveAutomaticSteps(
  version: WorkflowVersion,
  stepId: string,
  values: FieldValues,
): Destination | undefined {
  const step = version.steps.find(({ id }) => id === stepId);
  if (!step?.automatic) return step && { step, automaticStepIds: [], readFieldKeys: [] };
  const selection = selectTransition(version, stepId, 'complete', values);
  if (selection.status !== 'matched') return undefined;
  const destination = resolveAutomaticSteps(version, selection.transition.toStepId, values);
  return (
    destination && {
      step: destination.step,
      automaticStepIds: [stepId, ...destination.automaticStepIds],
      readFieldKeys: union(selection.readFieldKeys, destination.readFieldKeys),
    }
  );
}
