import type { ProcessRecord } from '@/lib/api/generated';
import type { FormatContext } from '@/lib/fields/field-handler';
import { formatFieldValue, isBlank } from '@/lib/fields/values';
import { i18n } from '@/lib/i18n/i18n';
import { findFormVersion, findProcess, getFormFields } from '@/lib/snapshots/lookups';

type RecordContent = Pick<ProcessRecord, 'processId' | 'formVersionId' | 'values'>;

/** Returns the value of the form's title field, the first visible text value, or the name of the process. */
export function getRecordTitle(record: RecordContent, context: FormatContext): string {
  const formVersion = findFormVersion(context.snapshot, record.formVersionId);
  const filledFields = formVersion?.fields.filter((field) => !isBlank(record.values[field.key])) ?? [];
  const titleField =
    filledFields.find((field) => field.key === formVersion?.titleFieldKey) ??
    filledFields.find((field) => field.type === 'text');
  if (titleField) return formatFieldValue(titleField, record.values[titleField.key], context).replace(/\s+/g, ' ');
  return findProcess(context.snapshot, record.processId)?.name ?? i18n.t('records:untitled');
}

/** Returns the value of the first currency field, or an empty string. Other numbers mean nothing without a label. */
export function getRecordAmount(record: RecordContent, context: FormatContext): string {
  const field = getFormFields(context.snapshot, record.formVersionId).find(({ currency }) => currency);
  return field ? formatFieldValue(field, record.values[field.key], context) : '';
}
