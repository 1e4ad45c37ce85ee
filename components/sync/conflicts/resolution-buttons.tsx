import { useTranslation } from 'react-i18next';

import { EntryButtons } from '@/components/sync/entry-card';
import { triggerHaptic } from '@/lib/platform/haptics';
import type { Resolution } from '@/lib/sync/queue/conflict-resolution';
import { showErrorToast } from '@/stores/toast-store';

export function ResolutionButtons({ onResolve }: { onResolve: (resolution: Resolution) => Promise<void> }) {
  const { t } = useTranslation('sync');

  function resolveConflict(resolution: Resolution): void {
    onResolve(resolution).then(() => triggerHaptic('success'), showErrorToast);
  }

  return (
    <EntryButtons
      buttons={[
        { label: t('conflict.keepLocal'), onPress: () => resolveConflict('local') },
        { label: t('conflict.keepRemote'), onPress: () => resolveConflict('remote') },
      ]}
    />
  );
}
