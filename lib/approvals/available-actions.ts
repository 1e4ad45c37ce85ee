import { compact } from 'es-toolkit';

import { getProcessAccess } from '@/lib/access/process-access';
import { canActOnRecord, canReassignTask, canResubmitRecord, canWithdrawRecord } from '@/lib/access/record-access';
import type { FieldDef, ProcessRecord, Step, WorkspaceSnapshot } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { validateValues } from '@/lib/fields/validation';
import { getDefaultValues, type FieldValues } from '@/lib/fields/values';
import type { LocalRecord } from '@/lib/records/local-record';
import { findMember, findStep, findWorkflowVersion, getFormFields, getStepOnlyKeys } from '@/lib/snapshots/lookups';
import { findActionOptions, isTransitionAction, type RecordAction } from '@/lib/workflows/actions';
import { selectTransition } from '@/lib/workflows/select-transition';

export function listAvailableActions(snapshot: WorkspaceSnapshot, record: LocalRecord): RecordAction[] {
  const version = findWorkflowVersion(snapshot, record.workflowVersionId);
  if (!version || record.isNextStepUnknown) return [];
  const canAct = canActOnRecord(snapshot, record);
  const stepActions = canAct ? (findStep(snapshot, version.id, record.currentStepId)?.actions ?? []) : [];
  const isParallel = record.pendingRoleIds.length > 0;
  const isClaimed = record.assigneeIds.includes(snapshot.currentMember.userId);
  const hasActiveSubmitter = findMember(snapshot, record.submitterId)?.status === 'active';
  return compact<RecordAction | false | undefined>([
    ...stepActions,
    canAct && hasActiveSubmitter && version.options.allowsReturn && 'returnToSubmitter',
    canAct && !isParallel && !isClaimed && 'claimTask',
    canReassignTask(snapshot, record) && !isParallel && 'reassignTask',
    canResubmitRecord(snapshot, record) && 'resubmit',
    canWithdrawRecord(snapshot, record) && version.options.allowsWithdrawal && 'withdraw',
  ]);
}

export function requiresComment(step: Step | undefined, action: RecordAction): boolean {
  return action === 'returnToSubmitter' || Boolean(findActionOptions(step, action)?.requiresComment);
}

/** Returns the fields that the member fills in together with `action`. A rejection requires none of them. */
export function getActionFields(snapshot: WorkspaceSnapshot, record: ProcessRecord, action: RecordAction): FieldDef[] {
  if (!isTransitionAction(action)) return [];
  const stepFields = findStep(snapshot, record.workflowVersionId, record.currentStepId)?.stepFields ?? [];
  const lockedKeys = getProcessAccess(snapshot, record.processId).admin ? [] : record.lockedFieldKeys;
  return getEditFields(snapshot, record).flatMap((field) => {
    const stepField = stepFields.find(({ key }) => key === field.key);
    if (!stepField || lockedKeys.includes(field.key)) return [];
    const mustStayFilled = field.required && !isBlank(record.values[field.key]);
    return { ...field, required: mustStayFilled || (action !== 'reject' && stepField.required) };
  });
}

/** A field that the submission form omits gets its default at its step, unless the record is rejected there. */
export function getActionDefaults(
  snapshot: WorkspaceSnapshot,
  record: ProcessRecord,
  action: RecordAction,
): FieldValues {
  if (action === 'reject') return {};
  const stepOnlyKeys = getStepOnlyKeys(snapshot, record.workflowVersionId);
  const fields = getActionFields(snapshot, record, action).filter(({ key }) => stepOnlyKeys.includes(key));
  return getDefaultValues(fields, snapshot.currentMember.userId);
}

/** A field that the submission form omits can be required only by its step. */
export function getEditFields(snapshot: WorkspaceSnapshot, record: ProcessRecord): FieldDef[] {
  const stepOnlyKeys = getStepOnlyKeys(snapshot, record.workflowVersionId);
  return getFormFields(snapshot, record.formVersionId).map((field) =>
    stepOnlyKeys.includes(field.key) ? { ...field, required: false } : field,
  );
}

/** Whether the member can approve `record` without entering anything. */
export function canApproveInBatch(snapshot: WorkspaceSnapshot, record: LocalRecord): boolean {
  const version = findWorkflowVersion(snapshot, record.workflowVersionId);
  return (
    version !== undefined &&
    listAvailableActions(snapshot, record).includes('approve') &&
    !requiresComment(findStep(snapshot, version.id, record.currentStepId), 'approve') &&
    validateValues(getActionFields(snapshot, record, 'approve'), record.values).length === 0 &&
    selectTransition(version, record.currentStepId, 'approve', record.values).status !== 'none'
  );
}
