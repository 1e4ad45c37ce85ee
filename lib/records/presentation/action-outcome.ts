import type { ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { findStep, findWorkflowVersion } from '@/lib/snapshots/lookups';
import type { Action } from '@/lib/workflows/actions';
import { selectTransition } from '@/lib/workflows/select-transition';

/** Says where `action` sends `record`. Returns undefined if no transition matches. */
export function describeActionOutcome(
  snapshot: WorkspaceSnapshot,
  record: ProcessRecord,
  action: Action,
): string | undefined {
  const workflowVersion = findWorkflowVersion(snapshot, record.workflowVersionId);
  const selection = workflowVersion && selectTransition(workflowVersion, record.currentStepId, action, record.values);
  if (selection?.status === 'decidedByServer') return i18n.t('records:nextStepUnknown');
  if (selection?.status !== 'matched') return undefined;

  const step = findStep(snapshot, record.workflowVersionId, selection.transition.toStepId);
  return i18n.t(step?.terminal ? 'records:actions.endsAs' : 'records:actions.goesTo', { step: step?.name });
}
