import { compact } from 'es-toolkit';

import type { FieldDef } from '@/lib/api/generated';
import type { FieldType } from '@/lib/fields/field-handler';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import type { Formatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';

export function getFieldTypeName(type: FieldType): string {
  return i18n.t(`fields:types.${type}`);
}

export function getInitialProperties(type: FieldType): Partial<FieldDef> {
  return FIELD_HANDLERS[type].getInitialProperties?.() ?? {};
}

/** Returns one line such as "Number · Required · 0 to 10,000". */
export function summarizeField(field: FieldDef, formatter: Formatter): string {
  return compact([
    field.calculation
      ? i18n.t(`designer:calculation.operators.${field.calculation.operator}`)
      : getFieldTypeName(field.type),
    field.required && i18n.t('field.required'),
    ...(FIELD_HANDLERS[field.type].summarizeProperties?.(field, formatter) ?? []),
    field.checks?.length && i18n.t('fields:summary.checkCount', { count: field.checks.length }),
  ]).join(' · ');
}
