import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { ColumnDef } from '@/lib/api/generated';
import { summarizeRow } from '@/lib/fields/row-summary';
import type { TableRow } from '@/lib/fields/table-rows';

export type RowProps = { columns: readonly ColumnDef[]; row: TableRow; rowNumber: number };

/** The cells of a row other than its photos. */
export function RowContent({ columns, row, rowNumber, numberOfLines }: RowProps & { numberOfLines?: number }) {
  const { t } = useTranslation('fields');
  const context = { formatter: useFormatter(), snapshot: useSnapshot() };
  const isLargeText = useIsLargeText();
  const { title, amount, details } = summarizeRow(columns, row.values, context);

  return (
    <View className={isLargeText ? 'items-start' : 'flex-row items-center justify-between gap-3'}>
      <View className="shrink">
        <Text variant="bodyMedium" numberOfLines={numberOfLines}>
          {title || t('table.row', { rowNumber })}
        </Text>
        {details ? (
          <Text variant="meta" tone="muted" numberOfLines={numberOfLines}>
            {details}
          </Text>
        ) : null}
      </View>
      {amount ? <Text className={isLargeText ? 'max-w-full' : 'max-w-[50%] text-right'}>{amount}</Text> : null}
    </View>
  );
}
