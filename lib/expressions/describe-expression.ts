import type { Expression, ExpressionIssue, FieldDef } from '@/lib/api/generated';
import { convertToRow, requiresValue, type ConditionRow } from '@/lib/expressions/condition-rows';
import { hasSeveralOperands, serializeExpression } from '@/lib/expressions/serialize-expression';
import type { FormatContext } from '@/lib/fields/field-handler';
import { formatFieldValue } from '@/lib/fields/values';
import { i18n } from '@/lib/i18n/i18n';

const t = i18n.getFixedT(null, 'workflows', 'conditions');

/** Falls back to `fieldKey` for a field that the form does not have. */
export function getFieldLabel(fields: readonly FieldDef[], fieldKey: string | null | undefined): string {
  return fields.find(({ key }) => key === fieldKey)?.label ?? fieldKey ?? '';
}

/** Returns `expression` in the user's words, such as "Amount is over 500 and Type is Travel". */
export function describeExpression(
  expression: Expression,
  fields: readonly FieldDef[],
  context: FormatContext,
): string {
  const row = convertToRow(expression, fields);
  if (row) return describeRow(row, context);

  const { operator, operands, fieldKey } = expression;
  if (!operands) return serializeExpression({ ...expression, fieldKey: getFieldLabel(fields, fieldKey) });

  const operandTexts = operands.map((operand) => {
    const text = describeExpression(operand, fields, context);
    return operator === 'not' || hasSeveralOperands(operand) ? `(${text})` : text;
  });
  if (operator === 'not') return `${t('not')} ${operandTexts[0]}`;
  return operandTexts.join(` ${t(operator === 'and' ? 'and' : 'or')} `);
}

function describeRow(row: ConditionRow, context: FormatContext): string {
  // The field's own decimal count would round the bound 0.5 of a whole-number field.
  const decimalCount = String(row.value).split('.')[1]?.length ?? 0;
  const value = requiresValue(row) ? formatFieldValue({ ...row.field, decimalCount }, row.value, context) : '';
  return t('sentence', { field: row.field.label, comparison: t(`comparators.${row.comparatorName}`), value }).trim();
}

export function describeExpressionIssue(issue: ExpressionIssue, fields: readonly FieldDef[]): string {
  const { code, reason, position, limit, option, fieldKey } = issue;
  if (code !== 'syntaxError') return t(`issues.${code}`, { field: getFieldLabel(fields, fieldKey), option });
  return t('issues.syntaxError', {
    position: (position ?? 0) + 1,
    reason: t(`syntaxErrors.${reason ?? 'expectedKey'}`, { limit }),
  });
}
