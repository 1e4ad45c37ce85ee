import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentImage } from '@/components/attachments/attachment-image';
import { RemoveImageButton } from '@/components/attachments/remove-image-button';
import { SignatureSheet } from '@/components/attachments/signature-sheet';
import {
  type FieldDisplayProps,
  type FieldInputProps,
  type FieldView,
  getFrameProps,
} from '@/components/fields/field-view';
import { Icon } from '@/components/ui/icon';
import { FieldBox, FieldFrame } from '@/components/ui/inputs/field-frame';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useInputImages } from '@/hooks/attachments/use-input-images';
import { mergeClassNames } from '@/lib/ui/class-names';
import { confirmAction } from '@/stores/confirmation-store';

function SignatureInput({ field, value, onChange, error }: FieldInputProps<string>) {
  const { t } = useTranslation(['fields', 'common']);
  const { saveImage, releaseImage } = useInputImages();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function replaceSignature(attachmentId: string | null) {
    onChange(attachmentId);
    if (value) releaseImage(value);
  }

  async function removeSignature() {
    const options = {
      title: t('signature.removeTitle'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    };
    if (await confirmAction(options)) replaceSignature(null);
  }

  return (
    <FieldFrame {...getFrameProps(field, error)}>
      <View>
        <Pressable
          aria-label={`${field.label}: ${t(value ? 'values.signed' : 'signature.sign')}`}
          onPress={() => setIsSheetOpen(true)}
          className="rounded-field"
        >
          <FieldBox
            hasError={Boolean(error)}
            className={mergeClassNames('min-h-20 justify-center gap-2', value && 'bg-white px-10')}
          >
            {value ? (
              <AttachmentImage attachmentId={value} variant="full" contentFit="contain" className="h-14 flex-1" />
            ) : (
              <>
                <Icon name="draw" size={20} tone="accent" />
                <Text variant="bodyMedium" tone="accent" className="shrink">
                  {t('signature.sign')}
                </Text>
              </>
            )}
          </FieldBox>
        </Pressable>
        {value ? (
          <RemoveImageButton label={t('signature.remove')} onPress={removeSignature} className="right-0 top-0" />
        ) : null}
      </View>
      <SignatureSheet
        title={field.label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSave={async (base64) => replaceSignature(await saveImage(base64))}
      />
    </FieldFrame>
  );
}

function SignatureDisplay({ field, value }: FieldDisplayProps<string>) {
  const { t } = useTranslation('fields');
  return (
    <View
      accessible
      role="img"
      aria-label={`${field.label}: ${t('values.signed')}`}
      className="rounded-field bg-white px-2 py-1"
    >
      <AttachmentImage attachmentId={value} variant="full" contentFit="contain" className="h-12 w-32" />
    </View>
  );
}

export const signatureView: FieldView<string> = { icon: 'draw', Input: SignatureInput, Display: SignatureDisplay };
