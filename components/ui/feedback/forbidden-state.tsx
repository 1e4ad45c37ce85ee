import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '@/components/ui/feedback/empty-state';

/** "Not available to you", for a resource that is forbidden or does not exist. */
export function ForbiddenState({ message, action }: Pick<EmptyStateProps, 'message' | 'action'>) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="lock"
      tone="neutral"
      title={t('states.forbiddenTitle')}
      message={message ?? t('states.forbiddenMessage')}
      action={action}
    />
  );
}
