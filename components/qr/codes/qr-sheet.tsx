import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { QrLabel } from '@/components/qr/codes/qr-label';
import { Banner } from '@/components/ui/feedback/banner';
import { Spinner } from '@/components/ui/feedback/spinner';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { useQrExport, type QrContent, type QrExportAction } from '@/hooks/qr/use-qr-export';
import { formatQrLink } from '@/lib/qr/links';

const EXPORT_BUTTONS: { action: QrExportAction; icon: IconName }[] = [
  { action: 'share', icon: 'ios-share' },
  { action: 'save', icon: 'download' },
  { action: 'print', icon: 'print' },
];

function QrSheetBody({ content }: { content: QrContent }) {
  const { t } = useTranslation(['qr', 'fields']);
  const labelRef = useRef<View>(null);
  const { startExport, pendingAction, isPermissionDenied } = useQrExport(labelRef, content);

  return (
    <>
      <QrLabel ref={labelRef} value={formatQrLink(content.link)} caption={content.caption} />
      {isPermissionDenied && (
        <Banner
          tone="warning"
          message={t('export.permissionDenied')}
          action={{ label: t('fields:camera.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      <View className="flex-row gap-2 pb-1">
        {EXPORT_BUTTONS.map(({ action, icon }) => (
          <Pressable
            key={action}
            aria-label={t(`export.${action}`)}
            disabled={pendingAction !== undefined}
            onPress={() => startExport(action)}
            className="flex-1 items-center gap-1.5 rounded-card bg-inset px-1 py-3"
          >
            <View className="h-7 justify-center">
              {pendingAction === action ? <Spinner /> : <Icon name={icon} size={26} tone="accent" />}
            </View>
            <Text variant="label" maxFontSizeMultiplier={1.3} className="text-center">
              {t(`export.${action}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}

type QrSheetProps = QrContent & { subtitle: string; isOpen: boolean; onClose: () => void };

export function QrSheet({ subtitle, isOpen, onClose, ...content }: QrSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={content.title} subtitle={subtitle} isTitleCentered>
      <QrSheetBody content={content} />
    </Sheet>
  );
}
