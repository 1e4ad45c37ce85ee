/** The server repeats the value rules, checked by the same test vectors. */

import type { FieldDef } from '@/lib/api/generated';
import type { DefinitionErrors } from '@/lib/fields/field-handler';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { evaluateForm, findFailedCheck } from '@/lib/fields/rules/evaluation';
import { validateInput } from '@/lib/fields/validate-input';
import type { ValueIssue } from '@/lib/fields/value-issues';
import { type FieldValues, getDefaultValue } from '@/lib/fields/values';
import { i18n } from '@/lib/i18n/i18n';

/** The validity of a default does not depend on the user whom it resolves to. */
const NIL_USER_ID = '00000000-0000-0000-0000-000000000000';

export function validateValue(field: FieldDef, value: unknown): ValueIssue | undefined {
  return validateInput(FIELD_HANDLERS[field.type], field, value);
}

/** Validates a whole form. Returns at most one issue for each of `fields`, in their order. */
export function validateValues(fields: readonly FieldDef[], enteredValues: FieldValues): ValueIssue[] {
  const { values, inactiveKeys } = evaluateForm(fields, enteredValues);
  return fields.flatMap((field): ValueIssue | [] => {
    if (inactiveKeys.includes(field.key)) return [];
    const issue = validateValue(field, values[field.key]);
    return issue ?? (findFailedCheck(field, values) ? { key: field.key, code: 'checkFailed' } : []);
  });
}

/** Checks the attributes that depend on the field's type. The result is empty if they are valid. */
export function validateDefinition(field: FieldDef): DefinitionErrors {
  const errors = FIELD_HANDLERS[field.type].validateDefinition?.(field) ?? {};
  if ((field.min ?? -Infinity) > (field.max ?? Infinity)) errors.max = i18n.t('fields:definitionErrors.maxBelowMin');
  for (const attribute of ['min', 'max'] as const) {
    if (Number.isNaN(field[attribute])) errors[attribute] = i18n.t('fields:issues.invalidNumber');
  }
  if (validateValue({ ...field, required: false }, getDefaultValue(field, NIL_USER_ID))) {
    errors.defaultValue = i18n.t('fields:definitionErrors.invalidDefault');
  }
  return errors;
}
