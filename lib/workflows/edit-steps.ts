import { uniqBy } from 'es-toolkit';

import type { Step } from '@/lib/api/generated';
import { getForwardAction, type Action } from '@/lib/workflows/actions';
import {
  getTransitionKey,
  haveSameTrigger,
  type Condition,
  type EditableTransition,
  type WorkflowDefinition,
} from '@/lib/workflows/definition';
import { addTransition, replaceTransition } from '@/lib/workflows/edit-transitions';
import { findSuccessorId, findTargetId, suggestTerminalId } from '@/lib/workflows/suggest-target';

/** Gives each of `actions` a default transition. Forward actions lead to `successorId` if it is given. */
function addDefaultTransitions(
  definition: WorkflowDefinition,
  stepId: string,
  actions: Action[],
  successorId?: string,
): WorkflowDefinition {
  const newTransitions = actions.flatMap((action) => {
    const toStepId = (action === 'reject' ? undefined : successorId) ?? suggestTerminalId(definition, action);
    return toStepId ? [{ fromStepId: stepId, action, toStepId }] : [];
  });
  return { ...definition, transitions: [...definition.transitions, ...newTransitions] };
}

function connectSteps(definition: WorkflowDefinition, from: Step, to: Step, condition: Condition): WorkflowDefinition {
  const transition = {
    fromStepId: from.id,
    action: getForwardAction(from) ?? 'approve',
    toStepId: to.id,
    ...condition,
  };
  const defaultTransition = definition.transitions.find(
    (other) => haveSameTrigger(transition, other) && !other.condition,
  );
  return defaultTransition && !transition.condition
    ? replaceTransition(definition, defaultTransition, { ...defaultTransition, ...transition })
    : addTransition(definition, transition);
}

/** Inserts `step` between `predecessorId` and its successor, for the records that meet `condition` or for all. */
export function addStep(
  definition: WorkflowDefinition,
  step: Step,
  predecessorId: string | null,
  condition: Condition = {},
): WorkflowDefinition {
  const steps = [...definition.steps];
  if (step.terminal) return { ...definition, steps: [...steps, step] };

  const predecessor = steps.find(({ id }) => id === predecessorId);
  const previousIndex = predecessor ? steps.indexOf(predecessor) : steps.findLastIndex(({ terminal }) => !terminal);
  steps.splice(previousIndex + 1, 0, step);
  const successorId = predecessor && findSuccessorId(definition, predecessor.id);
  const result = addDefaultTransitions({ ...definition, steps }, step.id, step.actions ?? [], successorId);
  return predecessor ? connectSteps(result, predecessor, step, condition) : result;
}

/** Inserts `step` before the start step. */
export function addStartStep(definition: WorkflowDefinition, step: Step): WorkflowDefinition {
  const result = { ...definition, startStepId: step.id, steps: [step, ...definition.steps] };
  return addDefaultTransitions(result, step.id, step.actions ?? [], definition.startStepId ?? undefined);
}

/** Removes the transitions of actions that `step` no longer has, and adds one for each action that has none. */
export function updateStep(definition: WorkflowDefinition, step: Step): WorkflowDefinition {
  const { actions = [] } = step;
  const result = {
    ...definition,
    steps: definition.steps.map((other) => (other.id === step.id ? step : other)),
    transitions: definition.transitions.filter(
      ({ fromStepId, action }) => fromStepId !== step.id || actions.includes(action),
    ),
  };
  const unroutedActions = actions.filter((action) => !findTargetId(result, step.id, action));
  return addDefaultTransitions(result, step.id, unroutedActions, findSuccessorId(definition, step.id));
}

/** Redirects whatever led to the step to its successor. */
export function removeStep(definition: WorkflowDefinition, stepId: string): WorkflowDefinition {
  const successorId = findSuccessorId(definition, stepId);

  function redirectTransition(transition: EditableTransition): EditableTransition[] {
    if (transition.toStepId !== stepId) return [transition];
    const laterTransitions = definition.transitions.slice(definition.transitions.indexOf(transition) + 1);
    const next = laterTransitions.find((other) => haveSameTrigger(transition, other));
    const isRedundant = next && !next.condition && next.toStepId === successorId;
    return successorId && !isRedundant ? [{ ...transition, toStepId: successorId }] : [];
  }

  const transitions = definition.transitions.filter(({ fromStepId }) => fromStepId !== stepId);
  const steps = definition.steps.filter(({ id }) => id !== stepId);
  const openSteps = steps.filter(({ terminal }) => !terminal);
  const nextStartStep = openSteps.find(({ id }) => id === successorId) ?? openSteps[0];
  return {
    ...definition,
    startStepId: definition.startStepId === stepId ? (nextStartStep?.id ?? null) : definition.startStepId,
    steps,
    transitions: uniqBy(transitions.flatMap(redirectTransition), getTransitionKey),
  };
}
