import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/feedback/empty-state';

type OfflineStateProps = { onRetry?: () => void; isRetrying?: boolean; message?: string };

export function OfflineState({ onRetry, isRetrying, message }: OfflineStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
      action={onRetry && { label: t('actions.retry'), variant: 'tinted', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
