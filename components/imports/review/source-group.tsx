import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { SelectRow } from '@/components/ui/inputs/pickers/select-field';
import { SelectTrigger } from '@/components/ui/inputs/pickers/select-trigger';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useCountOptions } from '@/hooks/imports/use-count-options';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import type { ImportOptions, ImportPreview } from '@/lib/api/generated';

type SourceGroupProps = {
  fileName: string;
  preview: ImportPreview;
  /** Another sheet or header has other columns, so the new options have no column overrides. */
  onChange: (options: ImportOptions) => void;
  onChangeFile: () => void;
};

/** The file, its sheet and its header row. */
export function SourceGroup({ fileName, preview, onChange, onChangeFile }: SourceGroupProps) {
  const { t } = useTranslation('imports');
  const isLargeText = useIsLargeText();
  const getCountOptions = useCountOptions();
  const { sheetNames, sheetName, headerRowNumber, headerCandidates, rowCount, columns } = preview;
  const rowsText = t('review.rowCount', getCountOptions(rowCount));

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="table-chart" tone="success" size="large" />}
        title={fileName}
        subtitle={`${rowsText} · ${t('review.columnCount', { count: columns.length })}`}
        accessory={
          !isLargeText && (
            <Button variant="plain" size="compact" label={t('review.changeFile')} onPress={onChangeFile} />
          )
        }
      />
      {isLargeText && <ListRow title={t('upload.choose')} onPress={onChangeFile} />}
      {sheetNames.length > 1 && (
        <SelectRow
          label={t('review.sheet')}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={sheetName}
          onChange={(name) => onChange({ sheetName: name })}
        />
      )}
      <SelectTrigger
        label={t('review.headerRow')}
        options={headerCandidates.map(({ number, text }) => ({ value: String(number), label: `${number}: ${text}` }))}
        value={String(headerRowNumber)}
        onChange={(number) => onChange({ sheetName: sheetName ?? undefined, headerRowNumber: Number(number) })}
      >
        <ListRow title={t('review.headerRow')} value={t('rowNumber', { number: headerRowNumber })} hasChevron />
      </SelectTrigger>
    </ListGroup>
  );
}
