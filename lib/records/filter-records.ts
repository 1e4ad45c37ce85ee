// The filters of server/src/formlane/records/queries/filters.py, for cached records.
import { getProcessAccess } from '@/lib/access/process-access';
import { canReadRecord, hasTask } from '@/lib/access/record-access';
import type { FieldValueFilter, ProcessRecord, RecordFilter, WorkspaceSnapshot } from '@/lib/api/generated';
import { hasActors } from '@/lib/approvals/assignment';
import { isBlank } from '@/lib/fields/blank-values';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { isRelatedRecord } from '@/lib/lookup-tables/references';
import { findSearchMatch } from '@/lib/search/match-record';
import { normalizeText } from '@/lib/search/normalize-text';
import { findLatestField, getFormFields } from '@/lib/snapshots/lookups';

/** An absent or empty list selects everything. */
function isSelected<Value>(selectedValues: Value[] | undefined, value: Value): boolean {
  return !selectedValues?.length || selectedValues.includes(value);
}

function isUnassigned(snapshot: WorkspaceSnapshot, record: ProcessRecord): boolean {
  return record.status === 'open' && getProcessAccess(snapshot, record.processId).admin && !hasActors(snapshot, record);
}

function hasQrValue(snapshot: WorkspaceSnapshot, record: ProcessRecord, qrValue: string): boolean {
  const fields = getFormFields(snapshot, record.formVersionId);
  return fields.some((field) => FIELD_HANDLERS[field.type].isScannable && record.values[field.key] === qrValue);
}

function hasFieldValue(snapshot: WorkspaceSnapshot, record: ProcessRecord, { key, value }: FieldValueFilter): boolean {
  const recordValue = record.values[key];
  if (value === null) return isBlank(recordValue) && findLatestField(snapshot, record.processId, key) !== undefined;
  return Array.isArray(recordValue) ? recordValue.includes(value) : recordValue === value;
}

/** Records of lookup tables would outnumber the others, so a general list omits them. */
function includesListedRecords(filter: RecordFilter): boolean {
  const lookups = [filter.searchText, filter.recordNumber, filter.qrValue, filter.relatedRecordId];
  return [filter.processIds?.length, filter.statuses?.length, filter.deleted, ...lookups].some(Boolean);
}

/** Returns a predicate that selects the readable records that match `filter`, apart from `unreferencedBy`. */
export function createRecordPredicate(snapshot: WorkspaceSnapshot, filter: RecordFilter, now = Date.now()) {
  const { assigneeRoleIds, createdFrom, createdBefore, qrValue, fieldValue } = filter;
  const searchText = normalizeText(filter.searchText ?? '');
  const recordNumber = filter.recordNumber?.trim().toUpperCase();

  return (record: ProcessRecord): boolean =>
    record.deleted === (filter.deleted ?? false) &&
    canReadRecord(snapshot, record) &&
    (record.status !== 'listed' || includesListedRecords(filter)) &&
    isSelected(filter.processIds, record.processId) &&
    isSelected(filter.stepIds, record.currentStepId) &&
    !(filter.stepIds?.length && record.status === 'withdrawn') &&
    isSelected(filter.statuses, record.status) &&
    isSelected(filter.submitterIds, record.submitterId) &&
    (!assigneeRoleIds?.length || assigneeRoleIds.some((roleId) => record.assigneeIds.includes(roleId))) &&
    (!createdFrom || Date.parse(record.createdAt) >= Date.parse(createdFrom)) &&
    (!createdBefore || Date.parse(record.createdAt) < Date.parse(createdBefore)) &&
    (!filter.myTasks || hasTask(snapshot, record)) &&
    (!filter.submittedByMe || record.submitterId === snapshot.currentMember.userId) &&
    (!filter.overdue || (record.dueAt !== null && Date.parse(record.dueAt) < now)) &&
    (!filter.unassigned || isUnassigned(snapshot, record)) &&
    (recordNumber === undefined || record.recordNumber === recordNumber) &&
    (typeof qrValue !== 'string' || hasQrValue(snapshot, record, qrValue)) &&
    (!fieldValue || hasFieldValue(snapshot, record, fieldValue)) &&
    (!filter.relatedRecordId || isRelatedRecord(snapshot, record, filter.relatedRecordId)) &&
    (!searchText || findSearchMatch(snapshot, record, searchText) !== undefined);
}
