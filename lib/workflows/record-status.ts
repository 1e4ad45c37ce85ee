import type { Step, WorkflowVersion } from '@/lib/api/generated';
import type { Action } from '@/lib/workflows/actions';

/** Whether members lead to `step` only by rejecting. An automatic transition to it then also rejects. */
function isRejectionStep({ steps, transitions }: WorkflowVersion, step: Step): boolean {
  const automaticStepIds = steps.filter(({ automatic }) => automatic).map(({ id }) => id);
  const memberTransitions = transitions.filter(
    ({ fromStepId, toStepId }) => toStepId === step.id && !automaticStepIds.includes(fromStepId),
  );
  return memberTransitions.length > 0 && memberTransitions.every(({ action }) => action === 'reject');
}

/** Returns the status of a record that `action` has moved to `step`. */
export function getRecordStatus(version: WorkflowVersion, step: Step, action: Action): 'open' | 'done' | 'rejected' {
  if (!step.terminal) return 'open';
  return action === 'reject' || isRejectionStep(version, step) ? 'rejected' : 'done';
}
