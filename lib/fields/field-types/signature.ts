import type { FieldHandler } from '@/lib/fields/field-handler';
import { idSchema } from '@/lib/fields/id-schema';
import { i18n } from '@/lib/i18n/i18n';

export const signatureHandler: FieldHandler<string> = {
  createSchema: () => idSchema,
  formatValue: () => i18n.t('fields:values.signed'),
  getAttachmentIds: (value) => [value],
};
