import { View } from 'react-native';

import { FIELD_VIEWS } from '@/components/fields/field-views';
import type { FieldDef } from '@/lib/api/generated';
import { validateDefinition } from '@/lib/fields/validation';

type FieldTypePropertiesProps = { field: FieldDef; onChange: (field: FieldDef) => void };

/** Edits the attributes that depend on the field's type. It also reports invalid ones, and shows their errors. */
export function FieldTypeProperties({ field, onChange }: FieldTypePropertiesProps) {
  const { Properties } = FIELD_VIEWS[field.type];
  if (!Properties) return null;

  return (
    <View className="gap-4">
      <Properties
        field={field}
        errors={validateDefinition(field)}
        onChange={(changes) => onChange({ ...field, ...changes })}
      />
    </View>
  );
}
