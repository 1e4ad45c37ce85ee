import { z } from 'zod';

import { getErrorCodeMessage } from '@/lib/api/errors';
import type { PendingChange } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';

const errorDetailsSchema = z.object({
  fieldKeys: z.array(z.string()).catch([]),
  // Messages by path, such as `payload.values.amount`.
  fields: z.record(z.string(), z.unknown()).catch({}),
});

/** Returns a label such as "New record" or "Approval". */
export function getChangeName(change: PendingChange): string {
  return i18n.t(`sync:changes.${change.op === 'action' ? change.payload.action : change.op}`);
}

/** Returns why `entry` failed, followed by the labels of the fields that the server named. */
export function getFailureReason({ lastError, labels }: QueueEntry): string {
  const reason = getErrorCodeMessage(lastError?.code ?? null);
  const details = errorDetailsSchema.parse(lastError?.details ?? {});
  const fieldLabels = labels.fields
    .filter(({ key }) => details.fieldKeys.includes(key) || `payload.values.${key}` in details.fields)
    .map(({ label }) => label);
  return fieldLabels.length > 0 ? `${reason} (${fieldLabels.join(', ')})` : reason;
}
