import type { FormVersion, ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { formatFieldValue, type FieldValues } from '@/lib/fields/values';
import { createFormatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { findFormVersion, findProcess } from '@/lib/snapshots/lookups';

/**
 * Returns the first line of the title field's value or, if that is blank or hidden, of the first text value or else of
 * the first reference. A reference that is not in `titlesByRecordId` counts as blank.
 */
export function findTitleText(
  snapshot: Pick<WorkspaceSnapshot, 'members'>,
  { fields, titleFieldKey }: Pick<FormVersion, 'fields' | 'titleFieldKey'>,
  values: FieldValues,
  titlesByRecordId: Record<string, string> = {},
): string | undefined {
  const filledFields = fields.filter(({ key, type }) =>
    FIELD_HANDLERS[type].isReference ? titlesByRecordId[String(values[key])] : !isBlank(values[key]),
  );
  const field =
    filledFields.find(({ key }) => key === titleFieldKey) ??
    filledFields.find(({ type }) => FIELD_HANDLERS[type].isDefaultTitle) ??
    filledFields.find(({ type }) => FIELD_HANDLERS[type].isReference);
  if (!field) return undefined;
  const context = { formatter: createFormatter(i18n.language), snapshot, titlesByRecordId };
  return formatFieldValue(field, values[field.key], context).trim().split('\n')[0];
}

/** Falls back to the process's name for a record without a visible text. */
export function getRecordTitle(
  snapshot: WorkspaceSnapshot,
  record: ProcessRecord,
  titlesByRecordId?: Record<string, string>,
): string {
  const formVersion = findFormVersion(snapshot, record.formVersionId);
  const titleText = formVersion && findTitleText(snapshot, formVersion, record.values, titlesByRecordId);
  return titleText ?? findProcess(snapshot, record.processId)?.name ?? record.recordNumber;
}
