import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QrSheet } from '@/components/qr/codes/qr-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { LocalRecord } from '@/lib/records/local-record';
import { findProcess } from '@/lib/snapshots/lookups';

export function RecordQrButton({ record, title }: { record: LocalRecord; title: string }) {
  const { t } = useTranslation('qr');
  const process = findProcess(useSnapshot(), record.processId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="qr-code-2" label={t('code.button')} onPress={() => setIsOpen(true)} />
      <QrSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        link={{ type: 'record', workspaceId: record.workspaceId, targetId: record.id }}
        title={title}
        subtitle={t(record.recordNumber ? 'code.recordHint' : 'code.pendingHint')}
        caption={record.recordNumber || (process?.name ?? '')}
      />
    </>
  );
}
