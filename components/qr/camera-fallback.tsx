import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

/** Keeps the button under the focused input above the keyboard. */
const KEYBOARD_OFFSET = 120;

type CameraFallbackProps = { reason: 'denied' | 'unavailable'; onRetry: () => void; children: ReactNode };

/** Explains why there is no camera preview, above the manual entry in `children`. */
export function CameraFallback({ reason, onRetry, children }: CameraFallbackProps) {
  const { t } = useTranslation(['fields', 'common']);
  const [hasBrowserInstructions, setHasBrowserInstructions] = useState(false);

  function openSettings() {
    if (Platform.OS === 'web') {
      // A page cannot open the browser's settings, but it can repeat a prompt that was only dismissed.
      setHasBrowserInstructions(true);
      onRetry();
    } else {
      void Linking.openSettings();
    }
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
    >
      <View className="w-full max-w-[480px] gap-8 self-center px-4 pb-20 pt-4">
        <View className="items-center gap-2">
          <IconTile icon="no-photography" size="hero" className="mb-3" />
          <Text role="heading" aria-level={2} variant="subheading" className="text-center">
            {t(`camera.${reason}Title`)}
          </Text>
          <Text variant="secondary" tone="muted" className="mb-3 px-4 text-center">
            {t(`camera.${reason}Message`)}
          </Text>
          {reason === 'denied' ? (
            <Button variant="tinted" icon="settings" label={t('camera.openSettings')} onPress={openSettings} />
          ) : (
            <Button variant="tinted" icon="refresh" label={t('common:actions.retry')} onPress={onRetry} />
          )}
        </View>
        {hasBrowserInstructions && <Banner message={t('camera.browserSettings')} />}
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
