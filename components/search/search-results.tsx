import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/accounts/user-avatar';
import { ProcessIcon } from '@/components/processes/process-icon';
import { ProcessStatusBadge } from '@/components/processes/process-status-badge';
import { ExpandableGroup } from '@/components/search/expandable-group';
import { RecordResultRow } from '@/components/search/record-result-row';
import { ResultRow } from '@/components/search/result-row';
import { Banner } from '@/components/ui/feedback/banner';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ErrorState } from '@/components/ui/feedback/error-state';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Text } from '@/components/ui/text';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useSearchResults } from '@/hooks/search/use-search-results';
import { useRenderLimit } from '@/hooks/ui/scrolling/use-render-limit';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { getRoleName } from '@/lib/snapshots/names';

const FIRST_SCREEN_RECORD_COUNT = 10;

export function SearchResults({ query, onOpenResult }: { query: string; onOpenResult: () => void }) {
  const { t } = useTranslation('search');
  const snapshot = useSnapshot();
  const { openRecord, openRecordList } = useRecordNavigation();
  const { openProcess } = useProcessNavigation();
  const { records, processes, members, hasMoreRecords, isLoading, isOffline, error, refetch } = useSearchResults(query);
  const recordLimit = useRenderLimit(records.length, FIRST_SCREEN_RECORD_COUNT, query);

  function createPressHandler(navigate: () => void) {
    return () => {
      onOpenResult();
      navigate();
    };
  }

  if (records.length + processes.length + members.length === 0) {
    if (isLoading) return <SkeletonList rowCount={3} />;
    if (error) return <ErrorState onRetry={refetch} />;
    const message = t(isOffline ? 'offline' : 'empty.message');
    return (
      <EmptyState icon="search-off" tone="neutral" title={t('empty.title')} message={message} className="grow-0" />
    );
  }

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />}
      {isOffline && (
        <Text variant="meta" tone="muted">
          {t('offline')}
        </Text>
      )}
      <ExpandableGroup caption={t('groups.processes')}>
        {processes.map((process) => (
          <ResultRow
            key={process.id}
            leading={<ProcessIcon process={process} size="medium" />}
            title={process.name}
            query={query}
            trailing={process.status !== 'published' && <ProcessStatusBadge status={process.status} />}
            onPress={createPressHandler(() => openProcess(process))}
          />
        ))}
      </ExpandableGroup>
      <ExpandableGroup caption={t('groups.members')}>
        {members.map(({ userId, displayName, avatarUrl, roleId }) => (
          <ResultRow
            key={userId}
            leading={<UserAvatar displayName={displayName} avatarUrl={avatarUrl} size="medium" />}
            title={displayName}
            query={query}
            onPress={createPressHandler(() =>
              openRecordList(t('submittedBy', { name: displayName }), { submitterIds: [userId] }),
            )}
          >
            <Text variant="meta" tone="muted">
              {getRoleName(snapshot, roleId)}
            </Text>
          </ResultRow>
        ))}
      </ExpandableGroup>
      {records.length > 0 && (
        <ListGroup caption={t('groups.records')}>
          {records.slice(0, recordLimit).map(({ record, match }) => (
            <RecordResultRow
              key={record.id}
              record={record}
              match={match}
              query={query}
              onPress={createPressHandler(() => openRecord(record.id))}
            />
          ))}
          {hasMoreRecords && recordLimit === records.length && (
            <ListRow
              title={t('showAllRecords')}
              onPress={createPressHandler(() => openRecordList(t('resultsFor', { query }), { searchText: query }))}
            />
          )}
        </ListGroup>
      )}
      {isLoading && <SkeletonList rowCount={1} />}
    </>
  );
}
