import type { z } from 'zod';

import type { FieldDef, WorkspaceSnapshot } from '@/lib/api/generated';
import type { ComparatorNames } from '@/lib/expressions/comparators';
import type { Formatter } from '@/lib/formatting/formatter';
import type { Markup } from '@/lib/printing/html';

export type FieldType = FieldDef['type'];

export interface FormatContext {
  formatter: Formatter;
  snapshot: Pick<WorkspaceSnapshot, 'members'>;
  /** From `useReferenceTitles`. */
  titlesByRecordId?: Record<string, string>;
}

export interface PrintContext extends FormatContext {
  /** Data URLs. An image that is not on the device has none. */
  imageUrlById: Partial<Record<string, string>>;
}

/** How the condition picker compares a field with a literal. */
export interface ConditionRules {
  /** The first name is the default. */
  getComparatorNames(field: FieldDef): ComparatorNames;
  /** `literal` is not blank. By default, every string is valid. */
  isValidLiteral?(literal: unknown, field: FieldDef): boolean;
  /** A new comparison starts with the field whose type has the highest priority. */
  priority?: number;
}

/** A message for the Builder under each invalid attribute. */
export type DefinitionErrors = Partial<Record<keyof FieldDef, string>>;

/** The features that accept a field type. A type without a trait is left out of that feature. */
interface FieldTraits {
  /** The values are ordered: lists sort by them, checks compare them, and calculations of this kind read them. */
  operandKind?: 'number' | 'date';
  /** The value is a record id, and is shown as that record's title. */
  isReference?: boolean;
  /** The first field of such a type is the title of a record without a title field. */
  isDefaultTitle?: boolean;
  /** The value identifies an item, such as a room. A public link can preset it, and it can be a table row's title. */
  isIdentifier?: boolean;
  /** A chart can group records by the value. */
  isGroupable?: boolean;
  /** A linked record can copy the value. */
  isCopyable?: boolean;
  /** A step can be assigned to the user whom the value names. */
  isAssignable?: boolean;
  /** The scanner finds a record by the value. */
  isScannable?: boolean;
  /** The attachments are drawings, not photos. */
  isDrawing?: boolean;
}

/** The rules of one field type. `Value` is a valid value that is not blank. */
export interface FieldHandler<Value = unknown> extends FieldTraits {
  /** Each check's message is a `ValueIssueCode`. */
  createSchema(field: FieldDef): z.ZodType<Value>;
  formatValue(field: FieldDef, value: Value, context: FormatContext): string;
  /** Returns the value for the summary of a table row, which has no column headings. Defaults to `formatValue`. */
  summarizeCell?(column: FieldDef, value: Value, context: FormatContext): string;
  /** Whether the text of a table puts the column's label before a value that means nothing alone. */
  needsCellLabel?(column: FieldDef): boolean;
  /** Returns the value for a printed page. Defaults to the text of `formatValue`. */
  renderValue?(field: FieldDef, value: Value, context: PrintContext): Markup;
  /** The printed value takes the width of the page, under its label. */
  isPrintedAsBlock?: boolean;
  /** Without it, a condition can only test whether the value is blank. */
  conditionRules?: ConditionRules;
  /** Returns a text for the preview of a notification. Without it, the editor offers no placeholder. */
  getExampleText?(field: FieldDef, context: FormatContext, userId: string): string;
  satisfiesRequired?(value: Value): boolean;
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
