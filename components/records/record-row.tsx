import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProcessIcon } from '@/components/processes/process-icon';
import { DueBadge } from '@/components/records/due-badge';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useRecordTitle } from '@/hooks/records/use-record-title';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { LocalRecord } from '@/lib/records/local-record';
import { findProcess, findStep } from '@/lib/snapshots/lookups';

/** A compact record, for a ListGroup. */
export const RecordRow = memo(function RecordRow({ record }: { record: LocalRecord }) {
  const { t } = useTranslation('records');
  const snapshot = useSnapshot();
  const title = useRecordTitle(record);
  const isLargeText = useIsLargeText();
  const { openRecord } = useRecordNavigation();
  const process = findProcess(snapshot, record.processId);
  const step = findStep(snapshot, record.workflowVersionId, record.currentStepId);
  const statusLabel = record.status === 'withdrawn' ? t('statuses.withdrawn') : step?.name;
  const dueBadge = record.dueAt ? <DueBadge dueAt={record.dueAt} /> : null;

  return (
    <Pressable onPress={() => openRecord(record.id)} className="min-h-14 flex-row items-center gap-3 px-3.5 py-2">
      <ProcessIcon process={process} size="medium" />
      <View className="flex-1">
        <Text variant="secondary" numberOfLines={2} className="font-medium">
          {title}
        </Text>
        <Text variant="meta" tone="muted" numberOfLines={2}>
          {compact([record.recordNumber || process?.name, record.isReturned ? t('returned') : statusLabel]).join(' · ')}
        </Text>
        {isLargeText && <View className="flex-row">{dueBadge}</View>}
      </View>
      {!isLargeText && dueBadge}
    </Pressable>
  );
});
