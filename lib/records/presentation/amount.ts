import type { ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { formatFieldValue } from '@/lib/fields/values';
import type { Formatter } from '@/lib/formatting/formatter';
import { getFormFields } from '@/lib/snapshots/lookups';

/** Returns the value of the first currency field, or an empty string. Other numbers mean nothing without a label. */
export function getRecordAmount(snapshot: WorkspaceSnapshot, record: ProcessRecord, formatter: Formatter): string {
  const field = getFormFields(snapshot, record.formVersionId).find(({ currency }) => currency);
  return field ? formatFieldValue(field, record.values[field.key], { snapshot, formatter }) : '';
}
