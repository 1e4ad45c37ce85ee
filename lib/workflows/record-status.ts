import type { Step } from '@/lib/api/generated';
import type { Action } from '@/lib/workflows/actions';

/** Returns the status of a record that `action` has moved to `step`. */
export function getRecordStatus(step: Step, action: Action): 'open' | 'done' | 'rejected' {
  if (!step.terminal) return 'open';
  return action === 'reject' ? 'rejected' : 'done';
}
