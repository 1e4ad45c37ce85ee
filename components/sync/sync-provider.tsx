import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';

import { SyncBanner } from '@/components/sync/sync-banner';
import { ScreenBannerContext } from '@/components/ui/layout/screen-banner-context';
import { useOfflineSearchIndex } from '@/hooks/search/use-offline-search-index';
import { useLiveUpdates } from '@/hooks/sync/use-live-updates';
import { registerServiceWorker } from '@/lib/platform/service-worker';
import { useAuthStore } from '@/stores/auth-store';
import { startSync } from '@/stores/sync/start-sync';

/** Keeps the signed-in account in sync, and gives every screen the sync banner. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  const [isUpdateReady, setIsUpdateReady] = useState(false);

  // A layout effect runs before the effects of the screens, which need the account to be open.
  useLayoutEffect(() => startSync(), []);
  useLiveUpdates();
  useOfflineSearchIndex();
  useEffect(() => registerServiceWorker(() => setIsUpdateReady(true)), []);

  const banner = useMemo(() => isSignedIn && <SyncBanner isUpdateReady={isUpdateReady} />, [isSignedIn, isUpdateReady]);
  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
}
