import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleSelectField } from '@/components/security/role-select-field';
import { AdminRoleWarning } from '@/components/security/roles/admin-role-warning';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useSecurityMutation } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { deleteRole, type Role } from '@/lib/api/generated';
import { getRoleName } from '@/lib/snapshots/names';
import { showToast } from '@/stores/toast-store';

export function DeleteRoleSheet({ role, isOpen, onClose }: { role: Role; isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('security');
  const snapshot = useSnapshot();
  const goBack = useGoBack('/security');
  const [replacementRoleId, setReplacementRoleId] = useState('');

  const deletion = useSecurityMutation(async () => {
    await deleteRole({ path: { roleId: role.id }, query: { replacementRoleId } });
    // The screen is left before the snapshot reloads, which would turn it into "Not available to you".
    onClose();
    goBack();
    showToast({ message: t('roles.deleted', { role: role.name }) });
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('roles.deleteTitle', { role: role.name })}
      subtitle={t('roles.deleteMessage')}
      footer={
        <Button
          variant="danger"
          label={t('roles.confirmDelete')}
          isDisabled={!replacementRoleId}
          isLoading={deletion.isPending}
          onPress={deletion.mutate}
        />
      }
    >
      <RoleSelectField
        label={t('roles.replacement')}
        help={replacementRoleId && t('roles.replacementWarning', { role: getRoleName(snapshot, replacementRoleId) })}
        excludedRoleId={role.id}
        value={replacementRoleId}
        onChange={setReplacementRoleId}
      />
      <AdminRoleWarning roleId={replacementRoleId} />
      {deletion.error && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
    </Sheet>
  );
}
