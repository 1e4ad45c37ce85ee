import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAdminChange } from '@/components/security/admin-confirmation';
import { DeleteRoleSheet } from '@/components/security/roles/delete-role-sheet';
import { RoleNameSheet } from '@/components/security/roles/role-name-sheet';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow, SwitchRow } from '@/components/ui/lists/list-row';
import { useSecurityMutation } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { saveRole, type Role } from '@/lib/api/generated';
import { showErrorToast } from '@/stores/toast-store';

export function RoleSettings({ role }: { role: Role }) {
  const { t } = useTranslation('security');
  const snapshot = useSnapshot();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const adminChange = useSecurityMutation((isAdmin: boolean) =>
    saveRole({ path: { roleId: role.id }, body: { ...role, isAdmin } }),
  );

  async function changeAdmin(isAdmin: boolean) {
    if (!(await confirmAdminChange(snapshot, { roleId: role.id, level: 'workspace', isAdmin }))) return;
    adminChange.mutate(isAdmin, { onError: showErrorToast });
  }

  return (
    <>
      <ListGroup caption={t('roles.settings')}>
        <SwitchRow
          icon="admin-panel-settings"
          title={t('roles.admin')}
          subtitle={t('roles.adminHelp')}
          value={adminChange.isPending ? adminChange.variables : role.isAdmin}
          isDisabled={adminChange.isPending}
          onChange={changeAdmin}
        />
        <ListRow icon="edit" title={t('roles.rename')} onPress={() => setOpenSheet('rename')} />
        <ListRow icon="delete" title={t('roles.delete')} isDestructive onPress={() => setOpenSheet('delete')} />
      </ListGroup>
      <RoleNameSheet role={role} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <DeleteRoleSheet role={role} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
