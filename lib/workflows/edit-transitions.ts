import { union, uniqBy } from 'es-toolkit';

import {
  getTransitionKey,
  haveSameTrigger,
  type EditableTransition,
  type WorkflowDefinition,
} from '@/lib/workflows/definition';

export function removeTransition(definition: WorkflowDefinition, transition: EditableTransition): WorkflowDefinition {
  const key = getTransitionKey(transition);
  return { ...definition, transitions: definition.transitions.filter((other) => getTransitionKey(other) !== key) };
}

/** A conditional transition goes before the default transition of its action, which would otherwise shadow it. */
function findInsertionIndex(transitions: EditableTransition[], transition: EditableTransition): number {
  const defaultIndex = transitions.findIndex((other) => haveSameTrigger(transition, other) && !other.condition);
  if (transition.condition && defaultIndex >= 0) return defaultIndex;
  const lastIndex = transitions.findLastIndex((other) => haveSameTrigger(transition, other));
  return lastIndex >= 0 ? lastIndex + 1 : transitions.length;
}

/** Adds `transition` unless it exists, and allows its action at its step. */
export function addTransition(definition: WorkflowDefinition, transition: EditableTransition): WorkflowDefinition {
  const transitions = [...definition.transitions];
  transitions.splice(findInsertionIndex(transitions, transition), 0, transition);
  const steps = definition.steps.map((step) =>
    step.id === transition.fromStepId ? { ...step, actions: union(step.actions ?? [], [transition.action]) } : step,
  );
  return { ...definition, steps, transitions: uniqBy(transitions, getTransitionKey) };
}

/** Keeps the index of `previous`, unless its action changes or it gains or loses its condition among alternatives. */
export function replaceTransition(
  definition: WorkflowDefinition,
  previous: EditableTransition,
  next: EditableTransition,
): WorkflowDefinition {
  const remainder = removeTransition(definition, previous);
  const hasAlternatives = remainder.transitions.some((other) => haveSameTrigger(next, other));
  const isConditionToggled = Boolean(previous.condition) !== Boolean(next.condition);
  if (previous.action !== next.action || (hasAlternatives && isConditionToggled)) return addTransition(remainder, next);

  const key = getTransitionKey(previous);
  const transitions = definition.transitions.map((other) => (getTransitionKey(other) === key ? next : other));
  return { ...definition, transitions: uniqBy(transitions, getTransitionKey) };
}

/** Replaces the transitions of `stepId`. */
export function setStepTransitions(
  definition: WorkflowDefinition,
  stepId: string,
  stepTransitions: EditableTransition[],
): WorkflowDefinition {
  const firstIndex = definition.transitions.findIndex(({ fromStepId }) => fromStepId === stepId);
  const transitions = definition.transitions.filter(({ fromStepId }) => fromStepId !== stepId);
  transitions.splice(Math.max(firstIndex, 0), 0, ...stepTransitions);
  return { ...definition, transitions };
}
