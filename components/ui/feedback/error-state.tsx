import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/feedback/empty-state';

type ErrorStateProps = { onRetry: () => void; isRetrying?: boolean; message?: string };

export function ErrorState({ onRetry, isRetrying, message }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={{ variant: 'tinted', label: t('actions.retry'), onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
