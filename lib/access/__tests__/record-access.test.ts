import {
  canActOnRecord,
  canDeleteRecord,
  canEditRecord,
  canReadRecord,
  getEditableFieldKeys,
} from '@/lib/access/record-access';
import type { ProcessAccess, ProcessRecord } from '@/lib/api/generated';
import vectors from '@/test-vectors/access.json';
import { buildId, buildParticipantSnapshot, buildRecord, buildSnapshot } from '@/tests/factories';

const RULE_BY_OPERATION = { read: canReadRecord, act: canActOnRecord, edit: canEditRecord, delete: canDeleteRecord };

it.each(vectors.cases)('$name', ({ access, record: overrides, expected }) => {
  const currentMember = { ...vectors.member, isOwner: false, isAdmin: false, accessVersion: '1' };
  const snapshot = buildParticipantSnapshot(access as Partial<ProcessAccess>, { currentMember });
  const record = buildRecord({ ...vectors.defaultRecord, ...overrides } as Partial<ProcessRecord>);

  const operations = Object.entries(RULE_BY_OPERATION)
    .filter(([, isAllowed]) => isAllowed(snapshot, record))
    .map(([operation]) => operation);

  expect({ operations, editableFieldKeys: getEditableFieldKeys(snapshot, record) }).toEqual(expected);
});

it('denies a record whose process is not in the snapshot', () => {
  expect(canReadRecord(buildSnapshot(), buildRecord({ processId: buildId(99) }))).toBe(false);
});
