import { z } from 'zod';

import type { FieldHandler } from '@/lib/fields/field-handler';
import { reportIssue } from '@/lib/fields/value-issues';
import { i18n } from '@/lib/i18n/i18n';

export const checkboxHandler: FieldHandler<boolean> = {
  isGroupable: true,
  isCopyable: true,
  createSchema: () => z.boolean(reportIssue('invalidType')),
  formatValue: (_field, value) => i18n.t(value ? 'fields:values.yes' : 'fields:values.no'),
  satisfiesRequired: (value) => value === true,
  // An untouched checkbox is stored as `false`, because every comparison with a blank value is false in a condition.
  resolveDefault: (field) => field.defaultValue ?? false,
  summarizeCell: (column, value) => (value ? column.label : ''),
  needsCellLabel: () => true,
  conditionRules: { getComparatorNames: () => ['isChecked', 'isUnchecked'], priority: 1 },
  getExampleText: () => i18n.t('fields:values.yes'),
};
