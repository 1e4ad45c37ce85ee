import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignaturePad } from '@/components/attachments/signature-pad';
import type { SignaturePadHandle } from '@/components/attachments/signature-pad-props';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useGuardedClose } from '@/hooks/ui/sheets/use-guarded-close';

type SignatureSheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Receives a PNG. If it rejects, the sheet stays open with the strokes. */
  onSave: (base64: string) => Promise<void>;
};

/** The pad is in a sheet because, inside the form, a stroke would compete with scrolling. */
export function SignatureSheet({ title, isOpen, onClose, onSave }: SignatureSheetProps) {
  const { t } = useTranslation(['fields', 'common']);
  const padRef = useRef<SignaturePadHandle>(null);
  const [status, setStatus] = useState<'empty' | 'drawn' | 'saving' | 'failed'>('empty');
  const requestClose = useGuardedClose(status !== 'empty', closeSheet);

  function closeSheet() {
    onClose();
    setStatus('empty');
  }

  function clearStrokes() {
    padRef.current?.clearStrokes();
    setStatus('empty');
  }

  function captureImage() {
    setStatus('saving');
    padRef.current?.captureImage();
  }

  function saveImage(dataUrl: string) {
    onSave(dataUrl.slice(dataUrl.indexOf(',') + 1)).then(closeSheet, () => setStatus('failed'));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      title={title}
      subtitle={t('signature.hint')}
      isScrollable={false}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="neutral"
            label={t('common:actions.clear')}
            isDisabled={status === 'empty'}
            onPress={clearStrokes}
            className="grow"
          />
          <Button
            label={t('common:actions.done')}
            isDisabled={status === 'empty'}
            isLoading={status === 'saving'}
            onPress={captureImage}
            className="grow-[3]"
          />
        </View>
      }
    >
      {status === 'failed' && <Banner tone="danger" message={t('signature.saveFailed')} />}
      <View
        role="img"
        aria-label={t('signature.pad')}
        className="h-56 shrink overflow-hidden rounded-card border border-border bg-white"
      >
        <SignaturePad
          ref={padRef}
          onStrokeEnd={() => setStatus('drawn')}
          onEmpty={() => setStatus('empty')}
          onCapture={saveImage}
        />
        <View className="pointer-events-none absolute inset-x-6 bottom-12 h-px bg-black/20" />
      </View>
    </Sheet>
  );
}
