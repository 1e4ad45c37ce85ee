import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberAvatars } from '@/components/members/member-avatars';
import { RolePermissions } from '@/components/security/permissions/role-permissions';
import { RoleSettings } from '@/components/security/roles/role-settings';
import { Button } from '@/components/ui/button';
import { ForbiddenScreen } from '@/components/ui/feedback/forbidden-screen';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen, type ScreenScrollRef } from '@/components/ui/layout/screen';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Text } from '@/components/ui/text';
import { refreshSecurityData } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canManageSecurity, listAdministeredProcesses } from '@/lib/access/process-access';
import { listRoleMembers } from '@/lib/members/role-members';
import { describeMemberCount } from '@/lib/security/descriptions';
import { findRole } from '@/lib/snapshots/lookups';

type RoleScreenProps = { roleId: string; processId?: string; onProcessChange: (processId: string) => void };

export function RoleScreen({ roleId, processId, onProcessChange }: RoleScreenProps) {
  const { t } = useTranslation('security');
  const router = useRouter();
  const snapshot = useSnapshot();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const role = findRole(snapshot, roleId);
  if (!role || !canManageSecurity(snapshot)) return <ForbiddenScreen />;

  const members = listRoleMembers(snapshot, roleId);
  const processes = role.isAdmin ? [] : listAdministeredProcesses(snapshot);
  const process = processes.find(({ id }) => id === processId) ?? processes[0];

  function selectProcess(nextProcessId: string) {
    onProcessChange(nextProcessId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      back={{ label: t('title'), fallbackHref: '/security' }}
      title={role.name}
      scrollRef={scrollRef}
      onRefresh={refreshSecurityData}
      actions={
        process && (
          <Button
            variant="plain"
            label={t('preview.open')}
            className="max-w-[60%]"
            onPress={() => router.push(`/security/roles/${roleId}/preview?processId=${process.id}`)}
          />
        )
      }
    >
      <View className="-mt-1.5 flex-row items-center gap-2">
        <MemberAvatars members={members} maxCount={5} />
        <Text variant="meta" tone="muted" className="shrink">
          {describeMemberCount(members.length)}
        </Text>
      </View>
      {process ? (
        <RolePermissions roleId={roleId} process={process} processes={processes} onProcessChange={selectProcess} />
      ) : (
        <ListGroup>
          <ListRow
            leading={<IconTile size="large" icon={role.isAdmin ? 'admin-panel-settings' : 'account-tree'} />}
            title={t(role.isAdmin ? 'roles.adminTitle' : 'roles.noProcessesTitle')}
            subtitle={t(role.isAdmin ? 'roles.adminMessage' : 'roles.noProcessesMessage')}
            className="py-3.5"
          />
        </ListGroup>
      )}
      {snapshot.currentMember.isAdmin && <RoleSettings role={role} />}
    </Screen>
  );
}
