import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/feedback/empty-state';
import { Screen } from '@/components/ui/layout/screen';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen>
      <EmptyState
        icon="explore-off"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
        action={{ label: t('states.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
