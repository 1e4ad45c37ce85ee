import type { z } from 'zod';

import { i18n } from '@/lib/i18n/i18n';

/** A zod error map that gives the text rules of the generated request schemas a message in the user's language. */
export function getInputIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '') return i18n.t('field.required');
  if (issue.code === 'too_small') return i18n.t('field.minLength', { count: Number(issue.minimum) });
  if (issue.code === 'too_big') return i18n.t('field.maxLength', { count: Number(issue.maximum) });
  if (issue.code === 'invalid_format' && issue.format === 'email') return i18n.t('field.invalidEmail');
  return i18n.t('field.invalid');
}
