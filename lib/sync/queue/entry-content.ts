import { difference, isEqual, union } from 'es-toolkit';

import type { PendingChange } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { getAttachmentIds, type FieldValues } from '@/lib/fields/values';
import { getChangeBaseValues, getChangeValues, type QueueEntry } from '@/lib/sync/queue/queue-entry';

export type ValueEdit = {
  values: FieldValues;
  /** The values that were on screen when editing started. */
  baseValues: FieldValues;
};

/** JSON drops undefined, so a cleared field is sent as null. */
function getValueOrNull(values: FieldValues, key: string): unknown {
  return isBlank(values[key]) ? null : values[key];
}

/** Reduces an edit to the keys whose value changed. An absent key counts as blank. */
export function pickChangedValues({ values, baseValues }: ValueEdit): ValueEdit {
  const changedKeys = union(Object.keys(values), Object.keys(baseValues)).filter(
    (key) => !isEqual(getValueOrNull(values, key), getValueOrNull(baseValues, key)),
  );
  return {
    values: Object.fromEntries(changedKeys.map((key) => [key, getValueOrNull(values, key)])),
    baseValues: Object.fromEntries(changedKeys.map((key) => [key, getValueOrNull(baseValues, key)])),
  };
}

/** Returns `entry` holding `change`, with the attachments that it adds and the `definitions` that it refers to. */
export function setEntryChange(
  entry: Omit<QueueEntry, 'change' | 'attachmentIds'>,
  change: PendingChange,
  definitions: Pick<QueueEntry['labels'], 'fields' | 'members'> = entry.labels,
): QueueEntry {
  const values = getChangeValues(change);
  const keys = Object.keys(values);
  const fields = definitions.fields.filter((field) => keys.includes(field.key));
  const members = definitions.members.filter(({ userId }) => Object.values(values).includes(userId));
  const existingAttachmentIds = getAttachmentIds(fields, getChangeBaseValues(change));
  return {
    ...entry,
    change,
    attachmentIds: difference(getAttachmentIds(fields, values), existingAttachmentIds),
    labels: { ...entry.labels, fields, members },
  };
}
