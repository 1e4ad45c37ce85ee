import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatContext } from '@/hooks/fields/use-format-context';
import type { FieldDef, ValueChange } from '@/lib/api/generated';
import { omitEqualRows } from '@/lib/fields/table-rows';
import { formatFieldValue } from '@/lib/fields/values';

/** The old and the new value of each field that an edit changed, in the order of the form. */
export function ValueChanges({ fields, changes }: { fields: FieldDef[]; changes: ValueChange[] }) {
  const valueSets = changes.flatMap(({ key, oldValue, newValue }) => [{ [key]: oldValue }, { [key]: newValue }]);
  const context = useFormatContext(fields, valueSets);

  return fields.map((field) => {
    const change = changes.find(({ key }) => key === field.key);
    if (!change) return null;
    const [oldValue, newValue] = omitEqualRows(field, change.oldValue, change.newValue);
    const oldText = formatFieldValue(field, oldValue, context);
    const newText = formatFieldValue(field, newValue, context) || '–';
    const addedText = field.columns ? `+ ${newText}` : newText;

    return (
      <View key={field.key} className="mt-1 rounded-field bg-inset px-2.5 py-2">
        <Text variant="meta" tone="muted">
          {field.label}
        </Text>
        <Text variant="label">
          <Text variant="label" tone="muted" className="font-normal line-through">
            {oldText}
          </Text>
          {oldText ? ` → ${newText}` : addedText}
        </Text>
      </View>
    );
  });
}
