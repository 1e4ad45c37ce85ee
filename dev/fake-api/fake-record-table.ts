import { isEqual, omit } from 'es-toolkit';

import type {
  ChangeConflict,
  ChangeResult,
  PendingChange,
  ProcessRecord,
  WorkspaceSnapshot,
} from '@/lib/api/generated';
import { applyChange } from '@/lib/records/apply-change';

function findConflict(record: ProcessRecord, change: PendingChange): ChangeConflict | undefined {
  const author = { changedBy: record.history.at(-1)?.userId ?? record.submitterId, changedAt: record.updatedAt };
  if (change.op === 'action' && change.payload.stepEntryNumber !== record.stepEntryNumber) {
    const reason = change.payload.fromStepId === record.currentStepId ? 'stepReentered' : 'stepChanged';
    return { reason, fields: [], ...author };
  }
  if (change.op !== 'update') return undefined;

  const { values, baseValues } = change.payload;
  const fields = Object.entries(values)
    .map(([key, localValue]) => ({ key, localValue, remoteValue: record.values[key] ?? null, ...author }))
    .filter(
      (field) => !isEqual(field.remoteValue, field.localValue) && !isEqual(field.remoteValue, baseValues[field.key]),
    );
  return fields.length > 0 ? { reason: 'sameField', fields, ...author } : undefined;
}

/** Records with revisions, a change feed and idempotent writes. It checks neither permissions nor values. */
export class FakeRecordTable {
  sequenceNumber = 0;
  private readonly rowsById = new Map<string, { record: ProcessRecord; sequenceNumber: number }>();
  private readonly appliedChangeIds = new Set<string>();

  findRecord(recordId: string): ProcessRecord | undefined {
    return this.rowsById.get(recordId)?.record;
  }

  listRecords(afterSequenceNumber = 0): ProcessRecord[] {
    return [...this.rowsById.values()]
      .filter((row) => row.sequenceNumber > afterSequenceNumber)
      .map((row) => row.record);
  }

  saveRecord(record: ProcessRecord): void {
    this.sequenceNumber += 1;
    this.rowsById.set(record.id, { record, sequenceNumber: this.sequenceNumber });
  }

  /** Applies `change` as the current member of `snapshot`. */
  applyChange(snapshot: WorkspaceSnapshot, change: PendingChange): ChangeResult {
    const changeId = change.id;
    const storedRecord = this.findRecord(change.entityId);
    if (this.appliedChangeIds.has(changeId)) return { changeId, status: 'applied', record: storedRecord };

    const conflict = storedRecord && findConflict(storedRecord, change);
    if (conflict) return { changeId, status: 'conflict', conflict, record: storedRecord };

    const changedRecord = applyChange(snapshot, storedRecord, change, new Date().toISOString());
    if (!changedRecord) {
      const message = `recordId=${change.entityId} does not exist`;
      return { changeId, status: 'failed', error: { code: 'forbidden', message, details: {} } };
    }

    const record = {
      ...changedRecord,
      recordNumber: changedRecord.recordNumber || `REC-${this.rowsById.size + 1}`,
      revision: changedRecord.revision + 1,
      history: changedRecord.history.map((historyEntry) => omit(historyEntry, ['isPending'])),
    };
    this.saveRecord(record);
    this.appliedChangeIds.add(changeId);
    const isMerged = change.op === 'update' && change.baseRevision < changedRecord.revision;
    return { changeId, status: isMerged ? 'merged' : 'applied', record };
  }
}
