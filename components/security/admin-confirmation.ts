import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { getRoleName } from '@/lib/snapshots/names';
import { confirmAction } from '@/stores/confirmation-store';

const TEXT_SECTION_BY_LEVEL = { workspace: 'roles', process: 'permissions' } as const;

type AdminChange = { roleId: string; level: keyof typeof TEXT_SECTION_BY_LEVEL; isAdmin: boolean };

/** Asks before admin rights are granted, which reveals hidden fields, and before members give up their own. */
export async function confirmAdminChange(
  snapshot: WorkspaceSnapshot,
  { roleId, level, isAdmin }: AdminChange,
): Promise<boolean> {
  if (isAdmin) {
    const section = TEXT_SECTION_BY_LEVEL[level];
    return confirmAction({
      title: i18n.t(`security:${section}.grantAdminTitle`, { role: getRoleName(snapshot, roleId) }),
      message: i18n.t(`security:${section}.grantAdminMessage`),
      confirmLabel: i18n.t(`security:${section}.grantAdmin`),
    });
  }
  const { currentMember } = snapshot;
  const hasHigherLevel = level === 'workspace' ? currentMember.isOwner : currentMember.isAdmin;
  if (roleId !== currentMember.roleId || hasHigherLevel) return true;
  return confirmAction({
    title: i18n.t('security:roles.loseAccessTitle'),
    message: i18n.t('security:roles.loseAccessMessage'),
    confirmLabel: i18n.t('security:roles.loseAccess'),
    isDestructive: true,
  });
}
