import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoGrid } from '@/components/attachments/photo-grid';
import {
  type FieldDisplayProps,
  type FieldInputProps,
  type FieldView,
  getFrameProps,
} from '@/components/fields/field-view';
import { RowButton } from '@/components/fields/table/row-button';
import { RowContent, type RowProps } from '@/components/fields/table/row-content';
import { RowNumberTile } from '@/components/fields/table/row-number-tile';
import { RowSheet } from '@/components/fields/table/row-sheet';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useTableRows } from '@/hooks/fields/use-table-rows';
import { listRows, MAX_ROW_COUNT, type TableRow } from '@/lib/fields/table-rows';
import { getAttachmentIds } from '@/lib/fields/values';

const COLLAPSED_ROW_COUNT = 10;

function TableInput({ field, value, onChange, error, Subform }: FieldInputProps<TableRow[]>) {
  const { t } = useTranslation('fields');
  const rows = listRows(value);
  const table = useTableRows(field, rows, onChange);
  const isFull = rows.length >= MAX_ROW_COUNT;

  return (
    <FieldFrame {...getFrameProps(field, error)}>
      <ListGroup footnote={isFull ? t('issues.tooManyRows', { limit: MAX_ROW_COUNT }) : undefined}>
        {rows.map((row, index) => (
          <RowButton key={row.id} columns={table.columns} row={row} rowNumber={index + 1} onPress={table.selectRow} />
        ))}
        {!isFull && (
          <ListRow
            aria-label={t('table.addRowTo', { label: field.label })}
            title={t('table.addRow')}
            leading={<IconTile icon="add" />}
            hasChevron={false}
            onPress={table.addRow}
            className="min-h-14"
          />
        )}
      </ListGroup>
      {Subform && <RowSheet label={field.label} table={table} Subform={Subform} />}
    </FieldFrame>
  );
}

function StoredRow({ hasPhotoColumn, ...props }: RowProps & { hasPhotoColumn: boolean }) {
  const { t } = useTranslation('fields');
  const { columns, row, rowNumber } = props;
  const attachmentIds = getAttachmentIds(columns, row.values);
  const photoGrid = (
    <PhotoGrid label={t('table.row', { rowNumber })} attachmentIds={attachmentIds} tileClassName="h-11 w-11" />
  );

  return (
    <View className="min-h-12 flex-row items-center gap-3 py-2">
      {attachmentIds.length === 1 && photoGrid}
      {attachmentIds.length !== 1 && hasPhotoColumn && (
        <RowNumberTile rowNumber={rowNumber} className="h-11 w-11 rounded-field" />
      )}
      <View className="flex-1 gap-2">
        <RowContent {...props} />
        {attachmentIds.length > 1 && photoGrid}
      </View>
    </View>
  );
}

function TableDisplay({ field, value: rows }: FieldDisplayProps<TableRow[]>) {
  const { t } = useTranslation('fields');
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_ROW_COUNT);
  const columns = field.columns ?? [];
  const hasPhotoColumn = rows.some((row) => getAttachmentIds(columns, row.values).length === 1);

  return (
    <View className="my-1 w-full rounded-field bg-inset px-3">
      {rows.slice(0, maxRowCount).map((row, index) => (
        <Fragment key={row.id}>
          {index > 0 && <Divider />}
          <StoredRow columns={columns} row={row} rowNumber={index + 1} hasPhotoColumn={hasPhotoColumn} />
        </Fragment>
      ))}
      {rows.length > maxRowCount && (
        <Button
          variant="plain"
          size="compact"
          label={t('table.showAllRows', { rowCount: rows.length })}
          onPress={() => setMaxRowCount(MAX_ROW_COUNT)}
        />
      )}
    </View>
  );
}

export const tableView: FieldView<TableRow[]> = {
  icon: 'table-chart',
  isAdvanced: true,
  Input: TableInput,
  Display: TableDisplay,
};
