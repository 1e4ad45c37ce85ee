import type { FieldCheck, FieldDef } from '@/lib/api/generated';
import { zFieldCheck } from '@/lib/api/generated/zod.gen';
import { getComparator } from '@/lib/expressions/comparators';
import { getComparatorNames } from '@/lib/expressions/condition-rows';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';

/** Lists the fields that a check of `field` can compare it with. */
export function listComparableFields(fields: readonly FieldDef[], field: FieldDef): FieldDef[] {
  if (!FIELD_HANDLERS[field.type].operandKind) return [];
  return fields.filter(({ key, type }) => key !== field.key && type === field.type);
}

/** Lists those of the condition picker's comparisons that take a second value. */
export function listCheckComparators(field: FieldDef) {
  return getComparatorNames(field).flatMap((name) => {
    const operator = zFieldCheck.shape.operator.safeParse(getComparator(name).operator).data;
    return operator ? { name, operator } : [];
  });
}

export function buildCheck(otherField: FieldDef): FieldCheck {
  return {
    operator: FIELD_HANDLERS[otherField.type].operandKind === 'date' ? 'greaterOrEqual' : 'lessOrEqual',
    fieldKey: otherField.key,
    message: '',
  };
}
