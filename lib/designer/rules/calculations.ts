import { uniq } from 'es-toolkit';

import type { Calculation, FieldDef } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { isDateOperator, type CalculationOperator } from '@/lib/fields/rules/calculation';

/** In the order of the designer's menu. */
export const CALCULATION_OPERATORS: CalculationOperator[] = [
  'add',
  'subtract',
  'multiply',
  'divide',
  'sum',
  'daysBetween',
  'calendarDays',
  'workingDays',
];

export function listOperandFields(operator: CalculationOperator, fields: readonly FieldDef[]): FieldDef[] {
  return fields.filter(
    ({ type }) => FIELD_HANDLERS[type].operandKind === (isDateOperator(operator) ? 'date' : 'number'),
  );
}

export function listSummableColumns(fields: readonly FieldDef[]) {
  return fields.flatMap((table) => listOperandFields('sum', table.columns ?? []).map((column) => ({ table, column })));
}

function findSummedColumn(fields: readonly FieldDef[], { operands, columnKey }: Calculation) {
  return listSummableColumns(fields).find(({ table, column }) => table.key === operands[0] && column.key === columnKey);
}

/** Uses the first of `fields` that suit `operator`. The result is invalid if a table or a date is missing. */
function buildCalculation(operator: CalculationOperator, fields: readonly FieldDef[]): Calculation {
  if (operator === 'sum') {
    const [first] = listSummableColumns(fields);
    return { operator, operands: first ? [first.table.key] : [], columnKey: first?.column.key ?? null };
  }
  const keys = listOperandFields(operator, fields).map(({ key }) => key);
  const fallback = isDateOperator(operator) ? '' : 1;
  return { operator, operands: [keys[0] ?? fallback, keys[1] ?? fallback], columnKey: null };
}

/** Keeps the operands if they suit `operator`. */
export function changeOperator(
  calculation: Calculation | null | undefined,
  operator: CalculationOperator,
  fields: readonly FieldDef[],
): Calculation {
  const changedCalculation = calculation && { ...calculation, operator };
  return changedCalculation && isCalculationValid(changedCalculation, fields)
    ? changedCalculation
    : buildCalculation(operator, fields);
}

export function isCalculationValid(calculation: Calculation, fields: readonly FieldDef[]): boolean {
  const { operator, operands } = calculation;
  if (operator === 'sum') return findSummedColumn(fields, calculation) !== undefined;
  const isField = (operand: string | number) => listOperandFields(operator, fields).some(({ key }) => key === operand);
  if (isDateOperator(operator)) return uniq(operands).filter(isField).length === 2;
  return operands.length > 1 && operands.every((operand) => Number.isFinite(operand) || isField(operand));
}

/** Returns the attributes of a new calculated field: a total of the last summable column, or of two numbers. */
export function suggestCalculatedField(fields: readonly FieldDef[]): Partial<FieldDef> {
  const summable = listSummableColumns(fields).at(-1);
  const { decimalCount, currency, unit } = summable?.column ?? listOperandFields('add', fields)[0] ?? {};
  const calculation: Calculation = summable
    ? { operator: 'sum', operands: [summable.table.key], columnKey: summable.column.key }
    : buildCalculation('add', fields);
  return { calculation, decimalCount, currency, unit };
}
