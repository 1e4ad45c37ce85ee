import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/feedback/progress-bar';
import { InlineIcon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Text } from '@/components/ui/text';
import { useDeferredQueue } from '@/hooks/sync/use-deferred-queue';
import { useEntryContext } from '@/hooks/sync/use-entry-context';
import { useRetryLabel } from '@/hooks/sync/use-retry-label';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { PendingChange } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { selectUnblockedEntries } from '@/lib/sync/queue/batches';
import { getChangeName } from '@/lib/sync/queue/entry-texts';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';
import { useSyncStatusStore } from '@/stores/sync/sync-client';

const MAX_ROW_COUNT = 25;

const ICONS: Record<PendingChange['op'], IconName> = {
  create: 'note-add',
  update: 'edit',
  action: 'how-to-reg',
  comment: 'chat-bubble',
  delete: 'delete',
};

type ChangeRowContentProps = { icon: IconName; title: string; subtitle: string };

/** Memoized, because ChangeRow renders again every second and when its record is cached, mostly with the same texts. */
const ChangeRowContent = memo(function ChangeRowContent({ icon, title, subtitle }: ChangeRowContentProps) {
  return <ListRow leading={<IconTile icon={icon} tone="neutral" />} title={title} subtitle={subtitle} />;
});

function ChangeRow({ entry, statusLabel }: { entry: QueueEntry; statusLabel: string }) {
  const { title } = useEntryContext(entry);
  const subtitle = `${getChangeName(entry.change)} · ${statusLabel}`;
  return <ChangeRowContent icon={ICONS[entry.change.op]} title={title} subtitle={subtitle} />;
}

function UploadRow({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation('sync');
  const { formatPercent } = useFormatter();
  const ratio = useSyncStatusStore(({ upload }) => (upload?.entryId === entry.id ? upload.ratio : 0));
  const hasDrawing = entry.labels.fields.some(({ type }) => FIELD_HANDLERS[type].isDrawing);
  const label = t(hasDrawing ? 'pending.images' : 'pending.photos', { count: entry.attachmentIds.length });

  return (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <IconTile icon="image" tone="neutral" />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="bodyMedium">{label}</Text>
          <Text variant="meta" tone="muted">
            {formatPercent(ratio)}
          </Text>
        </View>
        <ProgressBar label={label} progress={ratio} />
      </View>
    </View>
  );
}

export function PendingChangeList() {
  const { t } = useTranslation('sync');
  const retryLabel = useRetryLabel();
  // Deferred, so that the next batch is sent before the rows are replaced.
  const { entries } = useDeferredQueue();
  const pendingEntries = entries.filter(({ status }) => status === 'pending');
  if (pendingEntries.length === 0) return null;

  const unblockedEntries = new Set(selectUnblockedEntries(entries));
  const omittedCount = pendingEntries.length - MAX_ROW_COUNT;
  const rows = pendingEntries
    .slice(0, MAX_ROW_COUNT)
    .flatMap((entry) => [
      <ChangeRow
        key={entry.id}
        entry={entry}
        statusLabel={unblockedEntries.has(entry) ? retryLabel : t('pending.blocked')}
      />,
      entry.attachmentIds.length > 0 && <UploadRow key={`${entry.id}-upload`} entry={entry} />,
    ]);

  return (
    <View className="gap-3 pt-2">
      <ListGroup caption={t('sections.pending')}>
        {rows}
        {omittedCount > 0 && <ListRow title={t('pending.more', { count: omittedCount })} />}
      </ListGroup>
      <View className="flex-row items-center gap-1.5 px-1.5">
        <InlineIcon name="verified-user" size={16} tone="muted" />
        <Text variant="meta" tone="muted" className="flex-1">
          {t('pending.footnote')}
        </Text>
      </View>
    </View>
  );
}
