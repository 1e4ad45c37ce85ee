import { getForwardAction, type Action } from '@/lib/workflows/actions';
import { haveSameTrigger, type WorkflowDefinition } from '@/lib/workflows/definition';

/** Returns the target of the last transition of `action`, which is normally its default transition. */
export function findTargetId(definition: WorkflowDefinition, fromStepId: string, action: Action): string | undefined {
  return definition.transitions.findLast((transition) => haveSameTrigger({ fromStepId, action }, transition))?.toStepId;
}

/** Returns the step that normally follows `stepId` when nobody rejects the record. */
export function findSuccessorId(definition: WorkflowDefinition, stepId: string): string | undefined {
  const step = definition.steps.find(({ id }) => id === stepId);
  const action = step && getForwardAction(step);
  const successorId = action && findTargetId(definition, stepId, action);
  return successorId === stepId ? undefined : successorId;
}

/** Suggests the terminal step at which the workflow's other rejections, or its other approvals, end. */
export function suggestTerminalId({ steps, transitions }: WorkflowDefinition, action: Action): string | undefined {
  const isRejection = action === 'reject';
  const terminalIds = steps.filter((step) => step.terminal).map((step) => step.id);
  const similarTransition = transitions.find(
    (transition) => terminalIds.includes(transition.toStepId) && (transition.action === 'reject') === isRejection,
  );
  return similarTransition?.toStepId ?? terminalIds.at(isRejection ? -1 : 0);
}
