import type { Expression } from '@/lib/api/generated';

type Values = Readonly<Record<string, unknown>>;
type Literal = NonNullable<Expression['value']>;

/** Repeats the server's evaluation for offline use. test-vectors/expressions.json checks both. */
export function evaluateExpression(expression: Expression, values: Values): boolean {
  const { operator, operands = [], fieldKey = '' } = expression;
  const isTrue = (operand: Expression) => evaluateExpression(operand, values);

  if (operator === 'and') return operands.every(isTrue);
  if (operator === 'or') return operands.some(isTrue);
  if (operator === 'not') return !operands.some(isTrue);
  // `constructor` is a valid field key.
  return evaluateComparison(expression, Object.hasOwn(values, fieldKey) ? values[fieldKey] : undefined);
}

/** A comparison with an empty `value`, or with a value of another type than the literal, is false. */
function evaluateComparison({ operator, value: literal }: Expression, value: unknown): boolean {
  if (operator === 'isEmpty') return isEmpty(value);
  if (operator === 'isNotEmpty') return !isEmpty(value);
  if (isEmpty(value)) return false;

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

export function isEmpty(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return Array.isArray(value) ? value.length === 0 : value === null || value === undefined;
}

/** JavaScript has no case folding. Lowercasing and then uppercasing also folds ß and ς. */
export function foldText(text: string): string {
  return text.trim().toLowerCase().toUpperCase().normalize('NFC');
}
