import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberList } from '@/components/members/member-list';
import { NewInviteSheet } from '@/components/members/new-invite-sheet';
import { SecurityLog } from '@/components/security/log/security-log';
import { RoleList } from '@/components/security/roles/role-list';
import { RoleNameSheet } from '@/components/security/roles/role-name-sheet';
import { Button } from '@/components/ui/button';
import { ForbiddenScreen } from '@/components/ui/feedback/forbidden-screen';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { Screen } from '@/components/ui/layout/screen';
import { refreshSecurityData } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canManageSecurity } from '@/lib/access/process-access';

export const SECURITY_TABS = ['roles', 'members', 'log'] as const;

type SecurityTab = (typeof SECURITY_TABS)[number];

export function SecurityScreen({ tab, onTabChange }: { tab: SecurityTab; onTabChange: (tab: SecurityTab) => void }) {
  const { t } = useTranslation('security');
  const router = useRouter();
  const snapshot = useSnapshot();
  const [openSheet, setOpenSheet] = useState<'role' | 'invite' | null>(null);
  const { isAdmin, isOwner } = snapshot.currentMember;
  const visibleTab = isAdmin ? tab : 'roles';
  const closeSheet = () => setOpenSheet(null);
  const openRole = (roleId: string) => router.push(`/security/roles/${roleId}`);

  if (!canManageSecurity(snapshot)) return <ForbiddenScreen />;

  const footerByTab = {
    roles: isAdmin && <Button icon="add" label={t('roles.new')} onPress={() => setOpenSheet('role')} />,
    members: isOwner && <Button icon="person-add" label={t('invites.new')} onPress={() => setOpenSheet('invite')} />,
    log: null,
  };

  return (
    <Screen
      back={{}}
      title={t('title')}
      footer={footerByTab[visibleTab]}
      isScrollable={visibleTab === 'roles'}
      onRefresh={refreshSecurityData}
    >
      {isAdmin && (
        <SegmentedControl
          role="tab"
          label={t('title')}
          options={SECURITY_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={visibleTab}
          onChange={onTabChange}
        />
      )}
      {visibleTab === 'roles' && <RoleList onSelect={openRole} />}
      {visibleTab === 'members' && <MemberList />}
      {visibleTab === 'log' && <SecurityLog />}
      <RoleNameSheet isOpen={openSheet === 'role'} onClose={closeSheet} onSaved={openRole} />
      <NewInviteSheet isOpen={openSheet === 'invite'} onClose={closeSheet} />
    </Screen>
  );
}
