import type { Step, Transition } from '@/lib/api/generated';

export type Action = Transition['action'];

export const ACTIONS: readonly Action[] = ['approve', 'reject', 'complete'];

/** Returns the action that advances a record from `step` when nobody rejects it. */
export function getForwardAction(step: Step): Action | undefined {
  return step.actions?.find((action) => action !== 'reject');
}
