import { getErrorMessage, parseApiError } from '@/lib/api/errors';
import { putPublicAttachment, submitPublicForm, type FieldDef } from '@/lib/api/generated';
import { deleteLocalAttachment, TRANSFER_TIMEOUT_MS } from '@/lib/attachments/attachments';
import { localImages } from '@/lib/attachments/device-images';
import { getAttachmentIds, type FieldValues } from '@/lib/fields/values';
import { i18n } from '@/lib/i18n/i18n';
import { storage } from '@/lib/platform/storage/device-storage';
import { draftFormat, type Draft } from '@/lib/sync/drafts';
import { VISITOR_DRAFT_PREFIX } from '@/lib/sync/storage-keys';

const getDraftKey = (token: string) => VISITOR_DRAFT_PREFIX + token;

/** A browser that denies storage has no draft. */
export async function loadVisitorDraft(token: string): Promise<Draft | null> {
  const [text] = await storage.readValues([getDraftKey(token)]).catch(() => []);
  return draftFormat.parse(text) ?? null;
}

export function saveVisitorDraft(token: string, draft: Draft): Promise<void> {
  return storage.writeEntries([[getDraftKey(token), draftFormat.serialize(draft)]]);
}

/** Never rejects, because a submission that the server has accepted must not appear to have failed. */
export async function deleteVisitorDraft(
  token: string,
  fields: readonly FieldDef[],
  values: FieldValues,
): Promise<void> {
  const imageDeletions = getAttachmentIds(fields, values).map(deleteLocalAttachment);
  await Promise.allSettled([storage.removeKeys([getDraftKey(token)]), ...imageDeletions]);
}

/** Uploads the images and then the values. The draft's `recordId` identifies the submission, so a retry is safe. */
export async function sendVisitorDraft(
  token: string,
  fields: readonly FieldDef[],
  { recordId, formVersionId, values }: Draft,
  onProgress: (ratio: number) => void,
): Promise<void> {
  const attachmentIds = getAttachmentIds(fields, values);
  for (const [index, attachmentId] of attachmentIds.entries()) {
    await putPublicAttachment({
      path: { token, attachmentId },
      body: await localImages.readBytes(attachmentId),
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress((index + progress) / attachmentIds.length),
    });
  }
  await submitPublicForm({ path: { token, submissionId: recordId }, body: { formVersionId, values } });
}

export function getSendErrorMessage(error: unknown): string {
  const { code, isNetworkError } = parseApiError(error);
  if (isNetworkError) return i18n.t('publicForms:visitor.notSent');
  return code === 'record_not_editable' ? i18n.t('publicForms:visitor.alreadyReceived') : getErrorMessage(error);
}
