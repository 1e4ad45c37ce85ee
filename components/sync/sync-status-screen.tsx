import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictCard } from '@/components/sync/conflicts/conflict-card';
import { FailedChangeCard } from '@/components/sync/failures/failed-change-card';
import { UnreadableChangeCard } from '@/components/sync/failures/unreadable-change-card';
import { PendingChangeList } from '@/components/sync/pending-change-list';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { Screen } from '@/components/ui/layout/screen';
import { ScreenBannerContext } from '@/components/ui/layout/screen-banner-context';
import { VirtualList } from '@/components/ui/lists/virtual-list';
import { SectionCaption } from '@/components/ui/section-caption';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useCurrentTime } from '@/hooks/ui/time/use-current-time';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { getErrorMessage } from '@/lib/api/errors';
import { usePendingChangeStore } from '@/stores/pending-change-store';
import { useRecordStore } from '@/stores/record-store';
import { syncNow, useSyncStatusStore } from '@/stores/sync/sync-client';

function buildSection(caption: string, cards: ReactElement[]): ReactElement[] {
  return cards.length > 0 ? [<SectionCaption key={caption}>{caption}</SectionCaption>, ...cards] : [];
}

function QueueContent() {
  const { t } = useTranslation('sync');
  const { entries, unreadableEntries, isLoaded } = usePendingChangeStore();

  if (!isLoaded) return <SkeletonList rowCount={2} />;
  if (entries.length + unreadableEntries.length === 0) {
    return <EmptyState icon="cloud-done" tone="success" title={t('empty.title')} message={t('empty.message')} />;
  }

  const conflictingEntries = entries.filter(({ status }) => status === 'conflict');
  const failedEntries = entries.filter(({ status }) => status === 'failed');
  const rows = [
    ...buildSection(
      t('sections.conflicts'),
      conflictingEntries.map((entry) => <ConflictCard key={entry.id} entry={entry} />),
    ),
    ...buildSection(t('sections.failed'), [
      ...failedEntries.map((entry) => <FailedChangeCard key={entry.id} entry={entry} />),
      ...unreadableEntries.map((entry) => <UnreadableChangeCard key={entry.key} entry={entry} />),
    ]),
  ];

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => String(row.key)}
      renderItem={({ item }) => item}
      ListFooterComponent={PendingChangeList}
      onRefresh={syncNow}
    />
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentTime(30_000);
  const isOnline = useIsOnline();
  const isSyncing = useSyncStatusStore((state) => state.isSyncing);
  const error = useSyncStatusStore((state) => state.error);
  const syncedAt = useRecordStore((state) => state.feedPosition?.syncedAt);

  const subtitleParts = [
    !isOnline && t('banner.offline'),
    syncedAt && t('lastSynced', { time: formatRelativeTime(syncedAt, now) }),
  ];

  return (
    <ScreenBannerContext value={null}>
      <Screen
        back={{}}
        title={t('title')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        isScrollable={false}
        footer={<Button icon="sync" label={t('syncNow')} isLoading={isSyncing} onPress={syncNow} />}
      >
        {isOnline && error !== null && <Banner tone="danger" message={getErrorMessage(error)} />}
        <QueueContent />
      </Screen>
    </ScreenBannerContext>
  );
}
