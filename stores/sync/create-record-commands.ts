import { isEqual } from 'es-toolkit';

import type { ActionPayload, CreatePayload, PendingChange, ProcessRecord } from '@/lib/api/generated';
import { findProcess, getFormFields } from '@/lib/snapshots/lookups';
import type { SyncDependencies } from '@/lib/sync/dependencies';
import { pickChangedValues, setEntryChange, type ValueEdit } from '@/lib/sync/queue/entry-content';
import { getChangeValues } from '@/lib/sync/queue/queue-entry';
import type { CommandContext } from '@/stores/sync/sync-stores';

type ChangeTarget = Pick<ProcessRecord, 'id' | 'processId' | 'formVersionId' | 'recordNumber' | 'revision'>;
type ActionInput = Pick<ActionPayload, 'assigneeId'> & { edit?: ValueEdit };

/** The writes that a member can make. Each resolves once its change is stored, and rejects if it cannot be stored. */
export function createRecordCommands(
  { clock, createId }: SyncDependencies,
  { queue, records, requireAccount, requireSnapshot, onQueueChanged }: CommandContext,
) {
  function buildEnvelope(target: ChangeTarget) {
    const createdAt = new Date(clock.getTime()).toISOString();
    return { id: createId(), entity: 'record', entityId: target.id, baseRevision: target.revision, createdAt } as const;
  }

  async function enqueueChange(target: ChangeTarget, change: PendingChange & { createdAt: string }): Promise<void> {
    const snapshot = requireSnapshot();
    const { processId, formVersionId, recordNumber } = target;
    const processName = findProcess(snapshot, processId)?.name ?? '';
    const entry = setEntryChange(
      {
        id: change.id,
        index: 0,
        workspaceId: snapshot.workspace.id,
        processId,
        formVersionId,
        createdAt: change.createdAt,
        status: 'pending',
        attempts: 0,
        lastError: null,
        conflict: null,
        conflictRevision: null,
        labels: {
          processName,
          recordNumber,
          fields: getFormFields(snapshot, formVersionId),
          members: snapshot.members,
        },
      },
      change,
    );
    await queue.appendEntry(requireAccount(), entry);
    onQueueChanged();
  }

  function findSubmittedValues(recordId: string) {
    const entry = queue.store.getState().entries.find(({ change }) => change.entityId === recordId);
    return records.store.getState().recordsById.get(recordId)?.values ?? (entry && getChangeValues(entry.change));
  }

  /**
   * Returns the record's id. Submitting a draft twice creates one record; if the values differ, as when two browser
   * tabs continue one draft, the second submission gets a new id.
   */
  async function createRecord({ recordId, processId, formVersionId, values }: CreatePayload & { recordId: string }) {
    const submittedValues = findSubmittedValues(recordId);
    if (isEqual(submittedValues, values)) return recordId;
    const target = {
      id: submittedValues ? createId() : recordId,
      processId,
      formVersionId,
      recordNumber: '',
      revision: 0,
    };
    await enqueueChange(target, {
      ...buildEnvelope(target),
      op: 'create',
      payload: { processId, formVersionId, values },
    });
    return target.id;
  }

  /** Queues only the keys of `edit` that changed, and nothing if none did. */
  async function updateRecord(record: ChangeTarget, edit: ValueEdit): Promise<void> {
    const payload = pickChangedValues(edit);
    if (Object.keys(payload.values).length === 0) return;
    await enqueueChange(record, { ...buildEnvelope(record), op: 'update', payload });
  }

  /** `record` must be the record that was on screen, because its revision and step entry detect a conflict. */
  function actOnRecord(
    record: ProcessRecord,
    action: ActionPayload['action'],
    comment?: string,
    { assigneeId, edit }: ActionInput = {},
  ): Promise<void> {
    const { currentStepId: fromStepId, stepEntryNumber } = record;
    const payload = {
      action,
      fromStepId,
      stepEntryNumber,
      comment: comment?.trim() || null,
      ...(assigneeId && { assigneeId }),
      ...(edit && pickChangedValues(edit)),
    };
    return enqueueChange(record, { ...buildEnvelope(record), op: 'action', payload });
  }

  function commentOnRecord(record: ChangeTarget, text: string): Promise<void> {
    return enqueueChange(record, { ...buildEnvelope(record), op: 'comment', payload: { text } });
  }

  function deleteRecord(record: ChangeTarget): Promise<void> {
    return enqueueChange(record, { ...buildEnvelope(record), op: 'delete' });
  }

  return { createRecord, updateRecord, actOnRecord, commentOnRecord, deleteRecord, findSubmittedValues };
}
