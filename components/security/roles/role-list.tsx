import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { MemberAvatars } from '@/components/members/member-avatars';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { usePermissions } from '@/hooks/security/use-security-queries';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Role } from '@/lib/api/generated';
import { listRoleMembers } from '@/lib/members/role-members';
import { describeMemberCount } from '@/lib/security/descriptions';
import { hasAccess } from '@/lib/security/permissions';

export function RoleList({ onSelect }: { onSelect: (roleId: string) => void }) {
  const { t } = useTranslation('security');
  const snapshot = useSnapshot();
  const { data: permissions } = usePermissions();

  function summarizeRoleAccess(role: Role): string | undefined {
    if (role.isAdmin) return t('roles.fullAccess');
    if (!permissions) return undefined;
    const count = permissions.filter((permission) => permission.roleId === role.id && hasAccess(permission)).length;
    return count === 0 ? t('summary.none') : t('roles.processCount', { count });
  }

  return (
    <ListGroup footnote={t(snapshot.currentMember.isAdmin ? 'roles.footnote' : 'roles.processAdminFootnote')}>
      {snapshot.roles.map((role) => {
        const members = listRoleMembers(snapshot, role.id);
        return (
          <ListRow
            key={role.id}
            title={role.name}
            subtitle={compact([describeMemberCount(members.length), summarizeRoleAccess(role)]).join(' · ')}
            leading={
              <IconTile
                icon={role.isAdmin ? 'admin-panel-settings' : 'group'}
                tone={role.isAdmin ? 'accent' : 'info'}
              />
            }
            trailing={<MemberAvatars members={members} maxCount={2} />}
            onPress={() => onSelect(role.id)}
          />
        );
      })}
    </ListGroup>
  );
}
