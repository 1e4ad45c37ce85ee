import { isNotNil } from 'es-toolkit';

import type { Expression, FieldDef } from '@/lib/api/generated';
import { getComparator, getComparatorNames, type ComparatorName } from '@/lib/expressions/comparators';
import { foldText } from '@/lib/expressions/evaluate-expression';
import { isBlank } from '@/lib/fields/blank-values';
import { isCalendarDate } from '@/lib/formatting/calendar-dates';

export type ConditionRow = { field: FieldDef; comparatorName: ComparatorName; value: Expression['value'] };

/** The expressions that the picker can show: comparisons joined by one logical operator. */
export type ConditionRows = { operator: 'and' | 'or'; rows: ConditionRow[] };

export function createRow(field: FieldDef): ConditionRow {
  return { field, comparatorName: getComparatorNames(field)[0], value: null };
}

/** Prefers a field that `rows` do not use, of a type that commonly decides a transition. */
export function suggestField(fields: readonly FieldDef[], rows: readonly ConditionRow[]): FieldDef | undefined {
  const unusedFields = fields.filter((field) => !rows.some((row) => row.field.key === field.key));
  const findByType = (type: FieldDef['type']) => unusedFields.find((field) => field.type === type);
  return findByType('number') ?? findByType('choice') ?? findByType('checkbox') ?? unusedFields[0] ?? fields[0];
}

export function requiresValue(row: ConditionRow): boolean {
  return getComparator(row.comparatorName).fixedValue === undefined;
}

export function isRowComplete(row: ConditionRow): boolean {
  const { field, value } = row;
  if (!requiresValue(row)) return true;
  if (field.type === 'number') return Number.isFinite(value);
  if (typeof value !== 'string' || isBlank(value)) return false;
  if (field.type === 'choice') return Boolean(field.options?.includes(value));
  return field.type !== 'date' || isCalendarDate(value);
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
