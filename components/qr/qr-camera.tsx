import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraFallback } from '@/components/qr/camera-fallback';
import { CodeEntryForm, CodeEntrySheet } from '@/components/qr/code-entry';
import { Viewfinder } from '@/components/qr/viewfinder';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useCameraAccess } from '@/hooks/qr/use-camera-access';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { triggerHaptic } from '@/lib/platform/haptics';
import { configureQrDecoder } from '@/lib/platform/qr-decoder';
import { createScanFilter } from '@/lib/qr/scan-filter';

configureQrDecoder();

type QrCameraProps = {
  title: string;
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Discards scans while the preview runs, so that a code that stays in view is not reported afterwards. */
  isPaused?: boolean;
  /** Called once for each scanned code. */
  onScan: (code: string) => void;
  /** Called for a typed code. Defaults to `onScan`. */
  onEnter?: (code: string) => void;
  /** Adds a close button. */
  onClose?: () => void;
  /** Says what the manual entry accepts. */
  entryHelp?: string;
  /** Rendered under the header. */
  children?: ReactNode;
};

/** Fills a screen with a QR scanner, or with an explanation and manual entry if the camera cannot be used. */
export function QrCamera({
  title,
  isActive,
  isPaused,
  onScan,
  onEnter = onScan,
  onClose,
  entryHelp,
  children,
}: QrCameraProps) {
  const { t } = useTranslation(['fields', 'common']);
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const { status, requestAccess } = useCameraAccess();
  const [isNewScan] = useState(createScanFilter);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const hasFallback = status === 'denied' || hasMountError;
  const isCameraReady = status === 'granted' && !hasMountError;

  // On the web, CameraView keeps calling the handler of its first render.
  const handleCodeRef = useRef(onScan);
  useLayoutEffect(() => {
    handleCodeRef.current = (code) => {
      if (!code || isEntryOpen || !isActive || !isNewScan(code) || isPaused) return;
      triggerHaptic('success');
      onScan(code);
    };
  });

  function retryCamera() {
    setHasMountError(false);
    requestAccess();
  }

  return (
    <View className={hasFallback ? 'flex-1 bg-background' : 'flex-1 bg-black'}>
      {isActive && <StatusBar style={hasFallback ? 'auto' : 'light'} />}
      {isCameraReady && isActive && (
        <>
          <CameraView
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => handleCodeRef.current(data)}
            onMountError={() => setHasMountError(true)}
            style={StyleSheet.absoluteFill}
          />
          <View className="absolute inset-0 bg-black/30" />
        </>
      )}
      <View
        style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
        className={isWideLayout ? 'gap-2 px-10 pb-2 pt-6' : 'gap-2 px-4 py-2'}
      >
        <View className="min-h-11 flex-row items-center gap-2">
          <Text
            role="heading"
            variant="title"
            tone={hasFallback ? 'foreground' : 'white'}
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          {isCameraReady && (
            <IconButton
              variant={isTorchOn ? 'primary' : 'overlay'}
              icon="flashlight-on"
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          {onClose && (
            <IconButton
              variant={hasFallback ? 'plain' : 'overlay'}
              icon="close"
              label={t('common:actions.close')}
              onPress={onClose}
            />
          )}
        </View>
        {children}
      </View>
      {hasFallback ? (
        <CameraFallback reason={status === 'denied' ? 'denied' : 'unavailable'} onRetry={retryCamera}>
          <CodeEntryForm help={entryHelp} onSubmit={onEnter} />
        </CameraFallback>
      ) : (
        <Viewfinder onTypeCode={() => setIsEntryOpen(true)} />
      )}
      <CodeEntrySheet isOpen={isEntryOpen} onClose={() => setIsEntryOpen(false)} help={entryHelp} onSubmit={onEnter} />
    </View>
  );
}
