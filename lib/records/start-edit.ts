import { pick } from 'es-toolkit';

import type { FieldValues } from '@/lib/fields/values';
import type { ValueEdit } from '@/lib/sync/queue/entry-content';

/**
 * Returns the values with which an edit form opens. `earlierEdit` is a draft or a refused change: its keys keep the
 * base values that the member saw then, so that a newer change by someone else conflicts and is not overwritten.
 */
export function startEdit(
  recordValues: FieldValues,
  editableKeys: string[],
  earlierEdit?: Partial<ValueEdit>,
): ValueEdit {
  return {
    values: { ...recordValues, ...pick(earlierEdit?.values ?? {}, editableKeys) },
    baseValues: { ...recordValues, ...pick(earlierEdit?.baseValues ?? {}, editableKeys) },
  };
}
