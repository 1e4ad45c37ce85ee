import type { FieldHandler } from '@/lib/fields/field-handler';
import { idSchema } from '@/lib/fields/id-schema';
import { i18n } from '@/lib/i18n/i18n';

export const referenceHandler: FieldHandler<string> = {
  isReference: true,
  isIdentifier: true,
  isGroupable: true,
  isCopyable: true,
  createSchema: () => idSchema,
  formatValue: (_field, value, { titlesByRecordId }) => titlesByRecordId?.[value] ?? i18n.t('lists:reference.unknown'),
  validateDefinition: (field) => (field.lookupTableId ? {} : { lookupTableId: i18n.t('lists:reference.listRequired') }),
  getExampleText: (field) => field.label,
};
