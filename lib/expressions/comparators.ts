import type { Expression, FieldDef } from '@/lib/api/generated';

type Comparator = {
  operator: Expression['operator'];
  isNegated?: boolean;
  /** Present if the Builder enters no value. */
  fixedValue?: boolean | null;
};

/** The comparisons that the condition picker offers. Each name has a translation. */
const COMPARATORS = {
  is: { operator: 'equal' },
  isNot: { operator: 'notEqual' },
  isGreater: { operator: 'greater' },
  isGreaterOrEqual: { operator: 'greaterOrEqual' },
  isLess: { operator: 'less' },
  isLessOrEqual: { operator: 'lessOrEqual' },
  isAfter: { operator: 'greater' },
  isOnOrAfter: { operator: 'greaterOrEqual' },
  isBefore: { operator: 'less' },
  isOnOrBefore: { operator: 'lessOrEqual' },
  contains: { operator: 'contains' },
  doesNotContain: { operator: 'contains', isNegated: true },
  isChecked: { operator: 'equal', fixedValue: true },
  // Unlike `= false`, the negation also holds for a blank checkbox.
  isUnchecked: { operator: 'equal', fixedValue: true, isNegated: true },
  isNotEmpty: { operator: 'isNotEmpty', fixedValue: null },
  isEmpty: { operator: 'isEmpty', fixedValue: null },
} satisfies Record<string, Comparator>;

export type ComparatorName = keyof typeof COMPARATORS;
type ComparatorNames = [ComparatorName, ...ComparatorName[]];

const EMPTINESS_NAMES: ComparatorNames = ['isNotEmpty', 'isEmpty'];
const EQUALITY_NAMES: ComparatorNames = ['is', 'isNot', ...EMPTINESS_NAMES];
const TEXT_NAMES: ComparatorNames = ['contains', 'doesNotContain', ...EQUALITY_NAMES];

const NAMES_BY_FIELD_TYPE: Partial<Record<FieldDef['type'], ComparatorNames>> = {
  text: TEXT_NAMES,
  qrValue: TEXT_NAMES,
  number: ['isGreater', 'isGreaterOrEqual', 'isLess', 'isLessOrEqual', ...EQUALITY_NAMES],
  date: ['isAfter', 'isOnOrAfter', 'isBefore', 'isOnOrBefore', ...EQUALITY_NAMES],
  choice: EQUALITY_NAMES,
  checkbox: ['isChecked', 'isUnchecked'],
  user: EQUALITY_NAMES,
};

export function getComparator(name: ComparatorName): Comparator {
  return COMPARATORS[name];
}

/** The first name is the default. */
export function getComparatorNames(field: FieldDef): ComparatorNames {
  if (field.type === 'choice' && field.multiple) return ['contains', 'doesNotContain', ...EMPTINESS_NAMES];
  return NAMES_BY_FIELD_TYPE[field.type] ?? EMPTINESS_NAMES;
}
