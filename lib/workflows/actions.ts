import type { ActionOptions, ActionPayload, Step, Transition } from '@/lib/api/generated';

export type Action = Transition['action'];

/** An Action, or one of the actions that follow no transition. */
export type RecordAction = ActionPayload['action'];

export const ACTIONS: readonly Action[] = ['approve', 'reject', 'complete'];

/** Returns the action that advances a record from `step` when nobody rejects it. */
export function getForwardAction(step: Step): Action | undefined {
  return step.actions?.find((action) => action !== 'reject');
}

export function isTransitionAction(action: string): action is Action {
  return ACTIONS.some((candidate) => candidate === action);
}

export function findActionOptions(
  step: Pick<Step, 'actionOptions'> | undefined,
  action: string,
): ActionOptions | undefined {
  return step?.actionOptions?.find((options) => options.action === action);
}
