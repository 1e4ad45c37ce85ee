import { useTranslation } from 'react-i18next';

import { QrCamera } from '@/components/qr/qr-camera';
import { Banner } from '@/components/ui/feedback/banner';
import { useCodeLookup } from '@/hooks/lookup-tables/use-code-lookup';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { getErrorMessage } from '@/lib/api/errors';
import type { Process } from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';

type ReferenceScannerProps = {
  title: string;
  table: Process;
  isActive: boolean;
  onSelect: (recordId: string) => void;
  onClose: () => void;
};

/** Stays open, with the reason, until a code identifies exactly one record of `table`. */
export function ReferenceScanner({ table, onSelect, ...cameraProps }: ReferenceScannerProps) {
  const { t } = useTranslation(['lists', 'qr']);
  const lookup = useCodeLookup(table);
  const isIncomplete = !useIsOnline() && !table.isAvailableOffline;
  const noMatchMessage = t(isIncomplete ? 'scanner.noOfflineMatch' : 'scanner.noMatch', { name: table.name });

  function handleScan(code: string) {
    lookup.mutate(code, {
      onSuccess: ([recordId, otherId]) => (recordId && !otherId ? onSelect(recordId) : triggerHaptic('error')),
    });
  }

  return (
    <QrCamera entryHelp={t('scanner.entryHelp')} onScan={handleScan} {...cameraProps}>
      {lookup.isPending && <Banner icon="search" message={t('qr:scanner.lookupPending')} />}
      {lookup.error && <Banner tone="danger" message={getErrorMessage(lookup.error)} />}
      {lookup.data && lookup.data.length !== 1 && (
        <Banner tone="warning" message={lookup.data.length === 0 ? noMatchMessage : t('scanner.ambiguous')} />
      )}
    </QrCamera>
  );
}
