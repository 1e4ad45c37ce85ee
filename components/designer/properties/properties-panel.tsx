import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FieldActions } from '@/components/designer/properties/field-actions';
import { FieldProperties } from '@/components/designer/properties/field-properties';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/layout';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { IsOnCardContext } from '@/hooks/ui/use-surface-class-name';
import type { Process } from '@/lib/api/generated';
import { getFieldTypeName } from '@/lib/fields/definitions';

/** The properties in the wide layout. */
export function PropertiesPanel({ process, editor }: { process: Process; editor: FormEditor }) {
  const { t } = useTranslation('designer');
  const field = editor.selectedField;

  return (
    <Card role="region" aria-label={t('properties.caption')} className="mb-4 w-[36%] min-w-[320px] overflow-hidden p-0">
      {field ? (
        <IsOnCardContext value>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 py-2.5">
            <Text role="heading" aria-level={2} variant="bodyStrong">
              {getFieldTypeName(field.definition.type)}
            </Text>
            <FieldActions editor={editor} field={field} />
          </View>
          <Divider />
          <KeyboardAwareScrollView
            key={field.id}
            bottomOffset={3 * GUTTER}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: GUTTER }}
          >
            <FieldProperties process={process} editor={editor} field={field} />
          </KeyboardAwareScrollView>
        </IsOnCardContext>
      ) : (
        <View className="flex-1 items-center justify-center gap-3 p-10">
          <IconTile icon="tune" tone="neutral" size="large" />
          <Text variant="secondary" tone="muted" className="text-center">
            {t('properties.empty')}
          </Text>
        </View>
      )}
    </Card>
  );
}
