import type { Expression } from '@/lib/api/generated';
import { evaluateExpression } from '@/lib/expressions/evaluate-expression';
import { serializeExpression } from '@/lib/expressions/serialize-expression';
import type { FieldValues } from '@/lib/fields/values';
import vectors from '@/test-vectors/expressions.json';

type Vector = {
  name: string;
  text: string;
  serializedText?: string;
  expression: Expression;
  trueFor: FieldValues[];
  falseFor: FieldValues[];
};

describe.each(vectors as unknown as Vector[])(
  '$name',
  ({ text, serializedText = text, expression, trueFor, falseFor }) => {
    it('is true for exactly the expected values', () => {
      expect([...trueFor, ...falseFor].filter((values) => evaluateExpression(expression, values))).toEqual(trueFor);
    });

    it('serializes to the expected text', () => {
      expect(serializeExpression(expression)).toBe(serializedText);
    });
  },
);
