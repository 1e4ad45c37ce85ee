import type { RecordFilter } from '@/lib/api/generated';
import { zRecordFilter } from '@/lib/api/generated/zod.gen';

/** Parses the `filter` parameter of a route. Returns undefined if it is not a RecordFilter in JSON. */
export function parseFilterParameter(parameter = '{}'): RecordFilter | undefined {
  try {
    return zRecordFilter.parse(JSON.parse(parameter));
  } catch {
    return undefined;
  }
}
