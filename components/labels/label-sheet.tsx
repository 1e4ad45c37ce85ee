import { useTranslation } from 'react-i18next';

import { LabelOptions } from '@/components/labels/label-options';
import { Banner } from '@/components/ui/feedback/banner';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ErrorState } from '@/components/ui/feedback/error-state';
import { OfflineState } from '@/components/ui/feedback/offline-state';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { Sheet } from '@/components/ui/sheets/sheet';
import { MAX_LABEL_COUNT, useLabelRecords } from '@/hooks/labels/use-label-records';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { getErrorMessage } from '@/lib/api/errors';
import type { RecordFilter, RecordSort } from '@/lib/api/generated';

type LabelQuery = { filter: RecordFilter; sort: RecordSort };

function LabelSheetContent({ filter, sort }: LabelQuery) {
  const { t } = useTranslation(['lists', 'records']);
  const { formatNumber } = useFormatter();
  const { records, isOffline, error, refetch } = useLabelRecords(filter, sort);

  if (!records) {
    if (isOffline) return <OfflineState onRetry={refetch} />;
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    return ['h-44', 'h-10', 'h-48', 'h-12'].map((height) => <Skeleton key={height} className={height} />);
  }
  if (records.length === 0) {
    return <EmptyState icon="qr-code-2" tone="neutral" title={t('labels.empty')} message={t('labels.emptyHelp')} />;
  }

  return (
    <>
      {isOffline && <Banner tone="neutral" icon="cloud-off" message={t('records:list.offlineNote')} />}
      {records.length > MAX_LABEL_COUNT && (
        <Banner tone="warning" message={t('labels.limit', { limit: formatNumber(MAX_LABEL_COUNT) })} />
      )}
      <LabelOptions records={records.slice(0, MAX_LABEL_COUNT)} />
    </>
  );
}

export function LabelSheet({ isOpen, onClose, ...query }: LabelQuery & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('lists');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('labels.title')} subtitle={t('labels.description')}>
      <LabelSheetContent {...query} />
    </Sheet>
  );
}
