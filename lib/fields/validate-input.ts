import type { FieldDef } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import type { FieldHandler } from '@/lib/fields/field-handler';
import type { ValueIssue, ValueIssueCode } from '@/lib/fields/value-issues';

/** Validates the value of a field or of a table cell. Nobody enters a calculated field, so it is never required. */
export function validateInput(handler: FieldHandler, field: FieldDef, value: unknown): ValueIssue | undefined {
  const isMissing = isBlank(value) || handler.satisfiesRequired?.(value) === false;
  if (field.required && !field.calculation && isMissing) return { key: field.key, code: 'required' };
  if (isBlank(value)) return undefined;

  const issue = handler.createSchema(field).safeParse(value).error?.issues[0];
  if (!issue) return undefined;
  return { key: field.key, code: issue.message as ValueIssueCode, ...(issue.code === 'custom' && issue.params) };
}
