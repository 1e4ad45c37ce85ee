import type { ActionPayload, PendingChange, ProcessRecord, Step, WorkspaceSnapshot } from '@/lib/api/generated';
import { canApproveInBatch } from '@/lib/approvals/available-actions';
import { applyChange } from '@/lib/records/apply-change';
import { buildApprovalSnapshot } from '@/tests/factories/approvals';
import { buildId, buildMember, buildRecord, OTHER_USER_ID, TIMESTAMP, USER_ID } from '@/tests/factories';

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

/** Approve leads to an automatic step whose condition is hidden. */
function buildAutomaticSnapshot(): WorkspaceSnapshot {
  const snapshot = buildApprovalSnapshot();
  const { steps, transitions } = snapshot.workflowVersions[0];
  steps.push({ id: 'router', name: 'Router', automatic: true, actions: ['complete'] });
  transitions.push({ ...transitions[0], fromStepId: 'router', action: 'complete', hasHiddenCondition: true });
  transitions[0].toStepId = 'router';
  return snapshot;
}

it('leaves an automatic step with a hidden condition to the server', () => {
  expect(predictRecord(buildRecord(), {}, buildAutomaticSnapshot())?.isNextStepUnknown).toBe(true);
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
