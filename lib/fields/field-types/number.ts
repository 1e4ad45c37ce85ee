import { compact, isNil } from 'es-toolkit';
import { z } from 'zod';

import type { FieldDef } from '@/lib/api/generated';
import { EQUALITY_NAMES } from '@/lib/expressions/comparators';
import type { FieldHandler, FormatContext } from '@/lib/fields/field-handler';
import { reportIssue } from '@/lib/fields/value-issues';
import type { Formatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';

/** A double represents every integer up to this magnitude exactly. */
const MAX_MAGNITUDE = 1e15;

function summarizeRange(field: FieldDef, { formatNumber }: Formatter): string | undefined {
  const [min, max] = [field.min, field.max].map((bound) => (isNil(bound) || isNaN(bound) ? '' : formatNumber(bound)));
  if (min && max) return i18n.t('fields:summary.range', { min, max });
  if (min) return i18n.t('fields:summary.min', { min });
  return max && i18n.t('fields:summary.max', { max });
}

function formatNumberValue(
  { currency, unit, decimalCount }: FieldDef,
  value: number | string,
  { formatter }: FormatContext,
): string {
  // A draft holds the typed text while that is not a valid number.
  if (typeof value === 'string') return value;
  if (currency) return formatter.formatCurrency(value, currency, decimalCount ?? undefined);
  const digits = formatter.formatNumber(value, decimalCount ?? undefined);
  return unit ? `${digits} ${unit}` : digits;
}

export const numberHandler: FieldHandler<number | string> = {
  operandKind: 'number',
  isGroupable: true,
  isCopyable: true,
  createSchema({ min, max, decimalCount }) {
    const minimum = Math.max(min ?? -Infinity, -MAX_MAGNITUDE);
    const maximum = Math.min(max ?? Infinity, MAX_MAGNITUDE);
    const schema = z
      .number(reportIssue('invalidNumber'))
      .refine((value) => value >= minimum, reportIssue('tooSmall', minimum))
      .refine((value) => value <= maximum, reportIssue('tooLarge', maximum));
    if (isNil(decimalCount)) return schema;
    return schema.refine(
      (value) => Number(value.toFixed(decimalCount)) === value,
      reportIssue('tooManyDecimals', decimalCount),
    );
  },
  formatValue: formatNumberValue,
  summarizeCell: (column, value, context) => `${column.label}: ${formatNumberValue(column, value, context)}`,
  needsCellLabel: ({ currency }) => !currency,
  summarizeProperties: (field, formatter) => compact([field.currency ?? field.unit, summarizeRange(field, formatter)]),
  conditionRules: {
    getComparatorNames: () => ['isGreater', 'isGreaterOrEqual', 'isLess', 'isLessOrEqual', ...EQUALITY_NAMES],
    isValidLiteral: Number.isFinite,
    priority: 3,
  },
  getExampleText: (field, context) => formatNumberValue(field, 120, context),
};
