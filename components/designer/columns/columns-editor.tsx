import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnSheet } from '@/components/designer/columns/column-sheet';
import type { RuleEditorProps } from '@/components/designer/rules/rule-editor-props';
import { getFieldIcon } from '@/components/fields/field-views';
import { IconTile } from '@/components/ui/icon-tile';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { findDefinition } from '@/lib/designer/field-comparison';
import { suggestFieldKey } from '@/lib/designer/field-keys';
import { getFieldTypeName, getInitialProperties, summarizeField } from '@/lib/fields/definitions';
import type { FieldType } from '@/lib/fields/field-handler';
import { COLUMN_TYPES } from '@/lib/fields/field-types';

const MAX_COLUMN_COUNT = 10;

export function ColumnsEditor({ editor, field, fields, error, onChange }: RuleEditorProps & { editor: FormEditor }) {
  const { t } = useTranslation('designer');
  const formatter = useFormatter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const columns = field.columns ?? [];

  /** A column's key is never shown and never changes, so the rules that read it need no update. */
  function addColumn(type: FieldType) {
    const label = getFieldTypeName(type);
    const key = suggestFieldKey({ label, type }, (candidate) => !findDefinition(columns, candidate));
    onChange({ columns: [...columns, { ...getInitialProperties(type), key, label, type }] });
    editor.selectColumn(key);
  }

  return (
    <FieldFrame label={t('columns.label')} error={error}>
      <ListGroup
        footnote={columns.length < MAX_COLUMN_COUNT ? undefined : t('columns.limit', { limit: MAX_COLUMN_COUNT })}
      >
        {columns.map((column) => {
          const label = column.label.trim() || t('canvas.untitled');
          return (
            <ListRow
              key={column.key}
              aria-label={t('columns.edit', { label })}
              title={label}
              subtitle={summarizeField(column, formatter)}
              leading={<IconTile icon={getFieldIcon(column.type)} tone="neutral" />}
              onPress={() => editor.selectColumn(column.key)}
            />
          );
        })}
        {columns.length < MAX_COLUMN_COUNT && (
          <ListRow
            aria-label={t('columns.add')}
            title={t('columns.add')}
            leading={<IconTile icon="add" />}
            hasChevron={false}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </ListGroup>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('columns.add')}
        actions={COLUMN_TYPES.map((type) => ({
          label: getFieldTypeName(type),
          icon: getFieldIcon(type),
          onPress: () => addColumn(type),
        }))}
      />
      <ColumnSheet
        table={field}
        fields={fields}
        column={findDefinition(columns, editor.selectedColumnKey)}
        onChange={(nextColumns) => onChange({ columns: nextColumns })}
        onClose={() => editor.selectColumn(null)}
      />
    </FieldFrame>
  );
}
