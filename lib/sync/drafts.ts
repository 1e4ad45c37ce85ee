import { z } from 'zod';

import { defineStorageFormat } from '@/lib/platform/storage/storage-format';

const valuesSchema = z.record(z.string(), z.unknown());

export const draftSchema = z.object({
  recordId: z.string(),
  formVersionId: z.string(),
  values: valuesSchema,
  /** Present in the draft of an edit, whose `values` and `baseValues` are stored with only the changed keys. */
  baseValues: valuesSchema.optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export const draftFormat = defineStorageFormat(1, draftSchema);
export const commentDraftFormat = defineStorageFormat(1, z.string());
