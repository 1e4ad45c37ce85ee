import { useTranslation } from 'react-i18next';

import { QrSheet } from '@/components/qr/codes/qr-sheet';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Process } from '@/lib/api/generated';

/** The code that opens a new form of `process`. Null closes the sheet. */
export function StartQrSheet({ process, onClose }: { process: Process | null; onClose: () => void }) {
  const { t } = useTranslation('qr');
  const { workspace } = useSnapshot();
  const { id = '', name = '' } = process ?? {};

  return (
    <QrSheet
      isOpen={process !== null}
      onClose={onClose}
      link={{ type: 'start', workspaceId: workspace.id, targetId: id }}
      title={name}
      subtitle={t('code.startHint')}
      caption={name}
    />
  );
}
