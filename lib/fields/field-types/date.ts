import { z } from 'zod';

import { EQUALITY_NAMES } from '@/lib/expressions/comparators';
import type { FieldHandler } from '@/lib/fields/field-handler';
import { reportIssue } from '@/lib/fields/value-issues';
import { getCurrentCalendarDate, isCalendarDate } from '@/lib/formatting/calendar-dates';
import { i18n } from '@/lib/i18n/i18n';

export const TODAY_DEFAULT = 'today';

export const dateHandler: FieldHandler<string> = {
  operandKind: 'date',
  isGroupable: true,
  isCopyable: true,
  createSchema: () => z.string(reportIssue('invalidDate')).refine(isCalendarDate, reportIssue('invalidDate')),
  formatValue: (_field, value, { formatter }) => formatter.formatCalendarDate(value),
  resolveDefault: ({ defaultValue }) => (defaultValue === TODAY_DEFAULT ? getCurrentCalendarDate() : defaultValue),
  summarizeProperties: ({ defaultValue }) => (defaultValue === TODAY_DEFAULT ? [i18n.t('fields:summary.today')] : []),
  conditionRules: {
    getComparatorNames: () => ['isAfter', 'isOnOrAfter', 'isBefore', 'isOnOrBefore', ...EQUALITY_NAMES],
    isValidLiteral: (literal) => isCalendarDate(String(literal)),
  },
  getExampleText: (_field, { formatter }) => formatter.formatCalendarDate(getCurrentCalendarDate()),
};
