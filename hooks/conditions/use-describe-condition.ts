import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldDef } from '@/lib/api/generated';
import { describeExpression } from '@/lib/expressions/describe-expression';
import type { Condition } from '@/lib/workflows/definition';

/** Returns a function that gives a condition as a sentence, or as its text if it does not parse. */
export function useDescribeCondition(fields: readonly FieldDef[]): (condition: Condition) => string {
  const formatter = useFormatter();
  const snapshot = useSnapshot();
  return ({ condition, expression }) =>
    expression ? describeExpression(expression, fields, { formatter, snapshot }) : (condition ?? '');
}
