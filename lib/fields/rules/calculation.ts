import { millisecondsInDay } from 'date-fns/constants';
import { Decimal } from 'decimal.js';
import { isNotNil, range } from 'es-toolkit';

import type { Calculation, FieldDef } from '@/lib/api/generated';
import { listRows } from '@/lib/fields/table-rows';
import type { FieldValues } from '@/lib/fields/values';
import { isCalendarDate } from '@/lib/formatting/calendar-dates';

export type CalculationOperator = Calculation['operator'];

const METHOD_BY_OPERATOR = { add: 'add', subtract: 'sub', multiply: 'mul', divide: 'div', sum: 'add' } as const;

type NumberOperator = keyof typeof METHOD_BY_OPERATOR;
type DateOperator = Exclude<CalculationOperator, NumberOperator>;

const PreciseDecimal = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });
const DEFAULT_DECIMAL_COUNT = 6;
/** A larger result is clamped to this. It stays finite, exceeds every valid number, and fails validation. */
const OVERFLOW_MAGNITUDE = 1e16;
const WEEKEND_DAYS = [0, 6];

export function isDateOperator(operator: CalculationOperator): operator is DateOperator {
  return !(operator in METHOD_BY_OPERATOR);
}

function getOperandValues({ operands, columnKey }: Calculation, values: FieldValues): unknown[] {
  const operandValues = operands.map((operand) => (typeof operand === 'string' ? values[operand] : operand));
  return columnKey ? listRows(operandValues[0]).map((row) => row.values[columnKey]) : operandValues;
}

/** In UTC, every day has the same length. */
function parseUtcDate(value: unknown): Date | undefined {
  return typeof value === 'string' && isCalendarDate(value) ? new Date(value) : undefined;
}

function countDays(operator: DateOperator, operandValues: unknown[]): number | undefined {
  const [start, end] = operandValues.map(parseUtcDate);
  if (!start || !end) return undefined;
  const difference = (end.getTime() - start.getTime()) / millisecondsInDay;
  if (operator === 'daysBetween') return difference;
  if (difference < 0) return undefined;
  const dayCount = difference + 1;
  if (operator === 'calendarDays') return dayCount;
  const remainingWeekdays = range(dayCount % 7).map((offset) => (start.getUTCDay() + offset) % 7);
  const remainingWeekendDays = remainingWeekdays.filter((weekday) => WEEKEND_DAYS.includes(weekday));
  return dayCount - Math.floor(dayCount / 7) * WEEKEND_DAYS.length - remainingWeekendDays.length;
}

/** A blank is left out of a sum or a difference, and makes a product or a quotient blank. */
function combineNumbers(operator: NumberOperator, operandValues: unknown[]): Decimal | undefined {
  const numbers = operandValues.map((value) => (typeof value === 'number' ? value : null));
  if (!numbers.some(isNotNil)) return undefined;
  if ((operator === 'multiply' || operator === 'divide') && numbers.includes(null)) return undefined;
  if (operator === 'divide' && numbers.slice(1).includes(0)) return undefined;
  return numbers
    .map((number) => new PreciseDecimal(number ?? 0))
    .reduce((result, number) => result[METHOD_BY_OPERATOR[operator]](number));
}

/** Rounds half away from zero to the field's decimal count. An invalid input counts as blank. */
export function calculateValue(field: FieldDef, calculation: Calculation, values: FieldValues): number | undefined {
  const operandValues = getOperandValues(calculation, values);
  if (isDateOperator(calculation.operator)) return countDays(calculation.operator, operandValues);
  const result = combineNumbers(calculation.operator, operandValues)?.clamp(-OVERFLOW_MAGNITUDE, OVERFLOW_MAGNITUDE);
  // Adding zero turns -0 into 0.
  return result && result.toDecimalPlaces(field.decimalCount ?? DEFAULT_DECIMAL_COUNT).toNumber() + 0;
}
