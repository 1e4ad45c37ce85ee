import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ImageVariant, loadAttachmentUri } from '@/lib/attachments/attachments';

export function useAttachmentUri(attachmentId: string, variant: ImageVariant): UseQueryResult<string> {
  return useQuery({
    queryKey: ['attachments', attachmentId, variant],
    queryFn: ({ signal }) => loadAttachmentUri(attachmentId, variant, signal),
    // The file behind a URI is deleted after its upload, so a later screen must resolve the id again.
    gcTime: 0,
  });
}
