import type { FieldDef } from '@/lib/api/generated';
import { canApproveInBatch, getActionDefaults } from '@/lib/approvals/available-actions';
import { buildField, buildRecord, buildSnapshot, USER_ID } from '@/tests/factories';

/** The first step requires the field `answer`, which the submission form omits. */
function buildStepFieldSnapshot(attributes: Partial<FieldDef>) {
  const snapshot = buildSnapshot();
  snapshot.formVersions[0].fields.push(buildField(attributes));
  snapshot.workflowVersions[0].steps[0].stepFields = [{ key: 'answer', required: true, isStepOnly: true }];
  return snapshot;
}

describe('the default of a step-only field', () => {
  const snapshot = buildStepFieldSnapshot({ type: 'user', defaultValue: 'me' });

  it('is offered with an approval', () => {
    expect(getActionDefaults(snapshot, buildRecord(), 'approve')).toEqual({ answer: USER_ID });
  });

  it('is not offered with a rejection', () => {
    expect(getActionDefaults(snapshot, buildRecord(), 'reject')).toEqual({});
  });
});

it('excludes a record whose required checkbox is unchecked from a batch approval', () => {
  const record = buildRecord({ values: { answer: false } });

  expect(canApproveInBatch(buildStepFieldSnapshot({ type: 'checkbox' }), record)).toBe(false);
});
