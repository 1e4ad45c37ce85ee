import { create } from 'zustand';

import { parseApiError } from '@/lib/api/errors';
import type { Clock } from '@/lib/sync/clock';
import { getRetryDelayMs } from '@/lib/sync/retry-policy';

/** `ratio` covers all attachments of the entry, from 0 to 1. */
type UploadProgress = { entryId: string; ratio: number };

type SyncStatus = {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last run failed. Null after a success. */
  error: unknown;
  nextRetryAt: number | null;
  upload: UploadProgress | null;
};

const INITIAL_STATUS: SyncStatus = { isOnline: true, isSyncing: false, error: null, nextRetryAt: null, upload: null };

export type Scheduler = ReturnType<typeof createScheduler>;

/** Calls `runSync` one run at a time, and again with backoff after a run that rejects. */
export function createScheduler(clock: Clock, runSync: () => Promise<void>) {
  const store = create(() => INITIAL_STATUS);
  let activeRuns: Promise<void> | null = null;
  let isRunRequested = false;
  let retryCount = 0;
  let cancelTimer: (() => void) | null = null;

  /** Keeps a timer that is already running, so that failed runs in between do not advance the backoff. */
  function scheduleRetry(): void {
    if (cancelTimer) return;
    const delayMs = getRetryDelayMs(retryCount);
    retryCount += 1;
    store.setState({ nextRetryAt: clock.getTime() + delayMs });
    cancelTimer = clock.startTimer(() => {
      cancelTimer = null;
      store.setState({ nextRetryAt: null });
      void requestSync();
    }, delayMs);
  }

  function resetBackoff(): void {
    cancelTimer?.();
    cancelTimer = null;
    retryCount = 0;
    store.setState({ error: null, nextRetryAt: null });
  }

  async function runWhileRequested(): Promise<void> {
    store.setState({ isSyncing: true });
    while (isRunRequested) {
      isRunRequested = false;
      try {
        await runSync();
        resetBackoff();
      } catch (error) {
        store.setState({ error, isOnline: !parseApiError(error).isNetworkError });
        scheduleRetry();
      }
    }
    activeRuns = null;
    store.setState({ isSyncing: false, upload: null });
  }

  /** Resolves after a run that started no earlier than this call, whether or not the run succeeded. */
  function requestSync(): Promise<void> {
    isRunRequested = true;
    activeRuns ??= runWhileRequested();
    return activeRuns;
  }

  return {
    store,
    requestSync,
    scheduleRetry,
    resetBackoff,
    setOnline: (isOnline: boolean) => store.setState({ isOnline }),
    setUploadProgress: (upload: UploadProgress) => store.setState({ upload }),
  };
}
