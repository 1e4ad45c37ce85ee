import type { FieldDef } from '@/lib/api/generated';
import { addCalculatedKeys, getVisibilityKeys } from '@/lib/fields/rules/dependencies';

/** Returns the form that the server sends to a role with `hiddenKeys`, so that a draft can be previewed. */
export function redactForm(fields: readonly FieldDef[], hiddenKeys: readonly string[]): FieldDef[] {
  const allHiddenKeys = addCalculatedKeys(fields, hiddenKeys);
  const isHidden = (key: string) => allHiddenKeys.includes(key);

  return fields
    .filter((field) => !isHidden(field.key))
    .map((field) => ({
      ...field,
      ...(getVisibilityKeys(field).some(isHidden) && {
        visibilityCondition: null,
        visibilityExpression: null,
        required: false,
      }),
      checks: field.checks?.filter((check) => !isHidden(check.fieldKey)),
    }));
}
