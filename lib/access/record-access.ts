// The rules of server/src/formlane/access/rules.py, for offline use. test-vectors/access.json checks both.
import { getProcessAccess } from '@/lib/access/process-access';
import type { ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { addInputKeys } from '@/lib/fields/rules/dependencies';

/** The properties of a record that access depends on. */
type RecordState = Pick<
  ProcessRecord,
  | 'processId'
  | 'formVersionId'
  | 'submitterId'
  | 'status'
  | 'assigneeIds'
  | 'allAssigneeIds'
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

export function isAssignee(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  return includesCurrentMember(snapshot, record.assigneeIds);
}

export function canReadRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  const access = getProcessAccess(snapshot, record.processId);
  if (record.deleted) return access.admin;
  if (access.read === 'own') {
    return isSubmitter(snapshot, record) || (access.act && includesCurrentMember(snapshot, record.allAssigneeIds));
  }
  return access.read === 'all';
}

export function canActOnRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  const access = getProcessAccess(snapshot, record.processId);
  if (record.deleted || record.status !== 'open') return false;
  return access.admin || (access.act && isAssignee(snapshot, record));
}

export function canEditRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  const access = getProcessAccess(snapshot, record.processId);
  if (record.deleted || !canReadRecord(snapshot, record)) return false;
  if (access.admin) return true;
  if (record.status !== 'open' && record.status !== 'listed') return false;
  return access.edit === 'own' ? isOwnUnapproved(snapshot, record) : access.edit === 'all';
}

/** Hidden fields need no check, because the snapshot's forms do not have them. */
export function getEditableFieldKeys(snapshot: WorkspaceSnapshot, record: RecordState): string[] {
  const formVersion = snapshot.formVersions.find(({ id }) => id === record.formVersionId);
  if (!formVersion || !canEditRecord(snapshot, record)) return [];
  const fieldKeys = formVersion.fields.map((field) => field.key);
  if (getProcessAccess(snapshot, record.processId).admin) return fieldKeys;
  const lockedKeys = addInputKeys(formVersion.fields, record.lockedFieldKeys);
  return fieldKeys.filter((key) => !lockedKeys.includes(key));
}

export function canDeleteRecord(snapshot: WorkspaceSnapshot, record: RecordState): boolean {
  if (!canEditRecord(snapshot, record)) return false;
  return getProcessAccess(snapshot, record.processId).admin || isOwnUnapproved(snapshot, record);
}
