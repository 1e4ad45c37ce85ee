// When a transition releases locked fields, as server/src/formlane/records/writes/steps.py decides it.
import { intersection } from 'es-toolkit';

import type { PublishedTransition, Step, WorkflowVersion } from '@/lib/api/generated';
import { getReferencedKeys } from '@/lib/expressions/referenced-keys';

/** Whether `transition` is a rejection after which the record must pass the start step again to end as done. */
export function restartsApprovals(version: WorkflowVersion, transition: PublishedTransition): boolean {
  const isTerminal = (stepId: string) => version.steps.some(({ id, terminal }) => id === stepId && terminal);
  if (transition.action !== 'reject' || isTerminal(transition.toStepId)) return false;

  const laterTransitions = version.transitions.filter(({ fromStepId }) => fromStepId !== version.startStepId);
  const reachableIds = new Set([transition.toStepId]);
  // The loop also visits the ids that it adds.
  for (const stepId of reachableIds) {
    for (const { action, toStepId } of laterTransitions.filter(({ fromStepId }) => fromStepId === stepId)) {
      if (action !== 'reject' && isTerminal(toStepId)) return false;
      reachableIds.add(toStepId);
    }
  }
  return true;
}

/** In a loop, the assignee of a step with step fields can change what only that step's conditions read. */
export function retainLockedKeys(version: WorkflowVersion, enteredStep: Step, lockedKeys: string[]): string[] {
  if (!enteredStep.stepFields?.length) return lockedKeys;
  const otherConditionKeys = version.transitions.flatMap(({ fromStepId, expression }) =>
    expression && fromStepId !== enteredStep.id ? getReferencedKeys(expression) : [],
  );
  return intersection(lockedKeys, otherConditionKeys);
}
