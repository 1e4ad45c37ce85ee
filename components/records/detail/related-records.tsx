import { compact } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProcessIcon } from '@/components/processes/process-icon';
import { RecordBadges } from '@/components/records/record-badges';
import { Banner } from '@/components/ui/feedback/banner';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useRecord } from '@/hooks/records/use-record';
import { useRecordList } from '@/hooks/records/use-record-list';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { RecordSort } from '@/lib/api/generated';
import type { LocalRecord } from '@/lib/records/local-record';
import { findProcess } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';

const MAX_ROW_COUNT = 5;
const NEWEST_FIRST: RecordSort = { by: 'createdAt', direction: 'desc' };

/** Leads with the process, since the title of a related record often repeats that of the open one. */
function RelatedRecordRow({ record }: { record: LocalRecord }) {
  const snapshot = useSnapshot();
  const { formatDate } = useFormatter();
  const { openRecord } = useRecordNavigation();
  const process = findProcess(snapshot, record.processId);
  const details = [record.recordNumber, getMemberName(snapshot, record.submitterId), formatDate(record.createdAt)];

  return (
    <Pressable onPress={() => openRecord(record.id)} className="flex-row gap-3 px-3.5 py-3">
      <ProcessIcon process={process} size="medium" />
      <View className="flex-1">
        <Text variant="secondary" className="font-medium">
          {process?.name}
        </Text>
        <Text variant="meta" tone="muted" className="pb-1.5">
          {compact(details).join(' · ')}
        </Text>
        <RecordBadges record={record} />
      </View>
    </Pressable>
  );
}

/** The record whose transition created the open one, if the member may read it. */
export function SourceRecord({ recordId }: { recordId: string }) {
  const { t } = useTranslation('lists');
  const { record } = useRecord(recordId);
  if (!record) return null;

  return (
    <ListGroup caption={t('related.source')} className="pt-2">
      <RelatedRecordRow record={record} />
    </ListGroup>
  );
}

type RelatedRecordsProps = { recordId: string; title: string };

function RelatedRecordList({ recordId, title }: RelatedRecordsProps) {
  const { t } = useTranslation(['lists', 'records']);
  const { openRecordList } = useRecordNavigation();
  const filter = useMemo(() => ({ relatedRecordId: recordId }), [recordId]);
  const { records, isOffline, error, refetch } = useRecordList(filter, NEWEST_FIRST);

  if (records.length === 0) return error && <Banner tone="danger" message={t('related.failed')} onRetry={refetch} />;

  return (
    <ListGroup
      caption={t('related.title')}
      footnote={isOffline ? t('records:list.offlineNote') : undefined}
      className="pt-2"
    >
      {records.slice(0, MAX_ROW_COUNT).map((record) => (
        <RelatedRecordRow key={record.id} record={record} />
      ))}
      {records.length > MAX_ROW_COUNT && (
        <ListRow title={t('related.showAll')} onPress={() => openRecordList(title, filter)} />
      )}
    </ListGroup>
  );
}

/** The readable records that refer to `recordId`, or that one of its transitions created. */
export function RelatedRecords(props: RelatedRecordsProps) {
  // Finding them reads the whole cache, so the rest of the screen is shown first.
  const isScreenShown = useDeferredValue(true, false);
  return isScreenShown && <RelatedRecordList {...props} />;
}
