import type { ErrorBoundaryProps } from 'expo-router';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/feedback/error-state';
import { i18n } from '@/lib/i18n/i18n';

/** Replaces the root layout after a render error, so it cannot depend on AppProviders. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <I18nextProvider i18n={i18n}>
      <View className="flex-1 bg-background px-4">
        <ErrorState message={i18n.t('states.crashMessage')} onRetry={retry} />
      </View>
    </I18nextProvider>
  );
}
