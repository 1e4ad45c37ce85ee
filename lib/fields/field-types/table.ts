import { compact, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { FieldDef } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import type { FieldHandler, FieldType, FormatContext, PrintContext } from '@/lib/fields/field-handler';
import { idSchema } from '@/lib/fields/id-schema';
import { renderFieldValue } from '@/lib/fields/printed-values';
import { MAX_ROW_COUNT, type TableRow } from '@/lib/fields/table-rows';
import { validateInput } from '@/lib/fields/validate-input';
import { reportIssue } from '@/lib/fields/value-issues';
import { i18n } from '@/lib/i18n/i18n';
import { html, type Markup } from '@/lib/printing/html';

const INVALID_TYPE = reportIssue('invalidType');

const rowsSchema = z
  .array(
    z.object({ id: idSchema, values: z.record(z.string(), z.unknown(), INVALID_TYPE) }, INVALID_TYPE),
    INVALID_TYPE,
  )
  .refine((rows) => rows.length <= MAX_ROW_COUNT, reportIssue('tooManyRows', MAX_ROW_COUNT))
  .refine((rows) => uniqBy(rows, ({ id }) => id).length === rows.length, INVALID_TYPE);

/** A cell follows the rules of its column's type, which is one of `columnHandlers`. */
export function createTableHandler(columnHandlers: Partial<Record<FieldType, FieldHandler>>): FieldHandler<TableRow[]> {
  function listCells(field: FieldDef, row: TableRow) {
    return (field.columns ?? []).flatMap((column) => {
      const handler = columnHandlers[column.type];
      return handler ? { handler, column, cell: row.values[column.key] } : [];
    });
  }

  function listFilledCells(field: FieldDef, rows: TableRow[]) {
    return rows.flatMap((row) => listCells(field, row)).filter(({ cell }) => !isBlank(cell));
  }

  function formatRow(field: FieldDef, row: TableRow, context: FormatContext): string {
    return listFilledCells(field, [row])
      .map(({ handler, column, cell }) => {
        const text = handler.formatValue(column, cell, context);
        return handler.needsCellLabel?.(column) ? `${column.label}: ${text}` : text;
      })
      .join(' · ');
  }

  function renderRow(field: FieldDef, row: TableRow, context: PrintContext): Markup {
    const cells = listCells(field, row).map(
      ({ handler, column, cell }) => html`<td>${renderFieldValue(handler, column, cell, context)}</td>`,
    );
    return html`<tr>
      ${cells}
    </tr>`;
  }

  return {
    createSchema: (field) =>
      rowsSchema.superRefine((rows, context) => {
        for (const [rowIndex, row] of rows.entries()) {
          const [issue] = compact(
            listCells(field, row).map(({ handler, column, cell }) => validateInput(handler, column, cell)),
          );
          if (issue)
            return context.addIssue({ code: 'custom', message: issue.code, params: { limit: issue.limit, rowIndex } });
        }
      }),
    formatValue: (field, rows, context) => rows.map((row) => formatRow(field, row, context)).join('\n'),
    isPrintedAsBlock: true,
    renderValue: (field, rows, context) =>
      html`<table class="rows">
        <tr>
          ${field.columns?.map(({ label }) => html`<th>${label}</th>`)}
        </tr>
        ${rows.map((row) => renderRow(field, row, context))}
      </table>`,
    getSearchText: (rows, field) =>
      listFilledCells(field, rows)
        .flatMap(({ handler, column, cell }) => handler.getSearchText?.(cell, column) ?? [])
        .join(' · '),
    getAttachmentIds: (rows, field) =>
      listFilledCells(field, rows).flatMap(
        ({ handler, column, cell }) => handler.getAttachmentIds?.(cell, column) ?? [],
      ),
    getInitialProperties: () => ({
      columns: [
        { key: 'description', type: 'text', label: i18n.t('fields:table.descriptionColumn'), required: true },
        { key: 'amount', type: 'number', label: i18n.t('fields:table.amountColumn'), decimalCount: 2 },
        { key: 'photo', type: 'photo', label: i18n.t('fields:types.photo') },
      ],
    }),
    summarizeProperties: ({ columns }) => [i18n.t('fields:summary.columnCount', { count: columns?.length ?? 0 })],
  };
}
