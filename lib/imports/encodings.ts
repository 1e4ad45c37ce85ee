import { z } from 'zod';

import { parseApiError } from '@/lib/api/errors';
import { zUploadImportQuery } from '@/lib/api/generated/zod.gen';

const encodingSampleSchema = z.object({ encoding: zUploadImportQuery.shape.encoding.unwrap(), text: z.string() });

/** Some words of a file as they are spelled in one encoding. */
export type EncodingSample = z.infer<typeof encodingSampleSchema>;
export type TextEncoding = EncodingSample['encoding'];

/** Returns no samples unless `error` refused an upload because of its encoding. */
export function getEncodingSamples(error: unknown): EncodingSample[] {
  return z.array(encodingSampleSchema).safeParse(parseApiError(error).details.samples).data ?? [];
}
