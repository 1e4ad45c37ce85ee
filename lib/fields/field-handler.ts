import type { z } from 'zod';

import type { FieldDef, WorkspaceSnapshot } from '@/lib/api/generated';
import type { Formatter } from '@/lib/formatting/formatter';

export type FieldType = FieldDef['type'];

export interface FormatContext {
  formatter: Formatter;
  snapshot: Pick<WorkspaceSnapshot, 'members'>;
  /** From `useReferenceTitles`. */
  titlesByRecordId?: Record<string, string>;
}

/** A message for the Builder under each invalid attribute. */
export type DefinitionErrors = Partial<Record<keyof FieldDef, string>>;

/** The rules of one field type. `Value` is a valid value that is not blank. */
export interface FieldHandler<Value = unknown> {
  /** Each check's message is a `ValueIssueCode`. */
  createSchema(field: FieldDef): z.ZodType<Value>;
  formatValue(field: FieldDef, value: Value, context: FormatContext): string;
  satisfiesRequired?(value: Value): boolean;
  /** Maps values that are equivalent to one representation. */
  toComparable?(value: Value): unknown;
  getSearchText?(value: Value, field: FieldDef): string;
  getAttachmentIds?(value: Value, field: FieldDef): string[];
  /** Returns the value that a new record starts with, where that is not simply `field.defaultValue`. */
  resolveDefault?(field: FieldDef, userId: string): unknown;
  /** Returns the attributes that a new field needs in order to be valid. */
  getInitialProperties?(): Partial<FieldDef>;
  validateDefinition?(field: FieldDef): DefinitionErrors;
  /** Returns the configuration in a few words, such as "3 options". */
  summarizeProperties?(field: FieldDef, formatter: Formatter): string[];
}
