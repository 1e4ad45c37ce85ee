import type { FieldCheck, FieldDef } from '@/lib/api/generated';
import { evaluateExpression } from '@/lib/expressions/evaluate-expression';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { calculateValue } from '@/lib/fields/rules/calculation';
import { addInputFields } from '@/lib/fields/rules/dependencies';
import { listRows } from '@/lib/fields/table-rows';
import { pickFilledValues, type FieldValues } from '@/lib/fields/values';

export type FormState = {
  /** What a record stores: no blank, no value of an inactive field, and every calculated value recomputed. */
  values: FieldValues;
  /** The fields whose visibility condition is false. Other rules read them as blank. */
  inactiveKeys: string[];
};

/** `fields` may be part of a form. Their rules then read the other fields from `enteredValues`. */
export function evaluateForm(fields: readonly FieldDef[], enteredValues: FieldValues): FormState {
  const values = { ...enteredValues };
  const inactiveKeys: string[] = [];
  const ruleFields = fields.filter((field) => field.visibilityExpression ?? field.calculation ?? field.columns);

  for (const field of addInputFields(fields, ruleFields)) {
    const { key, visibilityExpression, calculation, columns } = field;
    if (visibilityExpression && !evaluateExpression(visibilityExpression, values)) {
      inactiveKeys.push(key);
      values[key] = null;
    } else if (calculation) {
      values[key] = calculateValue(field, calculation, values);
    } else if (columns) {
      values[key] = listRows(values[key]).map((row) => ({
        id: row.id,
        values: evaluateForm(columns, row.values).values,
      }));
    }
  }
  return { values: pickFilledValues(fields, values), inactiveKeys };
}

/** `values` are those of a FormState. A check passes while either side is blank or is text that is not a number. */
export function findFailedCheck(field: FieldDef, values: FieldValues): FieldCheck | undefined {
  const isComparable = (value: unknown): value is number | string =>
    typeof value === (FIELD_HANDLERS[field.type].operandKind === 'number' ? 'number' : 'string');
  if (!isComparable(values[field.key])) return undefined;

  return field.checks?.find(({ operator, fieldKey }) => {
    const value = values[fieldKey];
    return isComparable(value) && !evaluateExpression({ fieldKey: field.key, operator, value }, values);
  });
}
