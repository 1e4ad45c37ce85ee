import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/layout/screen';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { refreshWorkspaceList, useWorkspaceList } from '@/hooks/workspaces/use-workspace-list';
import { eraseUnsentWork } from '@/lib/accounts/erase-unsent-work';
import { getErrorMessage } from '@/lib/api/errors';
import { deleteAccount } from '@/lib/api/generated';
import { endSession, useAuthStore } from '@/stores/auth-store';
import { confirmAction } from '@/stores/confirmation-store';
import { usePendingChangeStore } from '@/stores/pending-change-store';
import { openWorkspace } from '@/stores/workspace-store';

const CONSEQUENCES = [
  { key: 'profile', icon: 'person-off', tone: 'danger' },
  { key: 'devices', icon: 'devices', tone: 'warning' },
  { key: 'records', icon: 'inventory-2', tone: 'info' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const userId = useAuthStore((state) => state.user?.id);
  const { data: workspaces = [] } = useWorkspaceList();
  const ownedWorkspaces = workspaces.filter((workspace) => workspace.ownerId === userId);
  const unsentEntries = usePendingChangeStore((state) => state.entries);
  const { mutate, isPending, error } = useMutation({
    async mutationFn(deletedUserId: string) {
      await deleteAccount();
      await eraseUnsentWork(deletedUserId);
      await endSession('accountDeleted');
    },
    // The user may have become the owner of a workspace since the list was loaded.
    onError: () => void refreshWorkspaceList(),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && userId) mutate(userId);
  }

  async function showWorkspaceSettings(workspaceId: string) {
    await openWorkspace(workspaceId);
    router.dismissAll();
    router.replace('/workspace-settings');
  }

  return (
    <Screen
      back={{ label: t('title'), fallbackHref: '/settings' }}
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.submit')}
          isLoading={isPending}
          isDisabled={ownedWorkspaces.length > 0}
          onPress={confirmDeletion}
        />
      }
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} onRetry={confirmDeletion} />}
      {unsentEntries.length > 0 && (
        <Banner tone="warning" message={t('deletion.unsentChanges', { count: unsentEntries.length })} />
      )}
      <ListGroup>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`deletion.${key}.title`)}
            subtitle={t(`deletion.${key}.description`)}
          />
        ))}
      </ListGroup>
      {ownedWorkspaces.length > 0 && (
        <ListGroup caption={t('deletion.ownedWorkspaces')} footnote={t('deletion.ownedWorkspacesFootnote')}>
          {ownedWorkspaces.map(({ id, name }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} size="tile" />}
              title={name}
              subtitle={t('deletion.transferOrDelete')}
              onPress={() => showWorkspaceSettings(id)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
