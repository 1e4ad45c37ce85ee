import type { LiteralInputProps } from '@/components/fields/field-view';
import { FIELD_VIEWS } from '@/components/fields/field-views';
import { TextLiteralInput } from '@/components/fields/literal-inputs';
import type { ConditionRow } from '@/lib/expressions/condition-rows';

type ConditionValueInputProps = Omit<LiteralInputProps, 'field' | 'value'> & { row: ConditionRow };

export function ConditionValueInput({ row: { field, value }, ...inputProps }: ConditionValueInputProps) {
  const { LiteralInput = TextLiteralInput } = FIELD_VIEWS[field.type];
  return <LiteralInput field={field} value={value} {...inputProps} />;
}
