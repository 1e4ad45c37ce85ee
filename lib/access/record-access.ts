// The rules of server/src/formlane/access/rules.py, for offline use. test-vectors/access.json checks both.
import { getProcessAccess } from '@/lib/access/process-access';
import type { ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { addInputKeys } from '@/lib/fields/rules/dependencies';
import { findFormVersion, getStepOnlyKeys } from '@/lib/snapshots/lookups';

/** The properties of a record that access depends on. */
type RecordState = Pick<
  ProcessRecord,
  | 'processId'
  | 'formVersionId'
  | 'workflowVersionId'
  | 'submitterId'
  | 'status'
  | 'assigneeIds'
  | 'allAssigneeIds'
  | 'preventSelfApproval'
  | 'isReturned'
  | 'hasApproval'
  | 'lockedFieldKeys'
  | 'deleted'
>;

function includesCurrentMember({ currentMember }: WorkspaceSnapshot, assigneeIds: readonly string[]): boolean {
  return assigneeIds.includes(currentMember.userId) || assigneeIds.includes(currentMember.roleId);
}

function isSubmitter(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  return record.submitterId === snapshot.currentMember.userId;
}

function isOwnUnapproved(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  return isSubmitter(snapshot, record) && !record.hasApproval;
}

function isOpenRecord(record: RecordState): boolean {
  return record.status === 'open' && !record.deleted;
}

/** Any access to the process is enough to correct one's own returned record. */
function isReturnedToMember(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  const access = getProcessAccess(snapshot, record.processId);
  return record.isReturned && isSubmitter(snapshot, record) && (access.create || access.read !== 'none');
}

export function isExcludedSubmitter(userId: string, record: RecordState): boolean {
  return record.preventSelfApproval && record.submitterId === userId;
}

/** Pairs each assignee of `record` that the member stands for with the user whom they represent. Own ids come first. */
export function listMatchingAssignees({ currentMember }: WorkspaceSnapshot, record: RecordState) {
  if (isExcludedSubmitter(currentMember.userId, record)) return [];
  return [currentMember, ...(record.isReturned ? [] : currentMember.delegators)]
    .filter(({ userId }) => !isExcludedSubmitter(userId, record))
    .flatMap(({ userId, roleId }) => [userId, roleId].map((assigneeId) => ({ assigneeId, userId })))
    .filter(({ assigneeId }) => record.assigneeIds.includes(assigneeId));
}

function isAssignee(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  return listMatchingAssignees(snapshot, record).length > 0;
}

export function canReadRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  const access = getProcessAccess(snapshot, record.processId);
  if (record.deleted) return access.admin;
  if (access.read === 'own') {
    const wasAssigned = includesCurrentMember(snapshot, record.allAssigneeIds);
    return isSubmitter(snapshot, record) || (access.act && (wasAssigned || isAssignee(snapshot, record)));
  }
  return access.read === 'all' || isReturnedToMember(snapshot, record);
}

export function canActOnRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  return canReassignTask(snapshot, record) && !isExcludedSubmitter(snapshot.currentMember.userId, record);
}

export function canReassignTask(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  const access = getProcessAccess(snapshot, record.processId);
  if (!isOpenRecord(record) || record.isReturned) return false;
  return access.admin || (access.act && isAssignee(snapshot, record));
}

export function canResubmitRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  if (!isOpenRecord(record) || !record.isReturned) return false;
  return isReturnedToMember(snapshot, record) || getProcessAccess(snapshot, record.processId).admin;
}

/** The workflow must also allow it. */
export function canWithdrawRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  return isOpenRecord(record) && isSubmitter(snapshot, record) && canReadRecord(snapshot, record);
}

export function hasTask(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  return isAssignee(snapshot, record) && (canActOnRecord(snapshot, record) || canResubmitRecord(snapshot, record));
}

export function canEditRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  const access = getProcessAccess(snapshot, record.processId);
  if (record.deleted || !canReadRecord(snapshot, record)) return false;
  if (access.admin) return true;
  if (record.status !== 'open' && record.status !== 'listed') return false;
  if (isReturnedToMember(snapshot, record)) return true;
  return access.edit === 'own' ? isOwnUnapproved(snapshot, record) : access.edit === 'all';
}

/** Hidden fields need no check, because the snapshot's forms do not have them. */
export function getEditableFieldKeys(snapshot: WorkspaceSnapshot, record: RecordState): string[] {
  const formVersion = findFormVersion(snapshot, record.formVersionId);
  if (!formVersion || !canEditRecord(snapshot, record)) return [];
  const fieldKeys = formVersion.fields.map((field) => field.key);
  if (getProcessAccess(snapshot, record.processId).admin) return fieldKeys;
  const lockedKeys = addInputKeys(formVersion.fields, record.lockedFieldKeys);
  const stepOnlyKeys = getStepOnlyKeys(snapshot, record.workflowVersionId);
  return fieldKeys.filter((key) => !lockedKeys.includes(key) && !stepOnlyKeys.includes(key));
}

export function canDeleteRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  if (!canEditRecord(snapshot, record)) return false;
  const access = getProcessAccess(snapshot, record.processId);
  return access.admin || (isOwnUnapproved(snapshot, record) && access.edit !== 'none');
}
