import { EQUALITY_NAMES } from '@/lib/expressions/comparators';
import type { FieldHandler } from '@/lib/fields/field-handler';
import { idSchema } from '@/lib/fields/id-schema';
import { i18n } from '@/lib/i18n/i18n';
import { getMemberName } from '@/lib/snapshots/names';

export const CURRENT_USER_DEFAULT = 'me';

export const userHandler: FieldHandler<string> = {
  isAssignable: true,
  isGroupable: true,
  isCopyable: true,
  createSchema: () => idSchema,
  formatValue: (_field, value, { snapshot }) => getMemberName(snapshot, value),
  resolveDefault: ({ defaultValue }, userId) => (defaultValue === CURRENT_USER_DEFAULT ? userId : defaultValue),
  summarizeProperties: ({ defaultValue }) =>
    defaultValue === CURRENT_USER_DEFAULT ? [i18n.t('fields:summary.currentUser')] : [],
  conditionRules: { getComparatorNames: () => EQUALITY_NAMES },
  getExampleText: (_field, { snapshot }, userId) => getMemberName(snapshot, userId),
};
