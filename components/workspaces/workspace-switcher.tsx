import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { OptionSheet } from '@/components/ui/sheets/option-sheet';
import { Text } from '@/components/ui/text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { useWorkspaceList } from '@/hooks/workspaces/use-workspace-list';
import { getRoleName } from '@/lib/snapshots/names';
import { openWorkspace } from '@/stores/workspace-store';

export function WorkspaceSwitcher() {
  const { t } = useTranslation('workspaces');
  const router = useRouter();
  const snapshot = useSnapshot();
  const currentWorkspace = { ...snapshot.workspace, roleName: getRoleName(snapshot, snapshot.currentMember.roleId) };
  const { data: workspaces = [currentWorkspace], refetch } = useWorkspaceList();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    setIsOpen(true);
    void refetch();
  }

  function selectWorkspace(workspaceId: string) {
    if (workspaceId !== currentWorkspace.id) void openWorkspace(workspaceId);
  }

  function showWorkspaceList() {
    setIsOpen(false);
    router.navigate('/workspaces');
  }

  return (
    <>
      <Pressable
        aria-label={t('switcher.label', { name: currentWorkspace.name })}
        hitSlop={2}
        onPress={openSheet}
        className="min-h-10 shrink flex-row items-center gap-1 rounded-full bg-card pl-3.5 pr-2.5"
      >
        <Text variant="secondary" numberOfLines={1} className="shrink font-semibold">
          {currentWorkspace.name}
        </Text>
        <Icon name="expand-more" size={20} tone="muted" />
      </Pressable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('switcher.title')}
        value={currentWorkspace.id}
        onChange={selectWorkspace}
        options={workspaces.map(({ id, name, roleName }) => ({
          value: id,
          label: name,
          description: roleName,
          leading: <Avatar name={name} size="tile" />,
        }))}
        footer={<Button variant="tinted" icon="add" label={t('switcher.createOrJoin')} onPress={showWorkspaceList} />}
      />
    </>
  );
}
