import '@/global.css';

import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from '@/components/providers/app-providers';
import { useAppResources } from '@/hooks/ui/use-app-resources';

export { RootErrorBoundary as ErrorBoundary } from '@/components/navigation/root-error-boundary';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const isReady = useAppResources();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
