import type { ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { formatFieldValue } from '@/lib/fields/values';
import type { Formatter } from '@/lib/formatting/formatter';
import { getFormFields } from '@/lib/snapshots/lookups';

/**
 * Returns the value of the last calculated currency field, which is the total, or else of the first currency field.
 * Other numbers mean nothing without a label, so a form without a currency gives an empty string.
 */
export function getRecordAmount(snapshot: WorkspaceSnapshot, record: ProcessRecord, formatter: Formatter): string {
  const fields = getFormFields(snapshot, record.formVersionId).filter(({ currency }) => currency);
  const field = fields.filter(({ calculation }) => calculation).at(-1) ?? fields[0];
  return field ? formatFieldValue(field, record.values[field.key], { snapshot, formatter }) : '';
}
