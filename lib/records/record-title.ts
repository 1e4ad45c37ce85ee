import type { FormVersion, ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { formatFieldValue, isBlank, type FieldValues } from '@/lib/fields/values';
import { createFormatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { findFormVersion, findProcess } from '@/lib/snapshots/lookups';

/** Returns the first line of the title field's value or, if that is blank or hidden, of the first text value. */
export function findTitleText(
  snapshot: Pick<WorkspaceSnapshot, 'members'>,
  { fields, titleFieldKey }: Pick<FormVersion, 'fields' | 'titleFieldKey'>,
  values: FieldValues,
): string | undefined {
  const filledFields = fields.filter(({ key }) => !isBlank(values[key]));
  const field =
    filledFields.find(({ key }) => key === titleFieldKey) ?? filledFields.find(({ type }) => type === 'text');
  if (!field) return undefined;
  const text = formatFieldValue(field, values[field.key], { formatter: createFormatter(i18n.language), snapshot });
  return text.trim().split('\n')[0];
}

/** Falls back to the process's name for a record without a visible text. */
export function getRecordTitle(snapshot: WorkspaceSnapshot, record: ProcessRecord): string {
  const formVersion = findFormVersion(snapshot, record.formVersionId);
  const titleText = formVersion && findTitleText(snapshot, formVersion, record.values);
  return titleText ?? findProcess(snapshot, record.processId)?.name ?? record.recordNumber;
}
