import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { decodeBase64 } from '@/lib/platform/files/base64';
import { buildFileName } from '@/lib/platform/files/export-file';
import { printHtml } from '@/lib/platform/files/printing';
import { saveImage, shareFile } from '@/lib/platform/files/sharing';
import { captureQrImage } from '@/lib/platform/qr-image';
import type { QrLink } from '@/lib/qr/links';
import { buildPrintPage } from '@/lib/qr/print-page';
import { showToast } from '@/stores/toast-store';

export type QrExportAction = 'share' | 'save' | 'print';

/** `caption` is part of the image, and `title` heads the sheet and the printed page. */
export type QrContent = { link: QrLink; title: string; caption: string };

/** Shares, saves or prints the view in `labelRef`. */
export function useQrExport(labelRef: RefObject<View | null>, { link, title, caption }: QrContent) {
  const { t } = useTranslation('qr');
  const { workspace } = useSnapshot();

  /** Returns false if the user denied a permission. */
  async function exportLabel(action: QrExportAction): Promise<boolean> {
    if (!labelRef.current) throw new Error(`labelRef is not mounted for action=${action}.`);
    const imageBase64 = await captureQrImage(labelRef.current);
    const image = { name: buildFileName(caption, 'png'), mimeType: 'image/png', bytes: decodeBase64(imageBase64) };

    if (action === 'save') return saveImage(image);
    if (action === 'share') {
      await shareFile(image);
    } else {
      const instruction = t(`print.${link.type}`);
      await printHtml(buildPrintPage({ overline: workspace.name, title, instruction, imageBase64 }), caption);
    }
    return true;
  }

  const mutation = useMutation({
    mutationFn: exportLabel,
    onSuccess(isExported, action) {
      if (isExported && action === 'save') showToast({ message: t('export.saved') });
    },
    onError: (_, action) => showToast({ tone: 'danger', message: t(`export.${action}Failed`) }),
  });

  return {
    startExport: mutation.mutate,
    pendingAction: mutation.isPending ? mutation.variables : undefined,
    isPermissionDenied: mutation.data === false,
  };
}
