import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountButton } from '@/components/accounts/account-button';
import { AcceptInviteSheet } from '@/components/members/accept-invite-sheet';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/layout/screen';
import { NameSheet } from '@/components/ui/sheets/name-sheet';
import { WorkspaceList } from '@/components/workspaces/workspace-list';
import { refreshWorkspaceList, useWorkspaceList } from '@/hooks/workspaces/use-workspace-list';
import { isAppPath } from '@/lib/accounts/link-paths';
import { createWorkspace } from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';
import { openWorkspace } from '@/stores/workspace-store';

async function addWorkspace(name: string) {
  await createWorkspace({ body: { name } });
  await refreshWorkspaceList();
  triggerHaptic('success');
}

export function WorkspaceListScreen() {
  const { t } = useTranslation(['workspaces', 'common', 'settings']);
  const router = useRouter();
  const { next } = useLocalSearchParams();
  const query = useWorkspaceList();
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function showWorkspace(workspaceId: string) {
    void openWorkspace(workspaceId);
    router.dismissTo(isAppPath(next) ? next : '/');
  }

  const footer = (
    <>
      <Button icon="add" label={t('create.title')} onPress={() => setOpenSheet('create')} />
      <Button variant="plain" label={t('list.join')} onPress={() => setOpenSheet('join')} className="-my-1" />
    </>
  );

  return (
    <Screen
      title={t('list.title')}
      maxWidth="narrow"
      actions={<AccountButton label={t('settings:title')} onPress={() => router.navigate('/settings')} />}
      footer={query.data?.length ? footer : undefined}
      onRefresh={query.refetch}
    >
      <WorkspaceList
        query={query}
        onOpen={showWorkspace}
        onCreate={() => setOpenSheet('create')}
        onJoin={() => setOpenSheet('join')}
      />
      <NameSheet
        isOpen={openSheet === 'create'}
        onClose={closeSheet}
        title={t('create.title')}
        subtitle={t('create.description')}
        label={t('nameLabel')}
        placeholder={t('create.placeholder')}
        submitLabel={t('common:actions.create')}
        saveName={addWorkspace}
      />
      <AcceptInviteSheet isOpen={openSheet === 'join'} onClose={closeSheet} onAccepted={showWorkspace} />
    </Screen>
  );
}
