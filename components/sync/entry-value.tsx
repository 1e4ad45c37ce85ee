import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoGrid } from '@/components/attachments/photo-grid';
import { Text } from '@/components/ui/text';
import { useReferenceTitles } from '@/hooks/lookup-tables/use-reference-titles';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { FieldDef, MemberProfile } from '@/lib/api/generated';
import { formatFieldValue, getAttachmentIds } from '@/lib/fields/values';

const MAX_EMPHASIZED_LENGTH = 12;

type EntryValueProps = { field: FieldDef; value: unknown; members: MemberProfile[]; isEmphasized?: boolean };

/** Unlike FieldValue, it needs no snapshot, so it works after removal from the workspace. */
export function EntryValue({ field, value, members, isEmphasized = false }: EntryValueProps) {
  const { t } = useTranslation('sync');
  const formatter = useFormatter();
  const titlesByRecordId = useReferenceTitles([field], [{ [field.key]: value }]);

  const attachmentIds = getAttachmentIds([field], { [field.key]: value });
  const photoGrid = attachmentIds.length > 0 && (
    <PhotoGrid label={field.label} attachmentIds={attachmentIds} tileClassName="h-14 w-14" />
  );
  if (photoGrid && !field.columns) return photoGrid;

  const text = formatFieldValue(field, value, { formatter, snapshot: { members }, titlesByRecordId });
  const isLarge = isEmphasized && text !== '' && text.length <= MAX_EMPHASIZED_LENGTH;
  return (
    <View className="max-w-full gap-2">
      <Text selectable variant={isLarge ? 'subheading' : 'body'} tone={text ? 'foreground' : 'muted'}>
        {text || t('blankValue')}
      </Text>
      {photoGrid}
    </View>
  );
}
