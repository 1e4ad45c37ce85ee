import { View } from 'react-native';

import { PhotoGrid } from '@/components/attachments/photo-grid';
import { Text } from '@/components/ui/text';
import type { ColumnDef } from '@/lib/api/generated';
import type { FormatContext } from '@/lib/fields/field-handler';
import { summarizeRow } from '@/lib/fields/row-summary';
import type { TableRow } from '@/lib/fields/table-rows';
import { getAttachmentIds } from '@/lib/fields/values';

type EntryRowsProps = { label: string; columns: ColumnDef[]; rows: TableRow[]; context: FormatContext };

/** The rows of a table, stacked so that they fit one half of a conflict. */
export function EntryRows({ label, columns, rows, context }: EntryRowsProps) {
  return (
    <View className="w-full gap-3">
      {rows.map((row) => {
        const { title, details, amount } = summarizeRow(columns, row.values, context);
        const attachmentIds = getAttachmentIds(columns, row.values);
        return (
          <View key={row.id} className="gap-0.5">
            {title ? <Text variant="label">{title}</Text> : null}
            {details ? (
              <Text variant="meta" tone="muted">
                {details}
              </Text>
            ) : null}
            {amount ? <Text variant="bodyStrong">{amount}</Text> : null}
            {attachmentIds.length > 0 && (
              <PhotoGrid label={label} attachmentIds={attachmentIds} tileClassName="h-11 w-11" />
            )}
          </View>
        );
      })}
    </View>
  );
}
