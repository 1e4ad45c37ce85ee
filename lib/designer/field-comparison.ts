import { isEqual, isNil, omitBy } from 'es-toolkit';

import type { FieldDef } from '@/lib/api/generated';

export function findDefinition(fields: readonly FieldDef[] | undefined, key: string | null): FieldDef | undefined {
  return fields?.find((field) => field.key === key);
}

function omitDefaults(field: FieldDef): Partial<FieldDef> {
  return omitBy(field, (value, attribute) => attribute === 'order' || isNil(value) || value === false);
}

/** Ignores `order`, and treats an absent attribute as equal to null and false. */
export function areDefinitionsEqual(first: FieldDef, second: FieldDef | undefined): boolean {
  return second !== undefined && isEqual(omitDefaults(first), omitDefaults(second));
}

export function compareFields(previousFields: readonly FieldDef[], fields: readonly FieldDef[]) {
  return {
    added: fields.filter((field) => !findDefinition(previousFields, field.key)),
    changed: fields.filter((field) => {
      const previousField = findDefinition(previousFields, field.key);
      return previousField && !areDefinitionsEqual(previousField, field);
    }),
    removed: previousFields.filter((field) => !findDefinition(fields, field.key)),
  };
}
