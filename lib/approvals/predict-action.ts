// Predicts the effect of an action, as server/src/formlane/records/writes/ applies it.
import { addHours } from 'date-fns/addHours';
import { union, without } from 'es-toolkit';

import type { ActionPayload, WorkflowVersion, WorkspaceSnapshot } from '@/lib/api/generated';
import { getRequiredRoleIds, getStepAssigneeIds } from '@/lib/approvals/assignment';
import type { LocalRecord } from '@/lib/records/local-record';
import type { Action } from '@/lib/workflows/actions';
import { restartsApprovals, retainLockedKeys } from '@/lib/workflows/field-locks';
import { getRecordStatus } from '@/lib/workflows/record-status';
import { resolveAutomaticSteps, selectTransition } from '@/lib/workflows/select-transition';

type PredictionContext = { snapshot: WorkspaceSnapshot; version: WorkflowVersion; at: string };
/** `path` is absent if the record stays at its step, or if only the server knows the next one. */
type Prediction = { record: LocalRecord; path?: { toStepId: string; automaticStepIds?: string[] } };

export const UNASSIGNED_STATE = {
  dueAt: null,
  assigneeRoleId: null,
  assigneeIds: [],
  pendingRoleIds: [],
  preventSelfApproval: false,
  isReturned: false,
} satisfies Partial<LocalRecord>;

export const UNAPPROVED_STATE = {
  hasApproval: false,
  lockedFieldKeys: [],
  changedAfterApprovalKeys: [],
} satisfies Partial<LocalRecord>;

function leaveStep(record: LocalRecord, at: string): LocalRecord {
  return { ...record, ...UNASSIGNED_STATE, stepEnteredAt: at, stepEntryNumber: record.stepEntryNumber + 1 };
}

function deferToServer(record: LocalRecord): Prediction {
  return { record: { ...record, ...UNASSIGNED_STATE, isNextStepUnknown: true } };
}

function hasSeveralMembers({ members }: WorkspaceSnapshot): boolean {
  return members.filter(({ status }) => status === 'active').length > 1;
}

export function advanceRecord(
  record: LocalRecord,
  stepId: string,
  action: Action,
  { snapshot, version, at }: PredictionContext,
): Prediction {
  const destination = resolveAutomaticSteps(version, stepId, record.values);
  if (!destination) return deferToServer(record);
  const { step, automaticStepIds, readFieldKeys } = destination;
  const movedRecord = {
    ...leaveStep(record, at),
    currentStepId: step.id,
    status: getRecordStatus(version, step, action),
    dueAt: step.dueHours && !step.terminal ? addHours(at, step.dueHours).toISOString() : null,
    assigneeRoleId: step.assigneeRoleId ?? null,
    pendingRoleIds: step.parallelRoleIds?.length ? getRequiredRoleIds(step) : [],
    preventSelfApproval: Boolean(step.preventSelfApproval) && hasSeveralMembers(snapshot),
    lockedFieldKeys: retainLockedKeys(version, step, union(record.lockedFieldKeys, readFieldKeys)),
  };
  const assigneeIds = getStepAssigneeIds(snapshot, movedRecord, step);
  return { record: { ...movedRecord, assigneeIds }, path: { toStepId: step.id, automaticStepIds } };
}

function predictTransitionAction(
  record: LocalRecord,
  action: Action,
  roleId: string,
  context: PredictionContext,
): Prediction | undefined {
  const hasApproval = record.hasApproval || action === 'approve';
  const pendingRoleIds = without(record.pendingRoleIds, roleId);
  if (pendingRoleIds.length > 0 && action !== 'reject') {
    return { record: { ...record, hasApproval, pendingRoleIds, assigneeIds: without(record.assigneeIds, roleId) } };
  }
  const selection = selectTransition(context.version, record.currentStepId, action, record.values);
  if (selection.status === 'none') return undefined;
  if (selection.status === 'decidedByServer') return deferToServer({ ...record, hasApproval });
  const { transition, readFieldKeys } = selection;
  const approvalState = restartsApprovals(context.version, transition)
    ? UNAPPROVED_STATE
    : { hasApproval, lockedFieldKeys: union(record.lockedFieldKeys, readFieldKeys) };
  return advanceRecord({ ...record, ...approvalState }, transition.toStepId, action, context);
}

/** Returns undefined if no transition matches. `record` already has the values that are saved with the action. */
export function predictAction(
  record: LocalRecord,
  { action, assigneeId = '' }: Pick<ActionPayload, 'action' | 'assigneeId'>,
  context: PredictionContext,
): Prediction | undefined {
  const { snapshot, version, at } = context;
  switch (action) {
    case 'claimTask':
      return { record: { ...record, assigneeIds: [snapshot.currentMember.userId] } };
    case 'reassignTask':
      return { record: { ...record, assigneeIds: [assigneeId] } };
    case 'withdraw':
      return { record: { ...leaveStep(record, at), status: 'withdrawn' }, path: { toStepId: record.currentStepId } };
    case 'resubmit':
      return advanceRecord(record, version.startStepId, 'complete', context);
    case 'returnToSubmitter': {
      const returnedState = { isReturned: true, currentStepId: version.startStepId, assigneeIds: [record.submitterId] };
      return {
        record: { ...leaveStep(record, at), ...UNAPPROVED_STATE, ...returnedState },
        path: { toStepId: version.startStepId },
      };
    }
    default:
      return predictTransitionAction(record, action, assigneeId, context);
  }
}
