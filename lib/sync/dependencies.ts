import type { Client } from '@/lib/api/generated/client';
import type { KeyValueStorage } from '@/lib/platform/storage/key-value-storage';
import type { Clock } from '@/lib/sync/clock';

/** Everything outside of the sync code that it uses. Tests and the simulation supply their own. */
export type SyncDependencies = {
  storage: KeyValueStorage;
  client: Client;
  clock: Clock;
  createId: () => string;
  uploadAttachment: (
    workspaceId: string,
    attachmentId: string,
    onProgress: (ratio: number) => void,
    signal: AbortSignal,
  ) => Promise<void>;
  deleteLocalAttachment: (attachmentId: string) => Promise<void>;
  /** Called after the open workspace was brought up to date. */
  onSynced?: () => void;
  /** Called when server data that is held outside of the record store must be dropped. */
  onCacheReset?: () => Promise<void>;
};
