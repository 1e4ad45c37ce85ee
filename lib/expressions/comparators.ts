import type { Expression } from '@/lib/api/generated';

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
export type ComparatorNames = [ComparatorName, ...ComparatorName[]];

export const EMPTINESS_NAMES: ComparatorNames = ['isNotEmpty', 'isEmpty'];
export const EQUALITY_NAMES: ComparatorNames = ['is', 'isNot', ...EMPTINESS_NAMES];

export function getComparator(name: ComparatorName): Comparator {
  return COMPARATORS[name];
}
