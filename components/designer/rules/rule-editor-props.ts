import type { FieldDef } from '@/lib/api/generated';

export type RuleEditorProps = {
  field: FieldDef;
  /** The fields of the form or, for a column, the columns of its table. They include `field`. */
  fields: readonly FieldDef[];
  error: string | undefined;
  onChange: (changes: Partial<FieldDef>) => void;
};
