import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QrLabel } from '@/components/qr/codes/qr-label';
import { ActionTile } from '@/components/ui/action-tile';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useLinkRevocation } from '@/hooks/public-forms/use-public-links';
import { useClipboard } from '@/hooks/ui/use-clipboard';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Process, PublicLink } from '@/lib/api/generated';
import { printHtml } from '@/lib/platform/files/printing';
import { canShareText, shareText } from '@/lib/platform/share-text';
import { buildPoster } from '@/lib/public-forms/poster';
import { confirmAction } from '@/stores/confirmation-store';
import { showErrorToast, showToast } from '@/stores/toast-store';

function LinkActions({ process, link, onClose }: { process: Process; link: PublicLink; onClose: () => void }) {
  const { t } = useTranslation(['publicForms', 'common', 'qr']);
  const { workspace } = useSnapshot();
  const copyText = useClipboard(t('link.copied'));
  const revocation = useLinkRevocation(process.id, link.id);
  const posterPrint = useMutation({
    async mutationFn() {
      const poster = await buildPoster({ workspaceName: workspace.name, processName: process.name, link });
      await printHtml(poster, compact([process.name, link.label]).join(' '));
    },
    onError: () => showToast({ tone: 'danger', message: t('qr:export.printFailed') }),
  });

  function finishRevocation() {
    onClose();
    showToast({ message: t('link.revoked') });
  }

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t('link.revokeTitle'),
      message: t('link.revokeMessage'),
      confirmLabel: t('link.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate(undefined, { onSuccess: finishRevocation, onError: showErrorToast });
  }

  return (
    <>
      <QrLabel value={link.url} caption={link.label ?? process.name} />
      <View className="flex-row gap-2">
        <ActionTile
          icon="print"
          label={t('link.print')}
          isLoading={posterPrint.isPending}
          onPress={posterPrint.mutate}
        />
        <ActionTile icon="link" label={t('link.copy')} onPress={() => copyText(link.url)} />
        {canShareText() && (
          <ActionTile
            icon="ios-share"
            label={t('common:actions.share')}
            onPress={() => shareText(link.url).catch(showErrorToast)}
          />
        )}
      </View>
      <Button variant="danger" label={t('link.revoke')} isLoading={revocation.isPending} onPress={confirmRevocation} />
    </>
  );
}

/** Null for `link` closes the sheet. */
export function LinkSheet({
  process,
  link,
  onClose,
}: {
  process: Process;
  link: PublicLink | null;
  onClose: () => void;
}) {
  const { t } = useTranslation('publicForms');
  return (
    <Sheet isOpen={link !== null} onClose={onClose} title={process.name} subtitle={t('link.hint')} isTitleCentered>
      {link && <LinkActions process={process} link={link} onClose={onClose} />}
    </Sheet>
  );
}
