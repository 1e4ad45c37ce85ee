import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/feedback/empty-state';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';

type EmptyListProps = {
  isFiltered: boolean;
  isOffline: boolean;
  canSubmit: boolean;
  /** Present if the member has changed the search text or the filter. */
  onResetFilter?: () => void;
};

export function EmptyList({ isFiltered, isOffline, canSubmit, onResetFilter }: EmptyListProps) {
  const { t } = useTranslation('records');
  const router = useRouter();
  const { isAdmin } = useSnapshot().currentMember;
  const offlineMessage = isOffline ? t('list.offlineNote') : undefined;

  if (isFiltered) {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('list.noMatches')}
        message={offlineMessage}
        secondaryAction={onResetFilter && { label: t('list.resetFilters'), onPress: onResetFilter }}
      />
    );
  }
  if (canSubmit) return <EmptyState icon="checklist" title={t('list.empty')} message={offlineMessage} />;

  return (
    <EmptyState
      icon="checklist"
      title={t('list.emptyReadOnly')}
      message={offlineMessage ?? t(isAdmin ? 'list.emptyAdminHint' : 'list.emptyReaderHint')}
      action={isAdmin ? { label: t('list.openProcesses'), onPress: () => router.navigate('/processes') } : undefined}
    />
  );
}
