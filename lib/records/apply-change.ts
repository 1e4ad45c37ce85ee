// Predicts what the server does with a change. The server's result replaces the prediction.
import { addHours } from 'date-fns/addHours';
import { omitBy, union } from 'es-toolkit';

import { isAssignee } from '@/lib/access/record-access';
import type {
  ActionChange,
  CreateChange,
  HistoryEntry,
  PendingChange,
  Step,
  WorkspaceSnapshot,
} from '@/lib/api/generated';
import { recalculateValues } from '@/lib/fields/rules/evaluation';
import { isBlank, type FieldValues } from '@/lib/fields/values';
import type { LocalRecord } from '@/lib/records/local-record';
import { findProcess, findStep, findWorkflowVersion, getFormFields } from '@/lib/snapshots/lookups';
import { getRecordStatus } from '@/lib/workflows/record-status';
import { selectTransition } from '@/lib/workflows/select-transition';

type ChangeContext = { snapshot: WorkspaceSnapshot; changeId: string; at: string };
type HistoryDetails = Partial<HistoryEntry> & Pick<HistoryEntry, 'action'>;

function appendHistory(record: LocalRecord, details: HistoryDetails, { snapshot, changeId, at }: ChangeContext) {
  const historyEntry = {
    id: changeId,
    changeId,
    recordId: record.id,
    userId: snapshot.currentMember.userId,
    at,
    fromStepId: null,
    toStepId: null,
    comment: null,
    valueChanges: [],
    onBehalfOfId: null,
    isPending: true,
    ...details,
  };
  return { ...record, updatedAt: at, history: [...record.history, historyEntry] };
}

function getStepState(step: Step, at: string) {
  const assigneeRoleId = step.terminal ? null : (step.assigneeRoleId ?? null);
  return {
    currentStepId: step.id,
    stepEnteredAt: at,
    dueAt: step.dueHours && !step.terminal ? addHours(at, step.dueHours).toISOString() : null,
    assigneeRoleId,
    assigneeIds: assigneeRoleId ? [assigneeRoleId] : [],
  };
}

function applyCreate({ entityId, payload }: CreateChange, context: ChangeContext): LocalRecord | undefined {
  const { snapshot, at } = context;
  const workflowVersion = findWorkflowVersion(
    snapshot,
    findProcess(snapshot, payload.processId)?.currentWorkflowVersionId,
  );
  const startStep = findStep(snapshot, workflowVersion?.id, workflowVersion?.startStepId);
  if (!workflowVersion || !startStep) return undefined;

  const stepState = getStepState(startStep, at);
  const record: LocalRecord = {
    ...payload,
    ...stepState,
    id: entityId,
    workspaceId: snapshot.workspace.id,
    workflowVersionId: workflowVersion.id,
    recordNumber: '',
    sourceRecordId: null,
    submitterId: snapshot.currentMember.userId,
    // Only a lookup table starts at a terminal step.
    status: startStep.terminal ? 'listed' : 'open',
    stepEntryNumber: 1,
    allAssigneeIds: stepState.assigneeIds,
    hasApproval: false,
    lockedFieldKeys: [],
    changedAfterApprovalKeys: [],
    revision: 0,
    createdAt: at,
    updatedAt: at,
    deleted: false,
    history: [],
  };
  return appendHistory(record, { action: 'create', toStepId: startStep.id }, context);
}

function applyUpdate(record: LocalRecord, values: FieldValues, context: ChangeContext): LocalRecord {
  const valueChanges = Object.entries(values).map(([key, newValue]) => ({
    key,
    oldValue: record.values[key] ?? null,
    newValue,
  }));
  const fields = getFormFields(context.snapshot, record.formVersionId);
  const updatedRecord = {
    ...record,
    values: omitBy(recalculateValues(fields, { ...record.values, ...values }), isBlank),
    changedAfterApprovalKeys: union(record.changedAfterApprovalKeys, record.hasApproval ? Object.keys(values) : []),
  };
  return appendHistory(updatedRecord, { action: 'update', valueChanges }, context);
}

function applyAction(record: LocalRecord, { payload }: ActionChange, context: ChangeContext): LocalRecord {
  const { snapshot, at } = context;
  const { action, fromStepId, stepEntryNumber, comment = null } = payload;
  const workflowVersion = findWorkflowVersion(snapshot, record.workflowVersionId);
  const isAtStepEntry = record.currentStepId === fromStepId && record.stepEntryNumber === stepEntryNumber;
  if (!workflowVersion || !isAtStepEntry) return record;

  const onBehalfOfId = isAssignee(snapshot, record) ? null : (record.assigneeIds[0] ?? null);
  const details = { action, fromStepId, comment, onBehalfOfId };
  const selection = selectTransition(workflowVersion, fromStepId, action, record.values);
  if (selection.status === 'none') return record;
  const hasApproval = record.hasApproval || action === 'approve';
  if (selection.status === 'decidedByServer') {
    const waitingRecord = { ...record, hasApproval, assigneeIds: [], dueAt: null, isNextStepUnknown: true };
    return appendHistory(waitingRecord, details, context);
  }

  const nextStep = findStep(snapshot, workflowVersion.id, selection.transition.toStepId);
  if (!nextStep) return record;
  const stepState = getStepState(nextStep, at);
  const movedRecord = {
    ...record,
    ...stepState,
    hasApproval,
    status: getRecordStatus(nextStep, action),
    stepEntryNumber: stepEntryNumber + 1,
    allAssigneeIds: union(record.allAssigneeIds, stepState.assigneeIds),
    lockedFieldKeys: union(record.lockedFieldKeys, selection.readFieldKeys),
  };
  return appendHistory(movedRecord, { ...details, toStepId: nextStep.id }, context);
}

/** Returns `record` after `change`, made at the time `at`. The revision stays the server's. */
export function applyChange(
  snapshot: WorkspaceSnapshot,
  record: LocalRecord | undefined,
  change: PendingChange,
  at: string,
): LocalRecord | undefined {
  const context = { snapshot, changeId: change.id, at };
  if (change.op === 'create') return record ?? applyCreate(change, context);
  // After a lost response, the record can include a change that is still queued.
  if (!record || record.history.some(({ changeId }) => changeId === change.id)) return record;

  switch (change.op) {
    case 'update':
      return applyUpdate(record, change.payload.values, context);
    case 'action':
      return applyAction(record, change, context);
    case 'comment':
      return appendHistory(record, { action: 'comment', comment: change.payload.text }, context);
    case 'delete':
      return appendHistory({ ...record, deleted: true }, { action: 'delete' }, context);
  }
}
