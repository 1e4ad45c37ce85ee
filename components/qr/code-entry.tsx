import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/inputs/text-field';
import { SheetHeader } from '@/components/ui/sheets/sheet-header';
import { SheetModal } from '@/components/ui/sheets/sheet-modal';
import { SheetScrollView } from '@/components/ui/sheets/sheet-scroll-view';
import { useModalStack } from '@/hooks/ui/sheets/use-modal-stack';

type CodeEntryProps = { help?: string; onSubmit: (code: string) => void };

export function CodeEntryForm({ help, onSubmit, autoFocus }: CodeEntryProps & { autoFocus?: boolean }) {
  const { t } = useTranslation(['fields', 'common']);
  const [text, setText] = useState('');
  const code = text.trim();

  function submitCode() {
    if (code) onSubmit(code);
  }

  return (
    <View className="gap-3">
      <TextField
        label={t('camera.code')}
        help={help}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
      <Button label={t('common:actions.continue')} isDisabled={!code} onPress={submitCode} />
    </View>
  );
}

/** Calls `onSubmit` after the sheet is dismissed, so that it may navigate. */
export function CodeEntrySheet({
  isOpen,
  onClose,
  help,
  onSubmit,
}: CodeEntryProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('fields');
  const id = useId();
  const runAfterDismissal = useModalStack((state) => state.runAfterDismissal);
  const title = t('camera.entryTitle');

  function submitCode(code: string) {
    runAfterDismissal(id, () => onSubmit(code));
    onClose();
  }

  return (
    <SheetModal id={id} isOpen={isOpen} onClose={onClose} label={title} header={<SheetHeader title={title} />}>
      <SheetScrollView>
        <CodeEntryForm autoFocus help={help} onSubmit={submitCode} />
      </SheetScrollView>
    </SheetModal>
  );
}
