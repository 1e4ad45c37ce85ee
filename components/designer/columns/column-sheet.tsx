import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabelInput } from '@/components/designer/properties/label-input';
import { MoveButtons } from '@/components/designer/properties/move-buttons';
import { CalculationEditor } from '@/components/designer/rules/calculation-editor';
import { FieldTypeProperties } from '@/components/fields/field-type-properties';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { Sheet } from '@/components/ui/sheets/sheet';
import { reportDependents } from '@/hooks/designer/report-dependents';
import type { ColumnDef, FieldDef } from '@/lib/api/generated';
import { validateAttributes } from '@/lib/designer/draft-validation';
import { listColumnDependents } from '@/lib/designer/rules/references';
import { getFieldTypeName } from '@/lib/fields/definitions';
import { moveItem } from '@/lib/ui/move-item';
import { confirmAction } from '@/stores/confirmation-store';

type ColumnPropertiesProps = { column: ColumnDef; columns: ColumnDef[]; onChange: (columns: ColumnDef[]) => void };

function ColumnProperties({ column, columns, onChange }: ColumnPropertiesProps) {
  const { t } = useTranslation('designer');
  const errors = validateAttributes(column, columns);

  function updateColumn(changes: Partial<ColumnDef>) {
    onChange(columns.map((other) => (other === column ? { ...column, ...changes } : other)));
  }

  return (
    <View className="gap-4">
      <LabelInput field={column} error={errors.label} onChange={updateColumn} />
      {!column.calculation && (
        <ListGroup>
          <SwitchRow
            title={t('properties.required')}
            value={column.required ?? false}
            onChange={(required) => updateColumn({ required })}
          />
        </ListGroup>
      )}
      <CalculationEditor isColumn field={column} fields={columns} error={errors.calculation} onChange={updateColumn} />
      <FieldTypeProperties field={column} onChange={updateColumn} />
    </View>
  );
}

type ColumnSheetProps = {
  table: FieldDef;
  fields: readonly FieldDef[];
  /** The sheet is closed while this is undefined. */
  column: ColumnDef | undefined;
  onChange: (columns: ColumnDef[]) => void;
  onClose: () => void;
};

export function ColumnSheet({ table, fields, column, onChange, onClose }: ColumnSheetProps) {
  const { t } = useTranslation(['designer', 'common']);
  const columns = table.columns ?? [];
  const index = columns.findIndex((other) => other === column);

  async function deleteColumn({ key, label }: ColumnDef) {
    const dependents = listColumnDependents(fields, table, key);
    if (dependents.length > 0) return reportDependents(label, dependents);
    const options = { title: t('columns.deleteTitle', { label }), confirmLabel: t('common:actions.delete') };
    if (!(await confirmAction({ ...options, isDestructive: true }))) return;
    onChange(columns.filter((other) => other.key !== key));
    onClose();
  }

  return (
    <Sheet
      isOpen={column !== undefined}
      onClose={onClose}
      title={column && getFieldTypeName(column.type)}
      subtitle={column && t('columns.position', { number: index + 1, total: columns.length })}
      footer={
        column && (
          <View className="flex-row items-center gap-2 pt-2">
            <MoveButtons
              index={index}
              itemCount={columns.length}
              onMove={(toIndex) => onChange(moveItem(columns, index, toIndex))}
            />
            <IconButton
              icon="delete"
              tone="danger"
              label={t('common:actions.delete')}
              isDisabled={columns.length === 1}
              onPress={() => deleteColumn(column)}
            />
            <Button label={t('common:actions.done')} onPress={onClose} className="ml-1 flex-1 px-2" />
          </View>
        )
      }
    >
      {column && <ColumnProperties key={column.key} column={column} columns={columns} onChange={onChange} />}
    </Sheet>
  );
}
