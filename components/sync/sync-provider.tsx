import { useLayoutEffect, type ReactNode } from 'react';

import { useLiveUpdates } from '@/hooks/sync/use-live-updates';
import { startSync } from '@/stores/sync/start-sync';

export function SyncProvider({ children }: { children: ReactNode }) {
  // A layout effect runs before the effects of the screens, which need the account to be open.
  useLayoutEffect(startSync, []);
  useLiveUpdates();

  return children;
}
