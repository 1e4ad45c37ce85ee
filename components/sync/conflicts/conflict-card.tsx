import { useTranslation } from 'react-i18next';

import { ActionConflictCard } from '@/components/sync/conflicts/action-conflict-card';
import { FieldConflictCard } from '@/components/sync/conflicts/field-conflict-card';
import { ResolutionButtons } from '@/components/sync/conflicts/resolution-buttons';
import { EntryButtons, EntryCard } from '@/components/sync/entry-card';
import { EntryInput } from '@/components/sync/entry-input';
import { useEntryContext } from '@/hooks/sync/use-entry-context';
import { getErrorCodeMessage } from '@/lib/api/errors';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';
import { discardChanges, retryChange } from '@/stores/pending-change-store';
import { openWorkspace } from '@/stores/workspace-store';

export function ConflictCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation('sync');
  const { snapshot, record, title } = useEntryContext(entry);
  const { change, conflict } = entry;

  if (!snapshot) {
    return (
      <EntryCard status="conflict" title={title} subtitle={t('conflict.otherWorkspace')}>
        <EntryInput entry={entry} />
        <EntryButtons
          buttons={[{ label: t('conflict.openWorkspace'), onPress: () => openWorkspace(entry.workspaceId) }]}
        />
      </EntryCard>
    );
  }

  const cardProps = { snapshot, entry, title };
  if (conflict?.reason === 'sameField') return <FieldConflictCard {...cardProps} />;
  if (conflict && record && change.op === 'action') {
    return <ActionConflictCard {...cardProps} record={record} payload={change.payload} conflict={conflict} />;
  }

  // Without details there is nothing to rebase on, so the change is sent as it is and the server decides again.
  return (
    <EntryCard status="conflict" title={title} subtitle={getErrorCodeMessage('version_conflict')}>
      <EntryInput entry={entry} />
      <ResolutionButtons
        onResolve={(resolution) => (resolution === 'local' ? retryChange(entry) : discardChanges([entry]))}
      />
    </EntryCard>
  );
}
