import { throttle } from 'es-toolkit';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/sync/use-is-online';
import { queryClient } from '@/lib/api/query-client';
import { connectToLiveEvents } from '@/lib/sync/live-events';
import { useAuthStore } from '@/stores/auth-store';
import { syncClient } from '@/stores/sync/sync-client';
import { refreshSnapshot, useWorkspaceStore } from '@/stores/workspace-store';

/** Bounds the requests that a busy workspace causes on each device. */
const MIN_SYNC_INTERVAL_MS = 300;

/** Syncs when the server reports a change in the open workspace. */
export function useLiveUpdates(): void {
  const token = useAuthStore((state) => state.token);
  const workspaceId = useWorkspaceStore((state) => state.snapshot?.workspace.id);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !workspaceId || !isOnline) return;
    return connectToLiveEvents(
      { token, workspaceId },
      {
        // Events that were sent before the connection are not repeated.
        connect: refreshSnapshot,
        // The request shows whether the network, the session or the membership has ended.
        disconnect: refreshSnapshot,
        workspaceChanged: refreshSnapshot,
        recordsChanged: throttle(syncClient.scheduler.requestSync, MIN_SYNC_INTERVAL_MS),
        notificationsChanged: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
      },
    );
  }, [token, workspaceId, isOnline]);
}
