import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/attachments/photo-grid';
import { EntryRows } from '@/components/sync/entry-rows';
import { Text } from '@/components/ui/text';
import { useReferenceTitles } from '@/hooks/lookup-tables/use-reference-titles';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { FieldDef, MemberProfile } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { listRows } from '@/lib/fields/table-rows';
import { formatFieldValue, getAttachmentIds } from '@/lib/fields/values';

const MAX_EMPHASIZED_LENGTH = 12;

type EntryValueProps = { field: FieldDef; value: unknown; members: MemberProfile[]; isEmphasized?: boolean };

/** Unlike FieldValue, it needs no snapshot, so it works after removal from the workspace. */
export function EntryValue({ field, value, members, isEmphasized = false }: EntryValueProps) {
  const { t } = useTranslation('sync');
  const formatter = useFormatter();
  const titlesByRecordId = useReferenceTitles([field], [{ [field.key]: value }]);

  if (field.columns && !isBlank(value)) {
    const context = { formatter, snapshot: { members } };
    return <EntryRows label={field.label} columns={field.columns} rows={listRows(value)} context={context} />;
  }

  const attachmentIds = getAttachmentIds([field], { [field.key]: value });
  if (attachmentIds.length > 0) {
    return <PhotoGrid label={field.label} attachmentIds={attachmentIds} tileClassName="h-14 w-14" />;
  }

  const text = formatFieldValue(field, value, { formatter, snapshot: { members }, titlesByRecordId });
  const isLarge = isEmphasized && typeof value === 'number' && text.length <= MAX_EMPHASIZED_LENGTH;
  return (
    <Text
      selectable
      variant={isLarge ? 'subheading' : 'body'}
      tone={text ? 'foreground' : 'muted'}
      className="max-w-full"
    >
      {text || t('blankValue')}
    </Text>
  );
}
