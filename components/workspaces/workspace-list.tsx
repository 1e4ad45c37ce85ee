import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/feedback/banner';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ErrorState } from '@/components/ui/feedback/error-state';
import { OfflineState } from '@/components/ui/feedback/offline-state';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { useWorkspaceList } from '@/hooks/workspaces/use-workspace-list';
import { getErrorMessage, parseApiError } from '@/lib/api/errors';
import type { WorkspaceSummary } from '@/lib/api/generated';
import { useAuthStore } from '@/stores/auth-store';

function WorkspaceCard({ workspace, onPress }: { workspace: WorkspaceSummary; onPress: () => void }) {
  const { t } = useTranslation('workspaces');
  const isOwner = useAuthStore((state) => state.user?.id === workspace.ownerId);

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 pr-2.5">
      <Avatar name={workspace.name} size="tile" />
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong">{workspace.name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          {isOwner && <Badge tone="accent" label={t('owner')} />}
          <Badge label={workspace.roleName} />
          <Text variant="meta" tone="muted" className="pl-0.5">
            {t('memberCount', { count: workspace.memberCount })}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Card>
  );
}

type WorkspaceListProps = {
  query: ReturnType<typeof useWorkspaceList>;
  onOpen: (workspaceId: string) => void;
  onCreate: () => void;
  onJoin: () => void;
};

export function WorkspaceList({ query, onOpen, onCreate, onJoin }: WorkspaceListProps) {
  const { t } = useTranslation('workspaces');
  const { data: workspaces, error, refetch } = query;
  const { isNetworkError } = parseApiError(error);

  if (!workspaces) {
    if (!error) return <SkeletonList rowCount={3} />;
    return isNetworkError ? <OfflineState onRetry={refetch} /> : <ErrorState onRetry={refetch} />;
  }

  return (
    <View className="grow gap-2">
      {error && (
        <Banner
          tone={isNetworkError ? 'neutral' : 'danger'}
          message={isNetworkError ? t('list.cached') : getErrorMessage(error)}
          onRetry={refetch}
        />
      )}
      {workspaces.map((workspace) => (
        <WorkspaceCard key={workspace.id} workspace={workspace} onPress={() => onOpen(workspace.id)} />
      ))}
      {workspaces.length === 0 && (
        <EmptyState
          icon="workspaces"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('list.createFirst'), onPress: onCreate }}
          secondaryAction={{ label: t('list.join'), onPress: onJoin }}
        />
      )}
    </View>
  );
}
