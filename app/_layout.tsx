import '@/global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { RootStack } from '@/components/navigation/root-stack';
import { AppProviders } from '@/components/providers/app-providers';
import { SyncProvider } from '@/components/sync/sync-provider';
import { useAppResources } from '@/hooks/ui/use-app-resources';
import { connectApiClient, restoreSession, useAuthStore } from '@/stores/auth-store';

export { RootErrorBoundary as ErrorBoundary } from '@/components/navigation/root-error-boundary';

void SplashScreen.preventAutoHideAsync();
connectApiClient();
void restoreSession();

export default function RootLayout() {
  const areResourcesLoaded = useAppResources();
  const isSessionLoaded = useAuthStore((state) => state.status !== 'loading');
  const isReady = areResourcesLoaded && isSessionLoaded;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders>
      <SyncProvider>
        <RootStack />
      </SyncProvider>
    </AppProviders>
  );
}
