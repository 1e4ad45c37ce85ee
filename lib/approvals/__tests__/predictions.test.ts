import type { ActionPayload, PendingChange, ProcessRecord, Step, WorkspaceSnapshot } from '@/lib/api/generated';
import { hasActors } from '@/lib/approvals/assignment';
import { canApproveInBatch } from '@/lib/approvals/available-actions';
import { applyChange } from '@/lib/records/apply-change';
import { buildApprovalSnapshot } from '@/tests/factories/approvals';
import {
  BUILDER_ROLE_ID,
  buildId,
  buildMember,
  buildRecord,
  OTHER_USER_ID,
  PARTICIPANT_ROLE_ID,
  TIMESTAMP,
  USER_ID,
} from '@/tests/factories';

const ROLE_IDS = [BUILDER_ROLE_ID, PARTICIPANT_ROLE_ID];
const parallelRecord = buildRecord({ assigneeIds: ROLE_IDS, pendingRoleIds: ROLE_IDS });
const returnedRecord = buildRecord({ isReturned: true, assigneeIds: [OTHER_USER_ID] });

function predictRecord(record: ProcessRecord, input: Partial<ActionPayload>, snapshot = buildApprovalSnapshot()) {
  const payload = { action: 'approve' as const, fromStepId: 'review', stepEntryNumber: 1, ...input };
  const change: PendingChange = {
    id: buildId(50),
    entity: 'record',
    entityId: record.id,
    baseRevision: 1,
    op: 'action',
    payload,
  };
  return applyChange(snapshot, record, change, TIMESTAMP);
}

/** Approve leads through an automatic step to Approved. */
function buildAutomaticSnapshot(hasHiddenCondition: boolean): WorkspaceSnapshot {
  const snapshot = buildApprovalSnapshot();
  const { steps, transitions } = snapshot.workflowVersions[0];
  steps.push({ id: 'router', name: 'Router', automatic: true, actions: ['complete'] });
  transitions.push({ ...transitions[0], fromStepId: 'router', action: 'complete', hasHiddenCondition });
  transitions[0].toStepId = 'router';
  return snapshot;
}

it('keeps a parallel step open for the remaining role', () => {
  expect(predictRecord(parallelRecord, { assigneeId: BUILDER_ROLE_ID })).toMatchObject({
    stepEntryNumber: 1,
    pendingRoleIds: [PARTICIPANT_ROLE_ID],
  });
});

it('ends a parallel step on one rejection', () => {
  expect(predictRecord(parallelRecord, { action: 'reject', assigneeId: BUILDER_ROLE_ID })?.status).toBe('rejected');
});

it('finds no actors for a parallel step if one role may not act', () => {
  expect(hasActors(buildApprovalSnapshot(), parallelRecord)).toBe(false);
});

it('passes an automatic step', () => {
  expect(predictRecord(buildRecord(), {}, buildAutomaticSnapshot(false))?.status).toBe('done');
});

it('rejects on an automatic transition to the step that rejections reach', () => {
  const snapshot = buildAutomaticSnapshot(false);
  snapshot.workflowVersions[0].transitions.at(-1)!.toStepId = 'rejected';

  expect(predictRecord(buildRecord(), {}, snapshot)?.status).toBe('rejected');
});

it('leaves an automatic step with a hidden condition to the server', () => {
  expect(predictRecord(buildRecord(), {}, buildAutomaticSnapshot(true))?.isNextStepUnknown).toBe(true);
});

it('unlocks a returned record for its submitter', () => {
  const record = buildRecord({ hasApproval: true, lockedFieldKeys: ['amount'] });

  expect(predictRecord(record, { action: 'returnToSubmitter' })).toMatchObject({
    assigneeIds: [OTHER_USER_ID],
    hasApproval: false,
    lockedFieldKeys: [],
  });
});

it.each([
  ['the manager', USER_ID, USER_ID],
  ['the role without a manager', null, BUILDER_ROLE_ID],
])('assigns a resubmitted record to %s', (_, managerId, expectedId) => {
  const snapshot = buildApprovalSnapshot({ assigneeType: 'manager' });
  snapshot.members[1] = buildMember({ managerId });

  expect(predictRecord(returnedRecord, { action: 'resubmit' }, snapshot)?.assigneeIds).toEqual([expectedId]);
});

it('withdraws a record that has moved to another step entry', () => {
  expect(predictRecord(buildRecord({ stepEntryNumber: 3 }), { action: 'withdraw' })?.status).toBe('withdrawn');
});

it.each<[string, Partial<Step>]>([
  ['a comment', { actionOptions: [{ action: 'approve', requiresComment: true }] }],
  ['a step field', { stepFields: [{ key: 'reference', required: true }] }],
])('excludes an approval that requires %s from a batch', (_, step) => {
  expect(canApproveInBatch(buildApprovalSnapshot(step), buildRecord())).toBe(false);
});

it.each([
  ['active', true],
  ['removed', false],
] as const)('while the only other member is %s, a step has preventSelfApproval=%s', (status, expected) => {
  const snapshot = { ...buildApprovalSnapshot(), members: [buildMember({ userId: USER_ID }), buildMember({ status })] };
  snapshot.workflowVersions[0].steps[0].preventSelfApproval = true;

  expect(predictRecord(returnedRecord, { action: 'resubmit' }, snapshot)?.preventSelfApproval).toBe(expected);
});
