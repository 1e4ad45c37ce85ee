import { difference } from 'es-toolkit';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraRecoveryContext } from '@/hooks/attachments/use-camera-recovery';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldDef } from '@/lib/api/generated';
import { deleteLocalAttachment } from '@/lib/attachments/attachments';
import { MAX_ROW_COUNT, upsertRow, type TableRow } from '@/lib/fields/table-rows';
import { getAttachmentIds, getDefaultValues, type FieldValues } from '@/lib/fields/values';
import { createId } from '@/lib/platform/ids';
import { confirmAction } from '@/stores/confirmation-store';

export type TableRowsController = ReturnType<typeof useTableRows>;

/** The rows of one table input, and the row that is open for editing. A new row joins `rows` with its first value. */
export function useTableRows(field: FieldDef, rows: TableRow[], onChange: (rows: TableRow[]) => void) {
  const { t } = useTranslation(['fields', 'common']);
  const { userId } = useSnapshot().currentMember;
  const prepareFormRecovery = useContext(CameraRecoveryContext);
  const columns = field.columns ?? [];
  const listAttachmentIds = (tableRows: TableRow[]) => getAttachmentIds([field], { [field.key]: tableRows });
  const [initialAttachmentIds] = useState(() => listAttachmentIds(rows));
  const [selectedRow, selectRow] = useState<TableRow | null>(null);
  const savedRow = rows.find(({ id }) => id === selectedRow?.id);
  const openRow = savedRow ?? selectedRow;
  const otherRows = rows.filter((row) => row !== savedRow);

  /** Deletes only files that this input added, since a queued change may still name an older one. */
  function changeRows(nextRows: TableRow[]) {
    onChange(nextRows);
    const retainedIds = [...initialAttachmentIds, ...listAttachmentIds(nextRows)];
    for (const attachmentId of difference(listAttachmentIds(rows), retainedIds))
      void deleteLocalAttachment(attachmentId);
  }

  function saveOpenRow(values: FieldValues) {
    const isBlankNewRow = !savedRow && Object.keys(values).length === 0;
    if (selectedRow && !isBlankNewRow) changeRows(upsertRow(rows, { id: selectedRow.id, values }));
  }

  async function prepareRecovery(attachmentId: string, changedValues: FieldValues) {
    if (!openRow) return;
    const row = { id: openRow.id, values: { ...openRow.values, ...changedValues } };
    await prepareFormRecovery(attachmentId, { [field.key]: upsertRow(rows, row) });
  }

  async function removeOpenRow() {
    const options = { title: t('table.removeTitle'), confirmLabel: t('common:actions.remove'), isDestructive: true };
    if (savedRow && !(await confirmAction(options))) return;
    if (savedRow) changeRows(otherRows);
    selectRow(null);
  }

  return {
    columns,
    openRow,
    openRowNumber: (savedRow ? rows.indexOf(savedRow) : rows.length) + 1,
    canAddRow: otherRows.length + (selectedRow ? 1 : 0) < MAX_ROW_COUNT,
    selectRow,
    addRow: () => selectRow({ id: createId(), values: getDefaultValues(columns, userId) }),
    closeRow: () => selectRow(null),
    saveOpenRow,
    removeOpenRow,
    prepareRecovery,
  };
}
