import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow } from '@/components/records/record-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/feedback/banner';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { useLocalRecords } from '@/hooks/records/use-local-records';
import { useRecordList } from '@/hooks/records/use-record-list';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { MAX_SEARCH_TEXT_LENGTH } from '@/hooks/search/use-search-text';
import { useClipboard } from '@/hooks/ui/use-clipboard';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { findEntriesByCode } from '@/lib/lookup-tables/entries';

const MAX_RECORD_COUNT = 5;

function MatchingRecords({ value }: { value: string }) {
  const { t } = useTranslation(['qr', 'search', 'common']);
  const { openRecordList } = useRecordNavigation();
  const filter = useMemo(() => ({ qrValue: value }), [value]);
  const { records: qrRecords, isLoading, isOffline, error, refetch } = useRecordList(filter);
  const snapshot = useSnapshot();
  const recordsById = useLocalRecords();
  if (isLoading) return <SkeletonList rowCount={2} />;

  // An imported asset has its existing tag in a text field.
  const records = unionBy(findEntriesByCode(snapshot, recordsById.values(), value), qrRecords, ({ id }) => id);
  const searchText = value.slice(0, MAX_SEARCH_TEXT_LENGTH);

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />}
      {records.length > 0 && (
        <ListGroup caption={t('value.records')} footnote={isOffline ? t('search:offline') : undefined}>
          {records.slice(0, MAX_RECORD_COUNT).map((record) => (
            <RecordRow key={record.id} record={record} />
          ))}
          {records.length > MAX_RECORD_COUNT && (
            <ListRow title={t('search:showAllRecords')} onPress={() => openRecordList(t('value.records'), filter)} />
          )}
        </ListGroup>
      )}
      {records.length === 0 && !error && (
        <>
          {' '}
          <Text variant="secondary" tone="muted" className="px-4 pt-2 text-center">
            {t(isOffline ? 'value.emptyOffline' : 'value.empty')}
          </Text>
          <Button
            variant="plain"
            icon="search"
            label={t('value.search')}
            onPress={() => openRecordList(t('common:tabs.records'), { searchText })}
          />
        </>
      )}
    </>
  );
}

/** Shows a code that is no link, and the readable records that have it. Null closes the sheet. */
export function PlainValueSheet({ value, onClose }: { value: string | null; onClose: () => void }) {
  const { t } = useTranslation(['qr', 'common']);
  const text = value ?? '';
  const copyText = useClipboard(t('value.copied'));

  return (
    <Sheet
      isOpen={value !== null}
      onClose={onClose}
      title={t('value.title')}
      footer={<Button variant="tinted" label={t('common:actions.done')} onPress={onClose} />}
    >
      <Card className="flex-row items-center gap-3 py-2.5 pl-3.5 pr-2">
        <IconTile icon="qr-code-2" />
        <Text selectable variant="bodyStrong" className="min-w-0 flex-1">
          {text}
        </Text>
        <IconButton
          variant="plain"
          icon="content-copy"
          label={t('common:actions.copy')}
          onPress={() => copyText(text)}
        />
      </Card>
      <MatchingRecords value={text} />
    </Sheet>
  );
}
