import type { FieldDef } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import type { FormatContext } from '@/lib/fields/field-handler';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';

/** Values by field key. In a form or a draft, a number field holds a string while its text is not a valid number. */
export type FieldValues = Record<string, unknown>;

/** Returns the values of `fields` that are not blank. */
export function pickFilledValues(fields: readonly FieldDef[], values: FieldValues): FieldValues {
  const fieldKeys = new Set(fields.map((field) => field.key));
  return Object.fromEntries(Object.entries(values).filter(([key, value]) => fieldKeys.has(key) && !isBlank(value)));
}

export function getDefaultValue(field: FieldDef, userId: string): unknown {
  return FIELD_HANDLERS[field.type].resolveDefault?.(field, userId) ?? field.defaultValue;
}

export function getDefaultValues(fields: readonly FieldDef[], userId: string): FieldValues {
  const entries = fields.map((field) => [field.key, getDefaultValue(field, userId)]);
  return pickFilledValues(fields, Object.fromEntries(entries));
}

/** Returns an empty string for a blank `value`. */
export function formatFieldValue(field: FieldDef, value: unknown, context: FormatContext): string {
  return isBlank(value) ? '' : FIELD_HANDLERS[field.type].formatValue(field, value, context);
}

/** Returns the text before normalization, or undefined if search does not cover `value`. */
export function getSearchText(field: FieldDef, value: unknown): string | undefined {
  return isBlank(value) ? undefined : FIELD_HANDLERS[field.type].getSearchText?.(value, field);
}

export function getAttachmentIds(fields: readonly FieldDef[], values: FieldValues): string[] {
  return fields
    .filter((field) => !isBlank(values[field.key]))
    .flatMap((field) => FIELD_HANDLERS[field.type].getAttachmentIds?.(values[field.key], field) ?? []);
}
