import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProcessIcon } from '@/components/processes/process-icon';
import { RecordBadges } from '@/components/records/record-badges';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useRecordTitle } from '@/hooks/records/use-record-title';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listSummaryTexts } from '@/lib/lookup-tables/entries';
import type { LocalRecord } from '@/lib/records/local-record';
import { getRecordAmount } from '@/lib/records/presentation/amount';
import { findProcess } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';

type RecordCardProps = {
  record: LocalRecord;
  /** Shown as a time of day, for a card under a day heading. Without it, the card shows the submission date. */
  timestamp?: string;
};

export const RecordCard = memo(function RecordCard({ record, timestamp }: RecordCardProps) {
  const { t } = useTranslation('records');
  const snapshot = useSnapshot();
  const title = useRecordTitle(record);
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { openRecord } = useRecordNavigation();
  const process = findProcess(snapshot, record.processId);
  const amount = getRecordAmount(snapshot, record, formatter);
  const submission = [
    record.submitterId === snapshot.currentMember.userId ? t('you') : getMemberName(snapshot, record.submitterId),
    timestamp ? formatter.formatTime(timestamp) : formatter.formatDate(record.createdAt),
  ];
  const details = [
    record.recordNumber || process?.name,
    ...(record.status === 'listed' ? listSummaryTexts(snapshot, record) : submission),
  ];

  return (
    <Card onPress={() => openRecord(record.id)} className="flex-row gap-3 p-3">
      <ProcessIcon process={process} size="large" />
      <View className="flex-1 gap-0.5">
        <View className={isLargeText ? 'flex-col' : 'flex-row justify-between gap-3'}>
          <Text variant="bodyMedium" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {amount ? <Text variant="bodyMedium">{amount}</Text> : null}
        </View>
        <Text variant="meta" tone="muted" numberOfLines={2} className="pb-1">
          {details.join(' · ')}
        </Text>
        <RecordBadges record={record} />
      </View>
    </Card>
  );
});
