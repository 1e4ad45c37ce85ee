import { useTranslation } from 'react-i18next';

import { EntryButtons, EntryCard } from '@/components/sync/entry-card';
import { useClipboard } from '@/hooks/ui/use-clipboard';
import { confirmAction } from '@/stores/confirmation-store';
import { discardUnreadableEntry } from '@/stores/pending-change-store';
import type { UnreadableEntry } from '@/stores/sync/create-queue-store';
import { showErrorToast } from '@/stores/toast-store';

export function UnreadableChangeCard({ entry }: { entry: UnreadableEntry }) {
  const { t } = useTranslation(['sync', 'common']);
  const copyText = useClipboard(t('unreadable.copied'));

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardUnreadableEntry(entry.key);
  }

  return (
    <EntryCard status="failed" title={t('unreadable.title')} subtitle={t('unreadable.message')}>
      <EntryButtons
        buttons={[
          { label: t('common:actions.copy'), onPress: () => copyText(entry.text) },
          {
            label: t('common:actions.discard'),
            variant: 'neutral',
            onPress: () => discardEntry().catch(showErrorToast),
          },
        ]}
      />
    </EntryCard>
  );
}
