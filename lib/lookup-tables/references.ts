import { uniq } from 'es-toolkit';

import { canStartProcess } from '@/lib/access/process-access';
import type { FieldDef, Process, ProcessRecord, ReferrerFilter, WorkspaceSnapshot } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import type { FieldValues } from '@/lib/fields/values';
import { getFormFields } from '@/lib/snapshots/lookups';

/** A process whose current form refers to a lookup table, with its first such field. */
export type Referrer = { process: Process; fieldKey: string };

export function getReferencedIds(fields: readonly FieldDef[], values: FieldValues): string[] {
  const referenceValues = fields
    .filter((field) => FIELD_HANDLERS[field.type].isReference)
    .map((field) => values[field.key]);
  return uniq(referenceValues.filter((value) => typeof value === 'string'));
}

function listRecordReferences(snapshot: WorkspaceSnapshot, record: ProcessRecord): string[] {
  return getReferencedIds(getFormFields(snapshot, record.formVersionId), record.values);
}

export function isRelatedRecord(snapshot: WorkspaceSnapshot, record: ProcessRecord, otherId: string): boolean {
  return record.sourceRecordId === otherId || listRecordReferences(snapshot, record).includes(otherId);
}

/** Returns the ids that are referenced by those of `records` that `filter` selects. */
export function collectCoveredIds(
  snapshot: WorkspaceSnapshot,
  records: Iterable<ProcessRecord>,
  filter: ReferrerFilter,
): Set<string> {
  const referringRecords = [...records].filter(
    ({ processId, createdAt, deleted }) =>
      processId === filter.processId && !deleted && Date.parse(createdAt) >= Date.parse(filter.createdFrom),
  );
  return new Set(referringRecords.flatMap((record) => listRecordReferences(snapshot, record)));
}

export function listReferrers(snapshot: WorkspaceSnapshot, lookupTableId: string): Referrer[] {
  return snapshot.processes.flatMap((process) => {
    const fields = getFormFields(snapshot, process.currentFormVersionId);
    const field = fields.find((candidate) => candidate.lookupTableId === lookupTableId);
    return field && !process.isLookupTable ? [{ process, fieldKey: field.key }] : [];
  });
}

export function listStartableReferrers(snapshot: WorkspaceSnapshot, record: ProcessRecord): Referrer[] {
  if (record.deleted) return [];
  return listReferrers(snapshot, record.processId).filter(({ process }) => canStartProcess(snapshot, process));
}
