import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import { useDeferredQueue } from '@/hooks/sync/use-deferred-queue';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useDelayedFlag } from '@/hooks/ui/time/use-delayed-flag';
import { reloadPage } from '@/lib/platform/service-worker';
import { useSyncStatusStore } from '@/stores/sync/sync-client';

/** A change that is sent within this time shows no banner. */
const SENDING_BANNER_DELAY_MS = 2_000;

function openSyncStatus(): void {
  router.navigate('/sync-status');
}

export function SyncBanner({ isUpdateReady }: { isUpdateReady: boolean }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const hasFailed = useSyncStatusStore((state) => state.error !== null);
  const { entries, unreadableEntries } = useDeferredQueue();
  const count = entries.filter(({ status }) => status === 'pending').length;
  const attentionCount = entries.length - count + unreadableEntries.length;
  const isSendingSlowly = useDelayedFlag(count > 0, SENDING_BANNER_DELAY_MS);

  if (!isOnline && (count > 0 || attentionCount === 0)) {
    const message = count > 0 ? t('banner.offlinePending', { count }) : t('banner.offline');
    return <Banner tone="warning" icon="cloud-off" message={message} onPress={openSyncStatus} />;
  }
  if (attentionCount > 0) {
    const message = t('banner.attention', { count: attentionCount });
    return <Banner tone="danger" icon="sync-problem" message={message} onPress={openSyncStatus} />;
  }
  if (count > 0 && hasFailed) {
    return <Banner tone="warning" icon="schedule" message={t('banner.pending', { count })} onPress={openSyncStatus} />;
  }
  if (isSendingSlowly) {
    return <Banner icon="cloud-upload" message={t('banner.sending', { count })} onPress={openSyncStatus} />;
  }
  if (isUpdateReady) {
    return (
      <Banner icon="upgrade" message={t('banner.update')} action={{ label: t('banner.reload'), onPress: reloadPage }} />
    );
  }
  return null;
}
