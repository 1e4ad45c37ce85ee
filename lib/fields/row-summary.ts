import { compact } from 'es-toolkit';

import type { ColumnDef } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import type { FormatContext } from '@/lib/fields/field-handler';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { formatFieldValue, type FieldValues } from '@/lib/fields/values';

/** Lays a table row out as a list item: its first text, its last number, and the other cells except photos. */
export function summarizeRow(columns: readonly ColumnDef[], values: FieldValues, context: FormatContext) {
  const titleColumn =
    columns.find(({ type }) => FIELD_HANDLERS[type].isDefaultTitle) ??
    columns.find(({ type }) => FIELD_HANDLERS[type].isIdentifier);
  const numberColumns = columns.filter(({ type }) => FIELD_HANDLERS[type].operandKind === 'number');
  const amountColumn = numberColumns.filter(({ currency }) => currency).at(-1) ?? numberColumns.at(-1);
  const formatCell = (column?: ColumnDef) => (column ? formatFieldValue(column, values[column.key], context) : '');

  function describeCell(column: ColumnDef): string {
    const value = values[column.key];
    if (column === titleColumn || column === amountColumn || isBlank(value)) return '';
    return FIELD_HANDLERS[column.type].summarizeCell?.(column, value, context) ?? formatCell(column);
  }

  return {
    title: formatCell(titleColumn),
    amount: formatCell(amountColumn),
    details: compact(columns.map(describeCell)).join(' · '),
  };
}
