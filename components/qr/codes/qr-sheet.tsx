import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { QrLabel } from '@/components/qr/codes/qr-label';
import { ActionTile } from '@/components/ui/action-tile';
import { Banner } from '@/components/ui/feedback/banner';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheets/sheet';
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
          <ActionTile
            key={action}
            icon={icon}
            label={t(`export.${action}`)}
            isLoading={pendingAction === action}
            isDisabled={pendingAction !== undefined}
            onPress={() => startExport(action)}
          />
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
