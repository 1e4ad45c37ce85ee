import type { Expression } from '@/lib/api/generated';

const OPERATOR_TEXTS: Record<Expression['operator'], string> = {
  and: 'AND',
  or: 'OR',
  not: 'NOT',
  equal: '=',
  notEqual: '!=',
  greater: '>',
  greaterOrEqual: '>=',
  less: '<',
  lessOrEqual: '<=',
  contains: 'CONTAINS',
  isEmpty: 'IS EMPTY',
  isNotEmpty: 'IS NOT EMPTY',
};

/** Returns text that the server parses back to `expression`. */
export function serializeExpression({ operator, operands, fieldKey, value }: Expression): string {
  const operatorText = OPERATOR_TEXTS[operator];
  if (!operands) return `${fieldKey} ${operatorText} ${serializeLiteral(value)}`.trimEnd();

  const operandTexts = operands.map((operand) =>
    hasSeveralOperands(operand) ? `(${serializeExpression(operand)})` : serializeExpression(operand),
  );
  return operator === 'not' ? `${operatorText} ${operandTexts[0]}` : operandTexts.join(` ${operatorText} `);
}

export function hasSeveralOperands({ operator }: Expression): boolean {
  return operator === 'and' || operator === 'or';
}

function serializeLiteral(value: Expression['value']): string {
  return typeof value === 'string' ? `"${value.replace(/["“”„\\]/g, '\\$&')}"` : String(value ?? '');
}
