import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberSettings } from '@/components/approvals/member-settings';
import { confirmAdminChange } from '@/components/security/admin-confirmation';
import { RoleSelectField } from '@/components/security/role-select-field';
import { AdminRoleWarning } from '@/components/security/roles/admin-role-warning';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useSecurityMutation } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { changeMemberRole, removeMember, type Membership } from '@/lib/api/generated';
import { findRole } from '@/lib/snapshots/lookups';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

type MemberSheetProps = { member: Membership; isOpen: boolean; onClose: () => void };

function MemberForm({ member, onClose }: Omit<MemberSheetProps, 'isOpen'>) {
  const { t } = useTranslation(['security', 'common']);
  const snapshot = useSnapshot();
  const [roleId, setRoleId] = useState(member.roleId);
  const path = { membershipId: member.id };
  const roleChange = useSecurityMutation(() => changeMemberRole({ path, body: { roleId } }));
  const removal = useSecurityMutation(() => removeMember({ path }));
  const error = roleChange.error ?? removal.error;
  const name = member.displayName;
  const isOwner = member.userId === snapshot.workspace.ownerId;
  const isCurrentMember = member.userId === snapshot.currentMember.userId;

  function closeWithToast(message: string) {
    onClose();
    showToast({ message });
  }

  async function saveRoleChange() {
    const role = findRole(snapshot, roleId);
    if (isCurrentMember && !role?.isAdmin) {
      const adminChange = { roleId: member.roleId, level: 'workspace', isAdmin: false } as const;
      if (!(await confirmAdminChange(snapshot, adminChange))) return;
    }
    const message = t('members.roleChanged', { name, role: role?.name });
    roleChange.mutate(undefined, { onSuccess: () => closeWithToast(message) });
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(undefined, { onSuccess: () => closeWithToast(t('members.removed', { name })) });
  }

  return (
    <>
      {isOwner && <Banner icon="verified-user" message={t('members.ownerProtected')} />}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {(!isOwner || isCurrentMember) && <RoleSelectField label={t('roles.role')} value={roleId} onChange={setRoleId} />}
      {roleId !== member.roleId && (
        <>
          <AdminRoleWarning roleId={roleId} />
          <Button label={t('members.changeRole')} isLoading={roleChange.isPending} onPress={saveRoleChange} />
        </>
      )}
      <MemberSettings member={member} />
      {!isOwner && !isCurrentMember && (
        <Button variant="danger" label={t('members.remove')} isLoading={removal.isPending} onPress={confirmRemoval} />
      )}
    </>
  );
}

export function MemberSheet({ member, isOpen, onClose }: MemberSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={member.displayName} subtitle={member.email}>
      <MemberForm key={member.id} member={member} onClose={onClose} />
    </Sheet>
  );
}
