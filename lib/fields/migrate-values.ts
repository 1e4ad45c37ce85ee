import { intersectionWith, pick } from 'es-toolkit';

import type { FieldDef } from '@/lib/api/generated';
import { listRows } from '@/lib/fields/table-rows';
import { getDefaultValue, pickFilledValues, type FieldValues } from '@/lib/fields/values';

function migrateValue(value: unknown, oldField: FieldDef, newField: FieldDef): unknown {
  if (!oldField.columns || !newField.columns) return value;
  // A published field keeps its type, but a column's key can be reused with another.
  const retainedKeys = intersectionWith(
    newField.columns,
    oldField.columns,
    (left, right) => left.key === right.key && left.type === right.type,
  ).map(({ key }) => key);
  return listRows(value).map((row) => ({ ...row, values: pick(row.values, retainedKeys) }));
}

/** Converts `values` from the form version with `oldFields` to that with `newFields`. A new field gets its default. */
export function migrateValues(
  values: FieldValues,
  oldFields: readonly FieldDef[],
  newFields: readonly FieldDef[],
  userId: string,
): FieldValues {
  const entries = newFields.map((field) => {
    const oldField = oldFields.find(({ key }) => key === field.key);
    return [field.key, oldField ? migrateValue(values[field.key], oldField, field) : getDefaultValue(field, userId)];
  });
  return pickFilledValues(newFields, Object.fromEntries(entries));
}
