import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FieldActions } from '@/components/designer/properties/field-actions';
import { FieldProperties } from '@/components/designer/properties/field-properties';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/layout';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { ScrollToViewContext, useScrollContainer } from '@/hooks/ui/scrolling/use-scroll-container';
import { IsOnCardContext } from '@/hooks/ui/use-surface-class-name';
import type { Process } from '@/lib/api/generated';
import { getFieldTypeName } from '@/lib/fields/definitions';

/** The properties in the wide layout. */
export function PropertiesPanel({ process, editor }: { process: Process; editor: FormEditor }) {
  const { t } = useTranslation('designer');
  const field = editor.selectedField;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useScrollContainer(scrollViewRef, contentRef);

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
            ref={scrollViewRef}
            bottomOffset={3 * GUTTER}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={contentRef} collapsable={false} className="p-4">
              <ScrollToViewContext value={scrollToView}>
                <FieldProperties process={process} editor={editor} field={field} />
              </ScrollToViewContext>
            </View>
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
