import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useReferenceTitles } from '@/hooks/lookup-tables/use-reference-titles';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { ProcessRecord } from '@/lib/api/generated';
import { loadAttachmentDataUrl } from '@/lib/attachments/attachments';
import { buildRecordPage } from '@/lib/exports/record-page';
import { RECORD_PAGE_MARGIN } from '@/lib/exports/record-page-styles';
import { getAttachmentIds } from '@/lib/fields/values';
import { printHtml } from '@/lib/platform/files/printing';
import { getFormFields } from '@/lib/snapshots/lookups';
import { showToast } from '@/stores/toast-store';

/** Offline, a device may have only the thumbnail, or neither image. The page then says so. */
function findImageUrl(attachmentId: string): Promise<string | undefined> {
  return loadAttachmentDataUrl(attachmentId, 'full')
    .catch(() => loadAttachmentDataUrl(attachmentId, 'thumbnail'))
    .catch(() => undefined);
}

/** Renders the record to a PDF on the device. */
export function useRecordPrint(record: ProcessRecord, title: string) {
  const { t } = useTranslation('qr');
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const fields = getFormFields(snapshot, record.formVersionId);
  const previousValues = record.history.flatMap(({ valueChanges }) =>
    valueChanges.map(({ key, oldValue }) => ({ [key]: oldValue })),
  );
  const titlesByRecordId = useReferenceTitles(fields, [record.values, ...previousValues]);

  return useMutation({
    async mutationFn() {
      const attachmentIds = getAttachmentIds(fields, record.values);
      const imageEntries = await Promise.all(attachmentIds.map(async (id) => [id, await findImageUrl(id)]));
      const page = await buildRecordPage({
        record,
        snapshot,
        formatter,
        titlesByRecordId,
        imageUrlById: Object.fromEntries(imageEntries),
      });
      await printHtml(page, `${record.recordNumber} ${title}`, { margin: RECORD_PAGE_MARGIN });
    },
    onError: () => showToast({ tone: 'danger', message: t('export.printFailed') }),
  });
}
