import { isNotNil, maxBy } from 'es-toolkit';

import type { Expression, FieldDef } from '@/lib/api/generated';
import {
  EMPTINESS_NAMES,
  getComparator,
  type ComparatorName,
  type ComparatorNames,
} from '@/lib/expressions/comparators';
import { foldText } from '@/lib/expressions/evaluate-expression';
import { isBlank } from '@/lib/fields/blank-values';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';

export type ConditionRow = { field: FieldDef; comparatorName: ComparatorName; value: Expression['value'] };

/** The expressions that the picker can show: comparisons joined by one logical operator. */
export type ConditionRows = { operator: 'and' | 'or'; rows: ConditionRow[] };

/** The first name is the default. */
export function getComparatorNames(field: FieldDef): ComparatorNames {
  return FIELD_HANDLERS[field.type].conditionRules?.getComparatorNames(field) ?? EMPTINESS_NAMES;
}

export function createRow(field: FieldDef): ConditionRow {
  return { field, comparatorName: getComparatorNames(field)[0], value: null };
}

/** Prefers a field that `rows` do not use, of a type that commonly decides a transition. */
export function suggestField(fields: readonly FieldDef[], rows: readonly ConditionRow[]): FieldDef | undefined {
  const unusedFields = fields.filter((field) => !rows.some((row) => row.field.key === field.key));
  return maxBy(unusedFields, ({ type }) => FIELD_HANDLERS[type].conditionRules?.priority ?? 0) ?? fields[0];
}

export function requiresValue(row: ConditionRow): boolean {
  return getComparator(row.comparatorName).fixedValue === undefined;
}

export function isRowComplete(row: ConditionRow): boolean {
  const { field, value } = row;
  if (!requiresValue(row)) return true;
  if (isBlank(value)) return false;
  return FIELD_HANDLERS[field.type].conditionRules?.isValidLiteral?.(value, field) ?? typeof value === 'string';
}

function convertRowToExpression({ field, comparatorName, value }: ConditionRow): Expression {
  const { operator, isNegated, fixedValue = value } = getComparator(comparatorName);
  const comparison = { operator, fieldKey: field.key, value: fixedValue };
  return isNegated ? { operator: 'not', operands: [comparison] } : comparison;
}

/** Omits incomplete rows, and returns null if none is left. */
export function convertToExpression({ operator, rows }: ConditionRows): Expression | null {
  const operands = rows.filter(isRowComplete).map(convertRowToExpression);
  return operands.length > 1 ? { operator, operands } : (operands[0] ?? null);
}

/** Returns null unless `expression` is one comparison that the picker offers for its field. */
export function convertToRow(expression: Expression, fields: readonly FieldDef[]): ConditionRow | null {
  const isNegation = expression.operator === 'not';
  const comparison = isNegation ? expression.operands?.[0] : expression;
  const field = fields.find(({ key }) => key === comparison?.fieldKey);
  if (!comparison || !field) return null;

  const { value = null } = comparison;
  const comparatorName = getComparatorNames(field).find((name) => {
    const { operator, isNegated = false, fixedValue = value } = getComparator(name);
    return operator === comparison.operator && isNegated === isNegation && fixedValue === value;
  });
  if (!comparatorName) return null;

  const option = field.options?.find((candidate) => foldText(candidate) === foldText(String(value)));
  const row = { field, comparatorName, value: typeof value === 'string' ? (option ?? value) : value };
  return isRowComplete(row) ? row : null;
}

/** Returns null if the picker cannot show `expression`. */
export function convertToRows(expression: Expression, fields: readonly FieldDef[]): ConditionRows | null {
  const operator = expression.operator === 'or' ? 'or' : 'and';
  const operands = expression.operator === operator ? (expression.operands ?? []) : [expression];
  const rows = operands.map((operand) => convertToRow(operand, fields));
  return rows.every(isNotNil) ? { operator, rows } : null;
}
