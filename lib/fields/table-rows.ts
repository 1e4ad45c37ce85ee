import { differenceWith, isEqual } from 'es-toolkit';

import type { FieldDef } from '@/lib/api/generated';

export const MAX_ROW_COUNT = 200;

/** `id` never changes, so concurrent edits merge by row. */
export type TableRow = { id: string; values: Record<string, unknown> };

export function listRows(value: unknown): TableRow[] {
  return Array.isArray(value) ? value : [];
}

export function upsertRow(rows: readonly TableRow[], row: TableRow): TableRow[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((other) => (other.id === row.id ? row : other))
    : [...rows, row];
}

/** Reduces two values of a table to the rows in which they differ. Values of other types are returned as they are. */
export function omitEqualRows(field: FieldDef, left: unknown, right: unknown): [unknown, unknown] {
  if (!field.columns) return [left, right];
  const [leftRows, rightRows] = [listRows(left), listRows(right)];
  return [differenceWith(leftRows, rightRows, isEqual), differenceWith(rightRows, leftRows, isEqual)];
}
