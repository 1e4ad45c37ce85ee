import type { ComponentType, ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import type { FieldProps } from '@/components/ui/inputs/field-frame';
import type { FieldFormController } from '@/hooks/fields/use-field-form';
import type { Expression, FieldDef } from '@/lib/api/generated';
import type { DefinitionErrors } from '@/lib/fields/field-handler';

export type SubformProps = { form: FieldFormController; fields: readonly FieldDef[] };

export type FieldInputProps<Value> = {
  field: FieldDef;
  value: Value | null;
  onChange(value: Value | null): void;
  error?: string;
  /** Attached to the text input, if there is one, which is focused when it has the form's first error. */
  textInputRef?: Ref<TextInput>;
  /** Makes the form's submission wait for `task`. */
  registerTask?: (task: Promise<void>) => void;
  /** Renders fields inside the input, such as the cells of a row. Importing FieldForm instead would be a cycle. */
  Subform?: ComponentType<SubformProps>;
};

export type FieldDisplayProps<Value> = { field: FieldDef; value: Value };

export type LiteralInputProps = {
  field: FieldDef;
  label: string;
  minWidth: number;
  value: Expression['value'];
  error: string | undefined;
  onChange: (value: Expression['value']) => void;
};

export type FieldPropertiesProps = {
  field: FieldDef;
  errors: DefinitionErrors;
  onChange: (changes: Partial<FieldDef>) => void;
};

/** The components of one field type. They are declared as methods so that one table can hold every `Value`. */
export interface FieldView<Value = unknown> {
  icon: IconName;
  /** The designer offers the type behind "More options" rather than on the palette. */
  isAdvanced?: boolean;
  /** The input is a list row. Consecutive rows share one card. */
  isRow?: boolean;
  Input(props: FieldInputProps<Value>): ReactNode;
  /** Shows a value that is not blank. Defaults to the formatted text. */
  Display?(props: FieldDisplayProps<Value>): ReactNode;
  /** Edits the attributes that depend on the type. */
  Properties?(props: FieldPropertiesProps): ReactNode;
  /** Edits the literal that a condition compares the field with. Defaults to a text input. */
  LiteralInput?(props: LiteralInputProps): ReactNode;
}

export function getFrameProps(field: FieldDef, error: string | undefined): FieldProps {
  return { label: field.label, isRequired: field.required, help: field.helpText ?? undefined, error };
}
