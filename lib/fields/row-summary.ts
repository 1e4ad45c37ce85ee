import { compact } from 'es-toolkit';

import type { ColumnDef } from '@/lib/api/generated';
import type { FormatContext } from '@/lib/fields/field-handler';
import { formatFieldValue, type FieldValues } from '@/lib/fields/values';

const TITLE_TYPES: ColumnDef['type'][] = ['text', 'choice', 'qrValue'];

/** Lays a table row out as a list item: its first text, its last number, and the other cells except photos. */
export function summarizeRow(columns: readonly ColumnDef[], values: FieldValues, context: FormatContext) {
  const [titleColumn] = TITLE_TYPES.flatMap((type) => columns.filter((column) => column.type === type));
  const numberColumns = columns.filter(({ type }) => type === 'number');
  const amountColumn = numberColumns.filter(({ currency }) => currency).at(-1) ?? numberColumns.at(-1);
  const formatCell = (column?: ColumnDef) => (column ? formatFieldValue(column, values[column.key], context) : '');

  function describeCell(column: ColumnDef): string {
    if (column === titleColumn || column === amountColumn || column.type === 'photo') return '';
    if (column.type === 'checkbox') return values[column.key] === true ? column.label : '';
    const text = formatCell(column);
    return text && column.type === 'number' ? `${column.label}: ${text}` : text;
  }

  return {
    title: formatCell(titleColumn),
    amount: formatCell(amountColumn),
    details: compact(columns.map(describeCell)).join(' · '),
  };
}
