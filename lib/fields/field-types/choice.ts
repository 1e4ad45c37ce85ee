import { compact, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { EMPTINESS_NAMES, EQUALITY_NAMES } from '@/lib/expressions/comparators';
import type { FieldHandler } from '@/lib/fields/field-handler';
import { reportIssue } from '@/lib/fields/value-issues';
import { i18n } from '@/lib/i18n/i18n';

const MAX_OPTION_COUNT = 50;
const MAX_OPTION_LENGTH = 200;

/** Splits typed or pasted `text` at line breaks and tabs, and removes list bullets and empty entries. */
export function parseOptionList(text: string): string[] {
  return compact(text.split(/[\r\n\t]/).map((line) => line.replace(/^\s*[-*•](\s+|$)/, '').trim()));
}

function findOptionsError(options: string[]): string | undefined {
  if (options.length === 0) return i18n.t('fields:definitionErrors.noOptions');
  if (options.length > MAX_OPTION_COUNT) {
    return i18n.t('fields:definitionErrors.tooManyOptions', { limit: MAX_OPTION_COUNT });
  }
  if (options.some((option) => option.length > MAX_OPTION_LENGTH)) {
    return i18n.t('fields:definitionErrors.optionTooLong', { limit: MAX_OPTION_LENGTH });
  }
  const uniqueOptions = uniqBy(options, (option) => option.toLowerCase());
  const duplicateOption = options.find((option, index) => option !== uniqueOptions[index]);
  return duplicateOption && i18n.t('fields:definitionErrors.duplicateOption', { option: duplicateOption });
}

export const choiceHandler: FieldHandler<string | string[]> = {
  isIdentifier: true,
  isGroupable: true,
  isCopyable: true,
  createSchema(field) {
    const optionSchema = z
      .string(reportIssue('invalidType'))
      .refine((option) => field.options?.includes(option), reportIssue('unknownOption'));
    if (!field.multiple) return optionSchema;
    return z
      .array(optionSchema, reportIssue('invalidType'))
      .refine((options) => uniq(options).length === options.length, reportIssue('invalidType'));
  },
  formatValue: (_field, value) => [value].flat().join(', '),

  getInitialProperties: () => ({
    options: [1, 2].map((number) => i18n.t('fields:properties.initialOption', { number })),
  }),
  validateDefinition(field) {
    const message = findOptionsError(field.options ?? []);
    return message ? { options: message } : {};
  },
  summarizeProperties: (field) => [i18n.t('fields:summary.optionCount', { count: field.options?.length ?? 0 })],
  conditionRules: {
    getComparatorNames: ({ multiple }) =>
      multiple ? ['contains', 'doesNotContain', ...EMPTINESS_NAMES] : EQUALITY_NAMES,
    isValidLiteral: (literal, { options }) => Boolean(options?.some((option) => option === literal)),
    priority: 2,
  },
  getExampleText: (field) => field.options?.[0] ?? '',
};
