import {
  canActOnRecord,
  canDeleteRecord,
  canEditRecord,
  canReadRecord,
  canReassignTask,
  canResubmitRecord,
  canWithdrawRecord,
  getEditableFieldKeys,
  hasTask,
} from '@/lib/access/record-access';
import type { ProcessAccess, ProcessRecord } from '@/lib/api/generated';
import vectors from '@/test-vectors/access.json';
import { buildId, buildParticipantSnapshot, buildRecord, buildSnapshot } from '@/tests/factories';

const RULE_BY_OPERATION = {
  read: canReadRecord,
  act: canActOnRecord,
  edit: canEditRecord,
  delete: canDeleteRecord,
  resubmit: canResubmitRecord,
};
const TASK_RULE_BY_NAME = { task: hasTask, reassign: canReassignTask, withdraw: canWithdrawRecord };

type Vector = { access: object; record: object; isDelegate?: boolean };

function buildInput({ access, record, isDelegate }: Vector) {
  const delegators = isDelegate ? [vectors.delegator] : [];
  const currentMember = { ...vectors.member, isOwner: false, isAdmin: false, accessVersion: '1', delegators };
  return [
    buildParticipantSnapshot(access as Partial<ProcessAccess>, { currentMember }),
    buildRecord({ ...vectors.defaultRecord, ...record } as Partial<ProcessRecord>),
  ] as const;
}

function listPassingRules(ruleByName: Record<string, typeof canReadRecord>, vector: Vector): string[] {
  return Object.keys(ruleByName).filter((name) => ruleByName[name](...buildInput(vector)));
}

it.each(vectors.cases)('$name', (vector) => {
  const operations = listPassingRules(RULE_BY_OPERATION, vector);

  expect({ operations, editableFieldKeys: getEditableFieldKeys(...buildInput(vector)) }).toEqual(vector.expected);
});

it.each(vectors.taskCases)('$name', (vector) => {
  expect(listPassingRules(TASK_RULE_BY_NAME, vector)).toEqual(vector.expected);
});

it('denies a record whose process is not in the snapshot', () => {
  expect(canReadRecord(buildSnapshot(), buildRecord({ processId: buildId(99) }))).toBe(false);
});
