import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldValue } from '@/components/fields/field-value';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/lists/list-group';
import { Text } from '@/components/ui/text';
import { useRenderLimit } from '@/hooks/ui/scrolling/use-render-limit';
import type { FieldDef } from '@/lib/api/generated';
import { listRecordSections } from '@/lib/fields/sections';
import type { FieldValues } from '@/lib/fields/values';

export const FIRST_SCREEN_FIELD_COUNT = 12;

type FieldValueListProps = {
  fields: readonly FieldDef[];
  values: FieldValues;
  /** Keys whose value was changed after an approval. */
  changedKeys?: readonly string[];
};

export function FieldValueList({ fields, values, changedKeys = [] }: FieldValueListProps) {
  const { t } = useTranslation('fields');
  const fieldLimit = useRenderLimit(fields.length, FIRST_SCREEN_FIELD_COUNT);

  return listRecordSections(fields.slice(0, fieldLimit), values).map((section) => (
    <ListGroup key={section.key} caption={section.title ?? undefined}>
      {section.fields.map((field) => (
        <View key={field.key} className="min-h-12 justify-center gap-1.5 px-3.5 py-2.5">
          {/* A value that does not fit beside its label wraps below it. */}
          <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
            <Text variant="secondary" tone="muted" className="max-w-full">
              {field.label}
            </Text>
            <FieldValue field={field} value={values[field.key]} />
          </View>
          {changedKeys.includes(field.key) && (
            <Badge tone="warning" icon="edit" label={t('values.changed')} className="self-start" />
          )}
        </View>
      ))}
    </ListGroup>
  ));
}
