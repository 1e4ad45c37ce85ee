import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/feedback/error-state';
import { ForbiddenState } from '@/components/ui/feedback/forbidden-state';
import { OfflineState } from '@/components/ui/feedback/offline-state';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { Screen } from '@/components/ui/layout/screen';
import { WorkspaceListRedirect } from '@/components/workspaces/workspace-list-redirect';
import { SnapshotContext } from '@/hooks/workspaces/use-snapshot';
import { syncNow, useSyncStatusStore } from '@/stores/sync/sync-client';
import { closeWorkspace, useWorkspaceStore } from '@/stores/workspace-store';

function MissingSnapshotState() {
  const { t } = useTranslation('sync');
  const { isLoaded, isForbidden } = useWorkspaceStore();
  const { isOnline, error } = useSyncStatusStore();

  if (isForbidden) return <ForbiddenState action={{ label: t('gate.chooseWorkspace'), onPress: closeWorkspace }} />;
  if (isLoaded && !isOnline) return <OfflineState message={t('gate.offlineMessage')} onRetry={syncNow} />;
  if (isLoaded && error) return <ErrorState onRetry={syncNow} />;
  return <SkeletonList />;
}

/** Renders `children` once the open workspace has a snapshot, and remounts them when another workspace opens. */
export function WorkspaceGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('sync');
  const { workspaceId, snapshot, isLoaded } = useWorkspaceStore();
  const [wasWorkspaceOpen, setWasWorkspaceOpen] = useState(false);
  if (workspaceId && !wasWorkspaceOpen) setWasWorkspaceOpen(true);

  if (isLoaded && !workspaceId) return <WorkspaceListRedirect shouldReturn={!wasWorkspaceOpen} />;

  if (!snapshot) {
    return (
      <Screen back={isLoaded ? { label: t('gate.workspaces'), onPress: closeWorkspace } : undefined}>
        <MissingSnapshotState />
      </Screen>
    );
  }

  return (
    <SnapshotContext value={snapshot}>
      <Fragment key={workspaceId}>{children}</Fragment>
    </SnapshotContext>
  );
}
