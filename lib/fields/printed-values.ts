import type { FieldDef } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import type { FieldHandler, PrintContext } from '@/lib/fields/field-handler';
import { i18n } from '@/lib/i18n/i18n';
import { html, type Markup } from '@/lib/printing/html';

/** Keeps line breaks, and shows a dash for an empty `text`. */
export function renderText(text: string): Markup {
  return html`<bdi class="text">${text || '–'}</bdi>`;
}

export function renderImage(attachmentId: string, { imageUrlById }: PrintContext): Markup {
  const url = imageUrlById[attachmentId];
  return url ? html`<img alt="" src="${url}" />` : html`<p class="muted">${i18n.t('exports:record.missingImage')}</p>`;
}

/** Renders the value of a field or of a table cell for a printed page. */
export function renderFieldValue(
  handler: FieldHandler,
  field: FieldDef,
  value: unknown,
  context: PrintContext,
): Markup {
  if (isBlank(value)) return renderText('');
  return handler.renderValue?.(field, value, context) ?? renderText(handler.formatValue(field, value, context));
}
