import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { closeRemovedWorkspace, refreshWorkspaceList } from '@/hooks/workspaces/use-workspace-list';
import { leaveWorkspace, renameWorkspace, transferOwnership } from '@/lib/api/generated';
import { getMemberName, getRoleName } from '@/lib/snapshots/names';
import { confirmAction } from '@/stores/confirmation-store';
import { usePendingChangeStore } from '@/stores/pending-change-store';
import { showErrorToast, showToast } from '@/stores/toast-store';
import { refreshSnapshot } from '@/stores/workspace-store';

async function refreshWorkspace(): Promise<void> {
  await Promise.all([refreshSnapshot(), refreshWorkspaceList()]);
}

/** Renames, transfers or leaves the open workspace. */
export function useWorkspaceActions() {
  const { t } = useTranslation('workspaces');
  const snapshot = useSnapshot();
  const { workspace, currentMember } = snapshot;
  const path = { workspaceId: workspace.id };

  const transferMutation = useMutation({
    mutationFn: (userId: string) => transferOwnership({ path, body: { userId } }).then(refreshWorkspace),
    onSuccess: (_, userId) => showToast({ message: t('transfer.done', { name: getMemberName(snapshot, userId) }) }),
    onError: showErrorToast,
  });
  const leaveMutation = useMutation({
    mutationFn: () => leaveWorkspace({ path }).then(() => closeRemovedWorkspace(workspace.id)),
    onSuccess: () => showToast({ message: t('leave.done', { name: workspace.name }) }),
    onError: showErrorToast,
  });

  async function saveName(name: string) {
    await renameWorkspace({ path, body: { name } });
    await refreshWorkspace();
  }

  async function confirmTransfer(userId: string) {
    const isConfirmed = await confirmAction({
      title: t('transfer.confirmTitle', { name: getMemberName(snapshot, userId) }),
      message: t('transfer.confirmMessage', { role: getRoleName(snapshot, currentMember.roleId) }),
      confirmLabel: t('transfer.submit'),
      isDestructive: true,
    });
    if (isConfirmed) transferMutation.mutate(userId);
  }

  async function confirmLeave() {
    const unsentEntries = usePendingChangeStore
      .getState()
      .entries.filter((entry) => entry.workspaceId === workspace.id);
    const isConfirmed = await confirmAction({
      title: t('leave.confirmTitle', { name: workspace.name }),
      message:
        unsentEntries.length > 0
          ? t('leave.unsentChanges', { count: unsentEntries.length })
          : t('leave.confirmMessage'),
      confirmLabel: t('leave.submit'),
      isDestructive: true,
    });
    if (isConfirmed) leaveMutation.mutate();
  }

  return {
    saveName,
    confirmTransfer,
    confirmLeave,
    isTransferring: transferMutation.isPending,
    isLeaving: leaveMutation.isPending,
  };
}
