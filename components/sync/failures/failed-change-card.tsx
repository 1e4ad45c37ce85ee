import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryButtons, EntryCard } from '@/components/sync/entry-card';
import { EntryInput } from '@/components/sync/entry-input';
import { EditCommentSheet } from '@/components/sync/failures/edit-comment-sheet';
import { Text } from '@/components/ui/text';
import { useDiscardEntry } from '@/hooks/sync/use-discard-entry';
import { useEntryContext } from '@/hooks/sync/use-entry-context';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { getChangeName, getFailureReason } from '@/lib/sync/queue/entry-texts';
import { getChangeComment, getChangeValues, type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { retryChange } from '@/stores/pending-change-store';
import { showErrorToast } from '@/stores/toast-store';
import { openWorkspace, useWorkspaceStore } from '@/stores/workspace-store';

async function openEntryForm({ id: changeId, workspaceId, processId, change }: QueueEntry): Promise<void> {
  await openWorkspace(workspaceId);
  if (change.op === 'create') router.push({ pathname: '/records/new', params: { processId, changeId } });
  else router.push({ pathname: '/records/[recordId]/edit', params: { recordId: change.entityId, changeId } });
}

export function FailedChangeCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation(['common', 'sync']);
  const { formatShortDateTime } = useFormatter();
  const discardEntry = useDiscardEntry();
  const { title } = useEntryContext(entry);
  const isRemoved = useWorkspaceStore((state) => state.workspaceId === entry.workspaceId && state.isForbidden);
  const [isEditingComment, setIsEditingComment] = useState(false);

  const { change, labels, createdAt } = entry;
  const hasForm = (change.op === 'create' || Object.keys(getChangeValues(change)).length > 0) && !isRemoved;
  const hasComment = getChangeComment(change) !== null;
  const subtitle = compact([getChangeName(change), labels.processName, formatShortDateTime(createdAt)]).join(' · ');

  return (
    <EntryCard status="failed" title={title} subtitle={subtitle}>
      <Text variant="label" tone="danger">
        {getFailureReason(entry)}
      </Text>
      {isRemoved && (
        <Text variant="meta" tone="muted" className="-mt-2.5">
          {t('sync:failure.removed')}
        </Text>
      )}
      <EntryInput entry={entry} />
      <EntryButtons
        buttons={compact([
          hasForm && { label: t('actions.edit'), onPress: () => openEntryForm(entry) },
          hasComment && {
            label: t(hasForm ? 'sync:changes.comment' : 'actions.edit'),
            onPress: () => setIsEditingComment(true),
          },
          { label: t('actions.retry'), onPress: () => retryChange(entry).catch(showErrorToast) },
          { label: t('actions.discard'), variant: 'neutral', onPress: () => discardEntry(entry).catch(showErrorToast) },
        ])}
      />
      {hasComment && (
        <EditCommentSheet entry={entry} isOpen={isEditingComment} onClose={() => setIsEditingComment(false)} />
      )}
    </EntryCard>
  );
}
