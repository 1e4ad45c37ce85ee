import { Redirect } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ErrorState } from '@/components/ui/feedback/error-state';
import { ForbiddenState } from '@/components/ui/feedback/forbidden-state';
import { OfflineState } from '@/components/ui/feedback/offline-state';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { Screen } from '@/components/ui/layout/screen';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useWorkspaceList } from '@/hooks/workspaces/use-workspace-list';
import { parseApiError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n/i18n';
import { getLinkPath, type QrLink } from '@/lib/qr/links';
import { showToast } from '@/stores/toast-store';
import { openWorkspace, useWorkspaceStore } from '@/stores/workspace-store';

function switchWorkspace(id: string, name: string): void {
  if (useWorkspaceStore.getState().workspaceId) {
    showToast({ tone: 'info', message: i18n.t('qr:link.switched', { name }) });
  }
  void openWorkspace(id);
}

/** A switch unmounts the screens under this one, so it asks first if one of them has unsaved changes. */
function WorkspaceSwitch({ id, name }: { id: string; name: string }) {
  const { t } = useTranslation(['qr', 'common']);
  const goBack = useGoBack();
  const { preventedRoutes } = usePreventRemoveContext();
  const hasUnsavedChanges = Object.values(preventedRoutes).some((route) => route.preventRemove);

  useEffect(() => {
    if (!hasUnsavedChanges) switchWorkspace(id, name);
  }, [hasUnsavedChanges, id, name]);

  if (!hasUnsavedChanges) return <SkeletonList />;
  return (
    <EmptyState
      icon="swap-horiz"
      tone="warning"
      title={t('link.switchTitle', { name })}
      message={t('link.switchMessage')}
      action={{ label: t('common:unsavedChanges.keepEditing'), onPress: goBack }}
      secondaryAction={{ label: t('link.switchConfirm'), onPress: () => switchWorkspace(id, name) }}
    />
  );
}

function WorkspaceLookup({ workspaceId }: { workspaceId: string }) {
  const { data: workspaces, error, isFetching, refetch } = useWorkspaceList();
  const workspace = workspaces?.find(({ id }) => id === workspaceId);
  const { isNetworkError } = parseApiError(error);

  if (workspace) return <WorkspaceSwitch id={workspace.id} name={workspace.name} />;
  if (isFetching) return <SkeletonList />;
  if (error && !isNetworkError) return <ErrorState onRetry={refetch} />;
  return workspaces ? <ForbiddenState /> : <OfflineState onRetry={refetch} />;
}

/** Opens the workspace of `link` if the user is a member, and then replaces itself with the link's target. */
export function LinkScreen({ link }: { link: QrLink }) {
  const { workspaceId, isLoaded } = useWorkspaceStore();
  if (workspaceId === link.workspaceId) return <Redirect href={getLinkPath(link, workspaceId)} />;
  return <Screen back={{}}>{isLoaded ? <WorkspaceLookup workspaceId={link.workspaceId} /> : <SkeletonList />}</Screen>;
}
