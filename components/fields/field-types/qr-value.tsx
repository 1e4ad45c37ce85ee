import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type FieldInputProps,
  type FieldPropertiesProps,
  type FieldView,
  getFrameProps,
} from '@/components/fields/field-view';
import { DefaultInput, RangeInputs } from '@/components/fields/property-inputs';
import { QrCamera } from '@/components/qr/qr-camera';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/inputs/text-field';
import { FullScreenModal } from '@/components/ui/sheets/full-screen-modal';

function QrValueInput({ field, value, onChange, error, textInputRef }: FieldInputProps<string>) {
  const { t } = useTranslation('fields');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = () => setIsCameraOpen(false);

  function handleScan(code: string) {
    closeCamera();
    onChange(code);
  }

  return (
    <>
      <TextField
        ref={textInputRef}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={value ?? ''}
        onChangeText={onChange}
        trailing={
          <Button
            variant="plain"
            icon="qr-code-scanner"
            label={t('qrValue.scan')}
            onPress={() => setIsCameraOpen(true)}
          />
        }
        {...getFrameProps(field, error)}
      />
      <FullScreenModal isOpen={isCameraOpen} onClose={closeCamera} label={t('qrValue.scan')}>
        <QrCamera title={field.label} isActive={isCameraOpen} onScan={handleScan} onClose={closeCamera} />
      </FullScreenModal>
    </>
  );
}

function QrValueProperties(props: FieldPropertiesProps) {
  const { t } = useTranslation('fields');
  return (
    <>
      <RangeInputs labels={{ min: t('properties.minLength'), max: t('properties.maxLength') }} {...props} />
      <DefaultInput Input={QrValueInput} {...props} />
    </>
  );
}

export const qrValueView: FieldView<string> = { icon: 'qr-code', Input: QrValueInput, Properties: QrValueProperties };
