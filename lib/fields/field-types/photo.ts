import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { FieldHandler } from '@/lib/fields/field-handler';
import { idSchema } from '@/lib/fields/id-schema';
import { renderImage } from '@/lib/fields/printed-values';
import { reportIssue } from '@/lib/fields/value-issues';
import { i18n } from '@/lib/i18n/i18n';
import { html } from '@/lib/printing/html';

export const MAX_PHOTO_COUNT = 20;

export const photoHandler: FieldHandler<string[]> = {
  createSchema: () =>
    z
      .array(idSchema, reportIssue('invalidType'))
      .refine((ids) => uniq(ids).length === ids.length, reportIssue('invalidType'))
      .refine((ids) => ids.length <= MAX_PHOTO_COUNT, reportIssue('tooManyPhotos', MAX_PHOTO_COUNT)),
  formatValue: (_field, value) => i18n.t('fields:values.photoCount', { count: value.length }),
  getAttachmentIds: (value) => value,
  // A row shows its photos as thumbnails.
  summarizeCell: () => '',
  renderValue: (_field, ids, context) => html`${ids.map((id) => renderImage(id, context))}`,
};
