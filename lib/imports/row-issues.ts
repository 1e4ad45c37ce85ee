import { compact } from 'es-toolkit';

import type { RowIssue } from '@/lib/api/generated';
import { getValueIssueMessage } from '@/lib/fields/value-issues';
import type { Formatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';

/** Returns the field and the cell that `issue` is about, such as "Price: a lot". */
export function getIssueSubject({ fieldLabel, cellText }: RowIssue): string {
  return compact([fieldLabel, cellText]).join(': ');
}

export function getIssueReason({ code, limit }: RowIssue, formatter: Formatter): string {
  switch (code) {
    // The form's own texts for these limits also fit a cell.
    case 'tooShort':
    case 'tooLong':
    case 'tooSmall':
    case 'tooLarge':
    case 'tooManyDecimals':
      return getValueIssueMessage({ key: '', code, limit: limit ?? undefined }, formatter);
    default:
      return i18n.t(`imports:issues.${code}`, { defaultValue: i18n.t('imports:issues.writeRefused') });
  }
}
