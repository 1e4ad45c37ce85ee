import { NO_ACCESS } from '@/lib/access/process-access';
import type { Permission } from '@/lib/api/generated';
import { changeAccess, getRolePermission, listProcessFields } from '@/lib/security/permissions';
import {
  buildFormVersion,
  buildId,
  buildSnapshot,
  PARTICIPANT_ROLE_ID,
  PROCESS_ID,
  VIEWER_ROLE_ID,
} from '@/tests/factories';

describe('changeAccess', () => {
  it('raises read to match edit', () => {
    expect(changeAccess(NO_ACCESS, { edit: 'all' })).toMatchObject({ read: 'all', edit: 'all' });
  });

  it('lowers edit to match read', () => {
    expect(changeAccess({ ...NO_ACCESS, read: 'all', edit: 'all' }, { read: 'own' }).edit).toBe('own');
  });

  it('grants read own with act', () => {
    expect(changeAccess(NO_ACCESS, { act: true })).toMatchObject({ read: 'own', act: true });
  });

  it('revokes act with read', () => {
    expect(changeAccess({ ...NO_ACCESS, read: 'own', act: true }, { read: 'none' })).toEqual(NO_ACCESS);
  });
});

describe('getRolePermission', () => {
  it('gives a role without access the fields that are hidden from any role', () => {
    const ids = { id: buildId(20), roleId: PARTICIPANT_ROLE_ID, processId: PROCESS_ID };
    const permission: Permission = { ...NO_ACCESS, ...ids, read: 'own', hiddenFieldKeys: ['amount'] };

    expect(getRolePermission([permission], VIEWER_ROLE_ID, PROCESS_ID).hiddenFieldKeys).toEqual(['amount']);
  });
});

describe('listProcessFields', () => {
  it('lists the fields of earlier versions after the current ones', () => {
    const currentVersion = buildFormVersion({
      version: 2,
      fields: [{ key: 'amount', label: 'Total', type: 'number' }],
    });
    const snapshot = buildSnapshot({ formVersions: [buildFormVersion(), currentVersion] });

    expect(listProcessFields(snapshot, PROCESS_ID)).toMatchObject([
      { label: 'Total', isRemoved: false },
      { label: 'Title', isRemoved: true },
    ]);
  });
});
