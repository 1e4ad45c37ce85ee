import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldEditorProps } from '@/components/designer/properties/field-properties';
import { MoveButtons } from '@/components/designer/properties/move-buttons';
import { IconButton } from '@/components/ui/icon-button';

export function FieldActions({ editor, field }: FieldEditorProps) {
  const { t } = useTranslation();
  const { draft } = editor;
  const index = draft.fields.indexOf(field);

  return (
    <View className="flex-row items-center gap-2">
      <MoveButtons
        index={index}
        itemCount={draft.fields.length}
        onMove={(toIndex) => editor.moveField(index, toIndex)}
      />
      <IconButton icon="content-copy" label={t('actions.duplicate')} onPress={() => editor.duplicateField(field)} />
      <IconButton icon="delete" tone="danger" label={t('actions.delete')} onPress={() => editor.deleteField(field)} />
    </View>
  );
}
