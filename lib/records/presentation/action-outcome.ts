import type { ActionPayload, ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { predictAction } from '@/lib/approvals/predict-action';
import { i18n } from '@/lib/i18n/i18n';
import { findStep, findWorkflowVersion } from '@/lib/snapshots/lookups';
import { getMemberName, getRoleName } from '@/lib/snapshots/names';

/** Says where the action sends `record`. Returns undefined if no transition matches. */
export function describeActionOutcome(
  snapshot: WorkspaceSnapshot,
  record: ProcessRecord,
  payload: Pick<ActionPayload, 'action' | 'assigneeId'>,
): string | undefined {
  const version = findWorkflowVersion(snapshot, record.workflowVersionId);
  const result = version && predictAction(record, payload, { snapshot, version, at: record.updatedAt })?.record;
  if (!result) return undefined;
  if (result.isNextStepUnknown) return i18n.t('records:nextStepUnknown');
  if (result.status === 'withdrawn') return i18n.t('records:actions.closes');
  if (result.isReturned)
    return i18n.t('records:actions.returnsTo', { name: getMemberName(snapshot, record.submitterId) });
  if (result.stepEntryNumber === record.stepEntryNumber) {
    const roles = result.pendingRoleIds.map((roleId) => getRoleName(snapshot, roleId)).join(', ');
    return i18n.t('records:actions.waitsFor', { roles });
  }
  const step = findStep(snapshot, record.workflowVersionId, result.currentStepId);
  return i18n.t(step?.terminal ? 'records:actions.endsAs' : 'records:actions.goesTo', { step: step?.name });
}
