import { applyPendingChanges, applyQueue } from '@/lib/records/apply-pending-changes';
import { createRecordPredicate } from '@/lib/records/filter-records';
import type { LocalRecord } from '@/lib/records/local-record';
import { mergeRecordPages } from '@/lib/records/merge-record-pages';
import { DEFAULT_RECORD_SORT, sortRecords } from '@/lib/records/sort-records';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';
import {
  buildHistoryEntry,
  buildId,
  buildParticipantSnapshot,
  buildRecord,
  buildSnapshot,
  buildWorkflowVersion,
  FORM_VERSION_ID,
  PROCESS_ID,
  TIMESTAMP,
  VIEWER_ROLE_ID,
} from '@/tests/factories';

const CHANGE_ID = buildId(100);
const APPROVAL = { action: 'approve', fromStepId: 'review', stepEntryNumber: 1 };
const snapshot = buildSnapshot();
const record = buildRecord({ id: buildId(777), values: { title: 'Café in Zürich', amount: 800 } });

function buildEntry(op: string, payload: object, status = 'pending') {
  return { status, createdAt: TIMESTAMP, change: { id: CHANGE_ID, entityId: record.id, op, payload } } as QueueEntry;
}

describe('applyQueue', () => {
  const recordsById = new Map([[record.id, record]]);
  const entry = { ...buildEntry('comment', { text: 'Hello' }), workspaceId: snapshot.workspace.id };

  it('returns the same object for a record whose entries are unchanged', () => {
    const localRecord = applyQueue(snapshot, recordsById, [entry]).get(record.id);

    expect(applyQueue(snapshot, new Map(recordsById), [entry]).get(record.id)).toBe(localRecord);
  });

  it("applies the entries again to the server's next revision", () => {
    applyQueue(snapshot, recordsById, [entry]);

    const localRecordsById = applyQueue(snapshot, new Map([[record.id, { ...record, revision: 9 }]]), [entry]);

    expect(localRecordsById.get(record.id)).toMatchObject({ revision: 9, syncStatus: 'pending' });
  });
});

describe('applyPendingChanges', () => {
  it('puts an unsent record at the start step', () => {
    const entry = buildEntry('create', { processId: PROCESS_ID, formVersionId: FORM_VERSION_ID, values: {} });

    expect(applyPendingChanges(snapshot, undefined, [entry])).toMatchObject({ currentStepId: 'review', revision: 0 });
  });

  it('follows the transition of a queued action without changing the revision', () => {
    const localRecord = applyPendingChanges(snapshot, record, [buildEntry('action', APPROVAL)]);

    expect(localRecord).toMatchObject({ status: 'done', stepEntryNumber: 2, revision: record.revision });
  });

  it('leaves the next step open when a condition is hidden', () => {
    const transitions = buildWorkflowVersion().transitions.map((item) => ({ ...item, hasHiddenCondition: true }));
    const restrictedSnapshot = buildSnapshot({ workflowVersions: [buildWorkflowVersion({ transitions })] });

    const localRecord = applyPendingChanges(restrictedSnapshot, record, [buildEntry('action', APPROVAL)]);

    expect(localRecord).toMatchObject({ currentStepId: 'review', isNextStepUnknown: true });
  });

  it('does not apply a conflicting action', () => {
    const localRecord = applyPendingChanges(snapshot, record, [buildEntry('action', APPROVAL, 'conflict')]);

    expect(localRecord).toMatchObject({ status: 'open', syncStatus: 'conflict' });
  });

  it("skips a change that is already in the server's history", () => {
    const serverRecord = buildRecord({ history: [buildHistoryEntry({ action: 'comment', changeId: CHANGE_ID })] });

    const localRecord = applyPendingChanges(snapshot, serverRecord, [buildEntry('comment', { text: 'Hello' })]);

    expect(localRecord.history).toHaveLength(1);
  });
});

describe('createRecordPredicate', () => {
  it.each([
    [{ searchText: 'CAFE IN zur' }, true],
    [{ searchText: 'exp-14' }, true],
    [{ searchText: '0777' }, true],
    [{ searchText: 'Geneva' }, false],
    [{ statuses: [] }, true],
    [{ statuses: ['done'] }, false],
    [{ assigneeRoleIds: [VIEWER_ROLE_ID] }, false],
    [{ createdFrom: TIMESTAMP }, true],
    [{ createdBefore: TIMESTAMP }, false],
    [{ myTasks: true }, true],
    [{ submittedByMe: true }, false],
    [{ overdue: true }, false],
    [{ deleted: true }, false],
    [{ recordNumber: ' exp-142' }, true],
    [{ fieldValue: { key: 'amount', value: 800 } }, true],
    [{ fieldValue: { key: 'amount', value: null } }, false],
  ])('evaluates %j to %s', (filter, expected) => {
    expect(createRecordPredicate(snapshot, filter)(record)).toBe(expected);
  });

  it('excludes a record that the member may not read', () => {
    expect(createRecordPredicate(buildParticipantSnapshot({ read: 'own' }), {})(record)).toBe(false);
  });
});

describe('sortRecords', () => {
  it.each([
    ['asc', [9, 10, undefined]],
    ['desc', [10, 9, undefined]],
  ])('puts blanks last in direction %s', (direction, expected) => {
    const records = [10, undefined, 9].map((amount) => buildRecord({ values: { amount } }));

    const sortedRecords = sortRecords(records, { by: 'field', fieldKey: 'amount', direction });

    expect(sortedRecords.map(({ values }) => values.amount)).toEqual(expected);
  });
});

describe('mergeRecordPages', () => {
  const newerRecord = buildRecord({ updatedAt: '2027-02-01T00:00:00Z' });

  function mergeRecords(records: LocalRecord[], { receiptTime = 0, nextCursor = null as string | null } = {}) {
    return mergeRecordPages({
      pages: [{ items: [{ id: record.id, revision: 1 }], nextCursor, requestedAt: 100 }],
      recordsById: new Map(records.map((item) => [item.id, item])),
      isMatch: ({ status }) => status === 'open',
      getReceiptTime: () => receiptTime,
      sort: DEFAULT_RECORD_SORT,
    });
  }

  it('omits a cached record that the server did not list', () => {
    expect(mergeRecords([record, newerRecord])).toEqual([record]);
  });

  it('adds a record that was received after the request', () => {
    expect(mergeRecords([record, newerRecord], { receiptTime: 101 })).toEqual([newerRecord, record]);
  });

  it('omits a listed record that a queued change takes out of the filter', () => {
    expect(mergeRecords([{ ...record, status: 'done', syncStatus: 'pending' }])).toEqual([]);
  });

  it('omits a record that belongs to a later page', () => {
    const olderRecord = buildRecord({ updatedAt: '2020-01-01T00:00:00Z' });

    expect(mergeRecords([record, olderRecord], { receiptTime: 101, nextCursor: 'next' })).toEqual([record]);
  });
});
