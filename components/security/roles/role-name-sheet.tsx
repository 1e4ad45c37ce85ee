import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/ui/sheets/name-sheet';
import { refreshSecurityData } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { saveRole, type Role } from '@/lib/api/generated';
import { createId } from '@/lib/platform/ids';

type RoleNameSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The role to rename. Without it, the sheet creates a role. */
  role?: Role;
  onSaved?: (roleId: string) => void;
};

export function RoleNameSheet({ isOpen, onClose, role, onSaved }: RoleNameSheetProps) {
  const { t } = useTranslation(['security', 'common']);
  const workspaceId = useSnapshot().workspace.id;

  async function saveName(name: string) {
    const roleId = role?.id ?? createId();
    await saveRole({ path: { roleId }, body: { workspaceId, name } });
    await refreshSecurityData();
    onSaved?.(roleId);
  }

  return (
    <NameSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(role ? 'roles.rename' : 'roles.new')}
      subtitle={role ? undefined : t('roles.newHelp')}
      label={t('roles.name')}
      placeholder={t('roles.namePlaceholder')}
      submitLabel={role ? t('common:actions.save') : t('roles.create')}
      initialName={role?.name}
      saveName={saveName}
    />
  );
}
