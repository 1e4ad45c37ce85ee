import { useTranslation } from 'react-i18next';

import { ADVANCED_FIELD_TYPES, getFieldIcon } from '@/components/fields/field-views';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { getFieldTypeName } from '@/lib/fields/definitions';
import type { FieldType } from '@/lib/fields/field-handler';

type AdvancedTypesMenuProps = { editor: FormEditor; isOpen: boolean; onClose: () => void };

export function AdvancedTypesMenu({ editor, isOpen, onClose }: AdvancedTypesMenuProps) {
  const { t } = useTranslation(['designer', 'fields']);
  const descriptions: Partial<Record<FieldType, string>> = t('fields:typeDescriptions', { returnObjects: true });

  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('palette.expand')}
      subtitle={t('palette.rulesHint')}
      actions={[
        ...ADVANCED_FIELD_TYPES.map((type) => ({
          label: getFieldTypeName(type),
          description: descriptions[type],
          icon: getFieldIcon(type),
          onPress: () => editor.addField(type),
        })),
        {
          label: t('calculation.label'),
          description: t('calculation.description'),
          icon: 'calculate',
          onPress: editor.addCalculatedField,
        },
      ]}
    />
  );
}
