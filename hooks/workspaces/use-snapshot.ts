import { createContext, useContext } from 'react';

import type { WorkspaceSnapshot } from '@/lib/api/generated';

export const SnapshotContext = createContext<WorkspaceSnapshot | null>(null);

/** Returns the open workspace's definitions, members and permissions. They are available offline. */
export function useSnapshot(): WorkspaceSnapshot {
  const snapshot = useContext(SnapshotContext);
  if (!snapshot) throw new Error('useSnapshot requires SnapshotContext, which app/(workspace)/_layout.tsx provides');
  return snapshot;
}
