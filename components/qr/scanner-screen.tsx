import { useIsFocused } from 'expo-router';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlainValueSheet } from '@/components/qr/plain-value-sheet';
import { QrCamera } from '@/components/qr/qr-camera';
import { Banner } from '@/components/ui/feedback/banner';
import { ScreenBannerContext } from '@/components/ui/layout/screen-banner-context';
import { useCodeNavigation } from '@/hooks/qr/use-code-navigation';

export function ScannerScreen() {
  const { t } = useTranslation(['qr', 'common']);
  const isFocused = useIsFocused();
  const syncBanner = useContext(ScreenBannerContext);
  const [plainValue, setPlainValue] = useState<string | null>(null);
  const { openScannedCode, openTypedCode, isLookupPending } = useCodeNavigation(setPlainValue);

  return (
    <>
      <QrCamera
        title={t('common:tabs.scan')}
        isActive={isFocused}
        isPaused={plainValue !== null}
        entryHelp={t('scanner.entryHelp')}
        onScan={openScannedCode}
        onEnter={openTypedCode}
      >
        {syncBanner}
        {isLookupPending && <Banner icon="search" message={t('scanner.lookupPending')} />}
      </QrCamera>
      <PlainValueSheet value={plainValue} onClose={() => setPlainValue(null)} />
    </>
  );
}
