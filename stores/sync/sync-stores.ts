import type { WorkspaceSnapshot } from '@/lib/api/generated';
import type { AccountScope, QueueStore } from '@/stores/sync/create-queue-store';
import type { RecordStore } from '@/stores/sync/create-record-store';
import type { Scheduler } from '@/stores/sync/create-scheduler';
import type { WorkspaceStore } from '@/stores/sync/create-workspace-store';

/** The state of one device. */
export type SyncStores = { workspaces: WorkspaceStore; records: RecordStore; queue: QueueStore; scheduler: Scheduler };

export type CommandContext = SyncStores & {
  requireAccount: () => AccountScope;
  requireSnapshot: () => WorkspaceSnapshot;
  onQueueChanged: () => void;
};
