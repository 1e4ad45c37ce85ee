import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldEditorProps } from '@/components/designer/properties/field-properties';
import { IconButton } from '@/components/ui/icon-button';
import { moveItem } from '@/lib/ui/move-item';

export function FieldActions({ editor, field }: FieldEditorProps) {
  const { t } = useTranslation();
  const { draft } = editor;
  const index = draft.fields.indexOf(field);

  function moveField(toIndex: number) {
    editor.setDraft({ ...draft, fields: moveItem(draft.fields, index, toIndex) });
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="arrow-upward"
        label={t('actions.moveUp')}
        isDisabled={index === 0}
        onPress={() => moveField(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        label={t('actions.moveDown')}
        isDisabled={index === draft.fields.length - 1}
        onPress={() => moveField(index + 1)}
      />
      <IconButton icon="content-copy" label={t('actions.duplicate')} onPress={() => editor.duplicateField(field)} />
      <IconButton icon="delete" tone="danger" label={t('actions.delete')} onPress={() => editor.deleteField(field)} />
    </View>
  );
}
