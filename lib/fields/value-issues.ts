import type { Formatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';

export type ValueIssueCode =
  | 'required'
  | 'invalidType'
  | 'invalidNumber'
  | 'invalidDate'
  | 'tooShort'
  | 'tooLong'
  | 'tooSmall'
  | 'tooLarge'
  | 'tooManyDecimals'
  | 'tooManyPhotos'
  | 'tooManyRows'
  | 'checkFailed'
  | 'unknownOption';

export interface ValueIssue {
  key: string;
  code: ValueIssueCode;
  limit?: number;
  /** In a table, the row whose cell has the issue. */
  rowIndex?: number;
}

/** Returns the options of a zod check that reports `code` and `limit`. */
export function reportIssue(code: ValueIssueCode, limit?: number) {
  return { error: code, params: { limit } };
}

export function getValueIssueMessage({ code, limit = 0, rowIndex }: ValueIssue, formatter: Formatter): string {
  if (rowIndex !== undefined) return i18n.t('fields:issues.invalidRow', { rowNumber: rowIndex + 1 });
  if (code === 'required') return i18n.t('field.required');
  return i18n.t(`fields:issues.${code}`, { count: limit, limit: formatter.formatNumber(limit) });
}
