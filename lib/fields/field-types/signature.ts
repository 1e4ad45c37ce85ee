import type { FieldHandler } from '@/lib/fields/field-handler';
import { idSchema } from '@/lib/fields/id-schema';
import { renderImage } from '@/lib/fields/printed-values';
import { i18n } from '@/lib/i18n/i18n';
import { html } from '@/lib/printing/html';

export const signatureHandler: FieldHandler<string> = {
  isDrawing: true,
  createSchema: () => idSchema,
  formatValue: () => i18n.t('fields:values.signed'),
  getAttachmentIds: (value) => [value],
  renderValue: (_field, id, context) => html`<div class="signature">${renderImage(id, context)}</div>`,
};
