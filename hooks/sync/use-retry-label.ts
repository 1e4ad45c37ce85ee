import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/ui/time/use-current-time';
import { useSyncStatusStore } from '@/stores/sync/sync-client';

/** Returns what happens next to the pending changes, such as "next try in 28 s". It updates every second. */
export function useRetryLabel(): string {
  const { t } = useTranslation('sync');
  const now = useCurrentTime(1_000);
  const isSyncing = useSyncStatusStore((state) => state.isSyncing);
  const nextRetryAt = useSyncStatusStore((state) => state.nextRetryAt);

  if (isSyncing) return t('pending.sending');
  if (nextRetryAt === null) return t('pending.waiting');
  // `now` lags by up to a second, which rounding down compensates.
  const seconds = Math.max(1, Math.floor((nextRetryAt - now) / 1_000));
  return seconds < 60
    ? t('pending.retrySeconds', { seconds })
    : t('pending.retryMinutes', { minutes: Math.ceil(seconds / 60) });
}
