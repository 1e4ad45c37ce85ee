import type { Expression } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import type { FieldValues } from '@/lib/fields/values';

type Literal = NonNullable<Expression['value']>;

/** Repeats the server's evaluation for offline use. test-vectors/expressions.json checks both. */
export function evaluateExpression(expression: Expression, values: FieldValues): boolean {
  const { operator, operands = [], fieldKey = '' } = expression;
  const isTrue = (operand: Expression) => evaluateExpression(operand, values);

  if (operator === 'and') return operands.every(isTrue);
  if (operator === 'or') return operands.some(isTrue);
  if (operator === 'not') return !operands.some(isTrue);
  return evaluateComparison(expression, values[fieldKey]);
}

/** A comparison with an empty `value`, or with a value of another type than the literal, is false. */
function evaluateComparison({ operator, value: literal }: Expression, value: unknown): boolean {
  if (operator === 'isEmpty') return isBlank(value);
  if (operator === 'isNotEmpty') return !isBlank(value);
  if (isBlank(value)) return false;

  if (typeof literal === 'string') {
    if (Array.isArray(value) && operator === 'contains') {
      return value.some((item) => foldText(String(item)) === foldText(literal));
    }
    return typeof value === 'string' && compareValues(foldText(value), operator, foldText(literal));
  }
  return typeof value === typeof literal && compareValues(value as Literal, operator, literal as Literal);
}

function compareValues(value: Literal, operator: Expression['operator'], literal: Literal): boolean {
  switch (operator) {
    case 'equal':
      return value === literal;
    case 'notEqual':
      return value !== literal;
    case 'greater':
      return value > literal;
    case 'greaterOrEqual':
      return value >= literal;
    case 'less':
      return value < literal;
    case 'lessOrEqual':
      return value <= literal;
    case 'contains':
      return String(value).includes(String(literal));
    default:
      throw new Error(`operator=${operator} does not compare two values.`);
  }
}

/** JavaScript has no case folding. Lowercasing and then uppercasing also folds ß and ς. */
export function foldText(text: string): string {
  return text.trim().toLowerCase().toUpperCase().normalize('NFC');
}
