import { useTranslation } from 'react-i18next';

import { getDependents, type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { confirmAction } from '@/stores/confirmation-store';
import { discardChanges, usePendingChangeStore } from '@/stores/pending-change-store';

/** Returns a function that discards an entry after asking, and asks separately about the record's later changes. */
export function useDiscardEntry(): (entry: QueueEntry) => Promise<void> {
  const { t } = useTranslation(['sync', 'common']);

  function confirmDependents(count: number): Promise<boolean> {
    return confirmAction({
      title: t('discard.dependentsTitle', { count }),
      message: t('discard.dependentsMessage', { count }),
      confirmLabel: t('discard.dependentsConfirm'),
      cancelLabel: t('discard.dependentsCancel'),
      isDestructive: true,
    });
  }

  return async (entry) => {
    const dependents = getDependents(usePendingChangeStore.getState().entries, entry);
    const count = dependents.length;
    // Without its `create`, no later change of a record can apply.
    const mustDiscardDependents = count > 0 && entry.change.op === 'create';
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: mustDiscardDependents ? t('discard.withDependents', { count }) : t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const shouldDiscardDependents = mustDiscardDependents || (count > 0 && (await confirmDependents(count)));
    await discardChanges(shouldDiscardDependents ? [entry, ...dependents] : [entry]);
  };
}
