import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldActions } from '@/components/designer/properties/field-actions';
import { FieldProperties } from '@/components/designer/properties/field-properties';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheets/sheet';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import type { Process } from '@/lib/api/generated';
import { getFieldTypeName } from '@/lib/fields/definitions';

/** The properties in the phone layout. Edits apply to the draft at once, so dismissing the sheet loses nothing. */
export function PropertiesSheet({ process, editor }: { process: Process; editor: FormEditor }) {
  const { t } = useTranslation(['designer', 'common']);
  const { fields } = editor.draft;
  const field = editor.selectedField;
  const closeSheet = () => editor.selectField(null);

  return (
    <Sheet
      isOpen={field !== undefined}
      onClose={closeSheet}
      title={field && getFieldTypeName(field.definition.type)}
      subtitle={field && t('properties.position', { number: fields.indexOf(field) + 1, total: fields.length })}
      footer={
        field && (
          <View className="flex-row items-center gap-3 pt-2">
            <FieldActions editor={editor} field={field} />
            <Button label={t('common:actions.done')} onPress={closeSheet} className="flex-1 px-2" />
          </View>
        )
      }
    >
      {field && <FieldProperties key={field.id} process={process} editor={editor} field={field} />}
    </Sheet>
  );
}
