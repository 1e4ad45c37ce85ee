import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/accounts/user-avatar';
import { Avatar } from '@/components/ui/avatar';
import { Spinner } from '@/components/ui/feedback/spinner';
import { Screen } from '@/components/ui/layout/screen';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { NameSheet } from '@/components/ui/sheets/name-sheet';
import { OptionSheet } from '@/components/ui/sheets/option-sheet';
import { DeleteWorkspaceSheet } from '@/components/workspaces/delete-workspace-sheet';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { useWorkspaceActions } from '@/hooks/workspaces/use-workspace-actions';
import { getMemberName, getRoleName } from '@/lib/snapshots/names';

export function WorkspaceSettingsScreen() {
  const { t } = useTranslation(['workspaces', 'common']);
  const router = useRouter();
  const snapshot = useSnapshot();
  const actions = useWorkspaceActions();
  const [openSheet, setOpenSheet] = useState<'rename' | 'transfer' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const { workspace, currentMember } = snapshot;
  const activeMembers = snapshot.members.filter((member) => member.status === 'active');
  const otherMembers = activeMembers.filter((member) => member.userId !== currentMember.userId);

  return (
    <Screen back={{ label: t('common:tabs.home') }} title={t('settings.title')}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={workspace.name} size="tile" />}
          title={workspace.name}
          subtitle={t('memberCount', { count: activeMembers.length })}
          className="py-3.5"
        />
        <ListRow title={t('owner')} value={getMemberName(snapshot, workspace.ownerId)} />
        <ListRow title={t('settings.yourRole')} value={getRoleName(snapshot, currentMember.roleId)} />
      </ListGroup>

      {currentMember.isAdmin && (
        <ListGroup caption={t('settings.manage')}>
          <ListRow icon="edit" title={t('rename.title')} onPress={() => setOpenSheet('rename')} />
          <ListRow
            icon="group"
            title={t('settings.members')}
            onPress={() => router.navigate('/security?tab=members')}
          />
          {currentMember.isOwner && (
            <ListRow
              icon="swap-horiz"
              title={t('transfer.title')}
              subtitle={otherMembers.length === 0 ? t('transfer.noMembers') : undefined}
              isDisabled={otherMembers.length === 0 || actions.isTransferring}
              trailing={actions.isTransferring && <Spinner />}
              onPress={() => setOpenSheet('transfer')}
            />
          )}
        </ListGroup>
      )}

      {currentMember.isOwner ? (
        <ListGroup footnote={t('settings.ownerFootnote')}>
          <ListRow isDestructive icon="delete" title={t('delete.action')} onPress={() => setOpenSheet('delete')} />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            isDestructive
            icon="logout"
            title={t('leave.action')}
            isDisabled={actions.isLeaving}
            trailing={actions.isLeaving && <Spinner />}
            onPress={actions.confirmLeave}
          />
        </ListGroup>
      )}

      <NameSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('rename.title')}
        label={t('nameLabel')}
        initialName={workspace.name}
        submitLabel={t('common:actions.save')}
        saveName={actions.saveName}
      />
      <OptionSheet
        isOpen={openSheet === 'transfer'}
        onClose={closeSheet}
        title={t('transfer.title')}
        subtitle={t('transfer.description')}
        value={null}
        onChange={actions.confirmTransfer}
        options={otherMembers.map(({ userId, roleId, displayName, avatarUrl }) => ({
          value: userId,
          label: displayName,
          description: getRoleName(snapshot, roleId),
          leading: <UserAvatar displayName={displayName} avatarUrl={avatarUrl} />,
        }))}
      />
      <DeleteWorkspaceSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </Screen>
  );
}
