import { partition } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { WidgetFrame, WidgetPlaceholder } from '@/components/dashboard/widgets/widget-frame';
import type { WidgetProps } from '@/components/dashboard/widgets/widget-props';
import { RecordRow } from '@/components/records/record-row';
import { Divider } from '@/components/ui/divider';
import { useLocalRecords } from '@/hooks/records/use-local-records';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { createRecordPredicate } from '@/lib/records/filter-records';

export function ListWidget({ item, ...frameProps }: WidgetProps) {
  const { t } = useTranslation('dashboard');
  const recordsById = useLocalRecords();
  const isMatch = createRecordPredicate(useSnapshot(), item.filter);
  // A task that was finished offline leaves the list before the server knows about it.
  const [records, excludedRecords] = partition(
    item.recordIds.flatMap((recordId) => recordsById.get(recordId) ?? []),
    (record) => !record.syncStatus || isMatch(record),
  );
  const count = item.count - excludedRecords.length;

  return (
    <WidgetFrame count={count} {...frameProps}>
      {records.map((record) => (
        <Fragment key={record.id}>
          <Divider className="ml-3.5" />
          <RecordRow record={record} />
        </Fragment>
      ))}
      {count === 0 &&
        (item.filter.myTasks ? (
          <WidgetPlaceholder icon="done-all" tone="success" message={t('noTasks')} />
        ) : (
          <WidgetPlaceholder icon="view-list" message={t('noRecords')} />
        ))}
    </WidgetFrame>
  );
}
