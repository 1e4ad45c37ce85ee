// Predicts what the server does with a change. The server's result replaces the prediction.
import { difference, isEqual, omit, pick, union } from 'es-toolkit';

import type { ActionChange, CreateChange, HistoryEntry, PendingChange, WorkspaceSnapshot } from '@/lib/api/generated';
import { getOnBehalfOfId } from '@/lib/approvals/assignment';
import { advanceRecord, predictAction, UNAPPROVED_STATE, UNASSIGNED_STATE } from '@/lib/approvals/predict-action';
import { isBlank } from '@/lib/fields/blank-values';
import { evaluateForm } from '@/lib/fields/rules/evaluation';
import type { FieldValues } from '@/lib/fields/values';
import type { LocalRecord } from '@/lib/records/local-record';
import { findProcess, findWorkflowVersion, getFormFields, getStepOnlyKeys } from '@/lib/snapshots/lookups';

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
    assigneeId: null,
    automaticStepIds: [],
    isPending: true,
    ...details,
  };
  const allAssigneeIds = union(record.allAssigneeIds, record.assigneeIds);
  return { ...record, allAssigneeIds, updatedAt: at, history: [...record.history, historyEntry] };
}

function applyCreate({ entityId, payload }: CreateChange, context: ChangeContext): LocalRecord | undefined {
  const { snapshot, at } = context;
  const process = findProcess(snapshot, payload.processId);
  const version = findWorkflowVersion(snapshot, process?.currentWorkflowVersionId);
  if (!version) return undefined;

  const record: LocalRecord = {
    ...payload,
    ...UNASSIGNED_STATE,
    ...UNAPPROVED_STATE,
    id: entityId,
    workspaceId: snapshot.workspace.id,
    workflowVersionId: version.id,
    recordNumber: '',
    sourceRecordId: null,
    submitterId: snapshot.currentMember.userId,
    status: 'open',
    currentStepId: version.startStepId,
    stepEnteredAt: at,
    stepEntryNumber: 0,
    allAssigneeIds: [],
    revision: 0,
    createdAt: at,
    updatedAt: at,
    deleted: false,
    history: [],
  };
  const prediction = advanceRecord(record, version.startStepId, 'complete', { snapshot, version, at });
  const status = process?.isLookupTable ? 'listed' : prediction.record.status;
  return appendHistory({ ...prediction.record, status }, { action: 'create', ...prediction.path }, context);
}

/** The changes include the effects of `values` on calculated and conditional fields. */
export function editValues(snapshot: WorkspaceSnapshot, record: LocalRecord, values: FieldValues) {
  const fields = getFormFields(snapshot, record.formVersionId);
  const oldValues = evaluateForm(fields, record.values).values;
  const newValues = evaluateForm(fields, { ...record.values, ...values }).values;
  const changedKeys = fields.map(({ key }) => key).filter((key) => !isEqual(oldValues[key], newValues[key]));
  const valueChanges = changedKeys.map((key) => ({
    key,
    oldValue: isBlank(oldValues[key]) ? null : oldValues[key],
    newValue: isBlank(newValues[key]) ? null : newValues[key],
  }));
  const updatedRecord = {
    ...record,
    values: { ...omit(record.values, changedKeys), ...pick(newValues, changedKeys) },
    changedAfterApprovalKeys: union(record.changedAfterApprovalKeys, record.hasApproval ? changedKeys : []),
  };
  return { updatedRecord, valueChanges };
}

function applyUpdate(record: LocalRecord, values: FieldValues, context: ChangeContext): LocalRecord {
  const { updatedRecord, valueChanges } = editValues(context.snapshot, record, values);
  return appendHistory(updatedRecord, { action: 'update', valueChanges }, context);
}

function applyAction(record: LocalRecord, { payload }: ActionChange, context: ChangeContext): LocalRecord {
  const { snapshot, at } = context;
  const { action, fromStepId, stepEntryNumber, comment = null, assigneeId = null, values = {} } = payload;
  const version = findWorkflowVersion(snapshot, record.workflowVersionId);
  const isAtStepEntry = record.currentStepId === fromStepId && record.stepEntryNumber === stepEntryNumber;
  if (!version || !(action === 'withdraw' ? record.status === 'open' : isAtStepEntry)) return record;

  const { updatedRecord, valueChanges } = editValues(context.snapshot, record, values);
  const newKeys = difference(updatedRecord.changedAfterApprovalKeys, getStepOnlyKeys(snapshot, version.id));
  const changedAfterApprovalKeys = union(record.changedAfterApprovalKeys, newKeys);
  const prediction = predictAction({ ...updatedRecord, changedAfterApprovalKeys }, payload, { snapshot, version, at });
  if (!prediction) return record;
  const parallelRoleId = record.pendingRoleIds.length > 0 ? assigneeId : null;
  const onBehalfOfId = action === 'withdraw' ? null : getOnBehalfOfId(snapshot, record, parallelRoleId);
  // A delegate keeps read access to a record on which they have acted.
  const isDelegated = snapshot.currentMember.delegators.some(({ userId }) => userId === onBehalfOfId);
  const allAssigneeIds = union(record.allAssigneeIds, isDelegated ? [snapshot.currentMember.userId] : []);
  const details = { action, fromStepId, comment, assigneeId, onBehalfOfId, valueChanges, ...prediction.path };
  return appendHistory({ ...prediction.record, allAssigneeIds }, details, context);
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
