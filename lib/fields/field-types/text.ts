import { compact } from 'es-toolkit';
import { z } from 'zod';

import { EQUALITY_NAMES } from '@/lib/expressions/comparators';
import type { DefinitionErrors, FieldHandler } from '@/lib/fields/field-handler';
import { reportIssue } from '@/lib/fields/value-issues';
import { i18n } from '@/lib/i18n/i18n';

const MAX_TEXT_LENGTH = 10_000;

/** The server counts code points, whereas `text.length` counts an emoji twice. */
function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function isValidLength(length: number, lowerBound: number): boolean {
  return Number.isInteger(length) && length >= lowerBound && length <= MAX_TEXT_LENGTH;
}

export const textHandler: FieldHandler<string> = {
  isDefaultTitle: true,
  isIdentifier: true,
  isGroupable: true,
  isCopyable: true,
  createSchema(field) {
    const minLength = field.min ?? 0;
    const maxLength = field.max ?? MAX_TEXT_LENGTH;
    return z
      .string(reportIssue('invalidType'))
      .refine((text) => countCodePoints(text) >= minLength, reportIssue('tooShort', minLength))
      .refine((text) => countCodePoints(text) <= maxLength, reportIssue('tooLong', maxLength));
  },
  formatValue: (_field, value) => value,
  getSearchText: (value) => value,
  validateDefinition(field) {
    const errors: DefinitionErrors = {};
    if (!isValidLength(field.min ?? 0, 0)) errors.min = i18n.t('fields:definitionErrors.invalidLength');
    if (!isValidLength(field.max ?? MAX_TEXT_LENGTH, 1)) errors.max = i18n.t('fields:definitionErrors.invalidLength');
    return errors;
  },
  summarizeProperties: (field) => compact([field.multiline && i18n.t('fields:properties.multiline')]),
  conditionRules: { getComparatorNames: () => ['contains', 'doesNotContain', ...EQUALITY_NAMES] },
  getExampleText: (field) => field.label,
};
