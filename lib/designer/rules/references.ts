import type { Expression, FieldDef } from '@/lib/api/generated';
import { serializeExpression } from '@/lib/expressions/serialize-expression';
import { addInputKeys, getInputKeys } from '@/lib/fields/rules/dependencies';

function readsKey(field: FieldDef, key: string): boolean {
  return getInputKeys(field).includes(key) || (field.checks ?? []).some((check) => check.fieldKey === key);
}

/** Lists the other fields that have a condition, a calculation or a check that reads `key`. */
export function listDependentFields(fields: readonly FieldDef[], key: string): FieldDef[] {
  return fields.filter((field) => field.key !== key && readsKey(field, key));
}

/** Lists the columns of `table` and the fields that read its column `columnKey`. */
export function listColumnDependents(fields: readonly FieldDef[], table: FieldDef, columnKey: string): FieldDef[] {
  const sums = listDependentFields(fields, table.key).filter((field) => field.calculation?.columnKey === columnKey);
  return [...listDependentFields(table.columns ?? [], columnKey), ...sums];
}

/** Lists the fields that a rule of the field `key` can read without creating a cycle. */
export function listInputCandidates(fields: readonly FieldDef[], key: string): FieldDef[] {
  return fields.filter((field) => !addInputKeys(fields, [field.key]).includes(key));
}

export function buildVisibility(expression: Expression | null): Partial<FieldDef> {
  return { visibilityExpression: expression, visibilityCondition: expression && serializeExpression(expression) };
}

/** Returns `field` with rules that read `newKey` in place of `oldKey`. */
export function renameReferences(field: FieldDef, oldKey: string, newKey: string): FieldDef {
  if (oldKey === newKey || !readsKey(field, oldKey)) return field;
  const { visibilityExpression, calculation, checks } = field;

  function renameKey<Value>(value: Value): Value | string {
    return value === oldKey ? newKey : value;
  }

  function renameInExpression(expression: Expression): Expression {
    const { operands, fieldKey } = expression;
    return {
      ...expression,
      ...(operands ? { operands: operands.map(renameInExpression) } : { fieldKey: renameKey(fieldKey) }),
    };
  }

  return {
    ...field,
    ...(visibilityExpression && buildVisibility(renameInExpression(visibilityExpression))),
    calculation: calculation && { ...calculation, operands: calculation.operands.map(renameKey) },
    checks: checks?.map((check) => ({ ...check, fieldKey: renameKey(check.fieldKey) })),
  };
}
