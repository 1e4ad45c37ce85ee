import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SubformProps } from '@/components/fields/field-view';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheets/sheet';
import { CameraRecoveryContext } from '@/hooks/attachments/use-camera-recovery';
import { useFieldForm, type FieldFormController } from '@/hooks/fields/use-field-form';
import type { TableRowsController } from '@/hooks/fields/use-table-rows';
import type { TableRow } from '@/lib/fields/table-rows';

type RowSheetProps = { label: string; table: TableRowsController; Subform: ComponentType<SubformProps> };
type RowFormProps = Omit<RowSheetProps, 'label'> & { row: TableRow; ref: Ref<FieldFormController> };

function RowForm({ ref, row, table, Subform }: RowFormProps) {
  const form = useFieldForm({ fields: table.columns, initialValues: row.values, onValuesChange: table.saveOpenRow });
  useImperativeHandle(ref, () => form);
  return (
    <CameraRecoveryContext value={table.prepareRecovery}>
      <Subform form={form} fields={table.columns} />
    </CameraRecoveryContext>
  );
}

/** Edits apply to the table at once, so that the draft has them and dismissing the sheet loses nothing. */
export function RowSheet({ label, table, Subform }: RowSheetProps) {
  const { t } = useTranslation(['fields', 'common']);
  const formRef = useRef<FieldFormController>(null);
  const { openRow } = table;

  function submitRow(onSaved: () => void) {
    void formRef.current?.submit((values) => {
      table.saveOpenRow(values);
      onSaved();
    });
  }

  async function dismissSheet() {
    await formRef.current?.waitForTasks();
    table.closeRow();
  }

  return (
    <Sheet
      isOpen={openRow !== null}
      onClose={dismissSheet}
      title={t('table.row', { rowNumber: table.openRowNumber })}
      subtitle={label}
      footer={
        <View className="flex-row items-center gap-2 pt-2">
          <IconButton icon="delete" tone="danger" label={t('table.removeRow')} onPress={table.removeOpenRow} />
          {table.canAddRow && (
            <Button
              variant="tinted"
              label={t('table.nextRow')}
              onPress={() => submitRow(table.addRow)}
              className="shrink grow px-2"
            />
          )}
          <Button
            label={t('common:actions.done')}
            onPress={() => submitRow(table.closeRow)}
            className="shrink grow px-2"
          />
        </View>
      }
    >
      {openRow && <RowForm key={openRow.id} ref={formRef} row={openRow} table={table} Subform={Subform} />}
    </Sheet>
  );
}
