import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentImage } from '@/components/attachments/attachment-image';
import { RowContent, type RowProps } from '@/components/fields/table/row-content';
import { RowNumberTile } from '@/components/fields/table/row-number-tile';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import type { TableRow } from '@/lib/fields/table-rows';
import { validateValues } from '@/lib/fields/validation';
import { getAttachmentIds } from '@/lib/fields/values';

const TILE_CLASS_NAME = 'h-9 w-9 rounded-[10px]';

type RowButtonProps = RowProps & { onPress: (row: TableRow) => void };

export const RowButton = memo(function RowButton({ onPress, ...rowProps }: RowButtonProps) {
  const { t } = useTranslation('fields');
  const { columns, row, rowNumber } = rowProps;
  const [attachmentId] = getAttachmentIds(columns, row.values);

  return (
    <Pressable
      accessibilityHint={t('table.editRow', { rowNumber })}
      onPress={() => onPress(row)}
      className="min-h-14 flex-row items-center py-2.5 pl-3.5 pr-2"
    >
      {attachmentId ? (
        <AttachmentImage
          attachmentId={attachmentId}
          variant="thumbnail"
          contentFit="cover"
          className={TILE_CLASS_NAME}
        />
      ) : (
        <RowNumberTile rowNumber={rowNumber} className={TILE_CLASS_NAME} />
      )}
      <View className="ml-3 mr-1 flex-1 gap-1">
        <RowContent {...rowProps} numberOfLines={2} />
        {validateValues(columns, row.values).length > 0 && (
          <Badge tone="danger" icon="error" label={t('table.invalidRow')} className="self-start" />
        )}
      </View>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Pressable>
  );
});
