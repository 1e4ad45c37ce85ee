import { useTranslation } from 'react-i18next';

import type { FieldDisplayProps, FieldPropertiesProps, FieldView } from '@/components/fields/field-view';
import { ReferenceInput } from '@/components/lookup-tables/reference-input';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { Icon } from '@/components/ui/icon';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useRecord } from '@/hooks/records/use-record';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorCodeMessage } from '@/lib/api/errors';
import { listLookupTables } from '@/lib/lookup-tables/entries';
import { getRecordTitle } from '@/lib/records/record-title';
import { buildSelectOption } from '@/lib/ui/select-options';

function ReferenceDisplay({ field, value }: FieldDisplayProps<string>) {
  const { t } = useTranslation('lists');
  const snapshot = useSnapshot();
  const { openRecord } = useRecordNavigation();
  const { record, isLoading, isForbidden } = useRecord(value);

  if (isLoading) return <Skeleton className="h-5 w-24" />;
  if (!record)
    return <Text tone="muted">{isForbidden ? getErrorCodeMessage('forbidden') : t('reference.unknown')}</Text>;

  const title = getRecordTitle(snapshot, record);
  return (
    <Pressable
      role="link"
      aria-label={`${field.label}: ${title}`}
      onPress={() => openRecord(value)}
      className="-my-2.5 -mr-1.5 min-h-11 max-w-full flex-row items-center"
    >
      <Text variant="bodyMedium" tone="accent" className="shrink">
        {title}
      </Text>
      <Icon name="chevron-right" size={20} tone="accent" />
    </Pressable>
  );
}

function ReferenceProperties({ field, errors, onChange }: FieldPropertiesProps) {
  const { t } = useTranslation('lists');
  const tables = listLookupTables(useSnapshot());
  return (
    <SelectField
      label={t('reference.list')}
      help={t(tables.length > 0 ? 'reference.listHelp' : 'reference.noListsHelp')}
      options={tables.map(buildSelectOption)}
      value={field.lookupTableId}
      error={errors.lookupTableId}
      onChange={(lookupTableId) => onChange({ lookupTableId })}
    />
  );
}

export const referenceView: FieldView<string> = {
  icon: 'link',
  isAdvanced: true,
  Input: ReferenceInput,
  Display: ReferenceDisplay,
  Properties: ReferenceProperties,
};
