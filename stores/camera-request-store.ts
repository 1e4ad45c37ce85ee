// Android may kill the app while the system's camera is open, and then delivers the photo to the next launch.
import { Platform } from 'react-native';
import { z } from 'zod';

import { localImages } from '@/lib/attachments/device-images';
import { convertPhoto, takePendingPhoto } from '@/lib/platform/photos';
import { storage } from '@/lib/platform/storage/device-storage';
import { defineStorageFormat } from '@/lib/platform/storage/storage-format';
import { draftSchema, type Draft } from '@/lib/sync/drafts';
import { getCameraRequestKey } from '@/lib/sync/storage-keys';
import { loadDraft, saveDraft } from '@/stores/draft-store';
import { showErrorToast } from '@/stores/toast-store';
import { useWorkspaceStore } from '@/stores/workspace-store';

const requestSchema = z.object({
  /** The route of the form. */
  href: z.string(),
  draftId: z.string(),
  /** The draft as it will be once `attachmentId` has its photo. */
  draft: draftSchema,
  attachmentId: z.string(),
});
const requestFormat = defineStorageFormat(1, requestSchema);

function findRequestKey(): string | undefined {
  const { scope } = useWorkspaceStore.getState();
  return Platform.OS === 'android' && scope ? getCameraRequestKey(scope) : undefined;
}

export async function saveCameraRequest(request: z.infer<typeof requestSchema>): Promise<void> {
  const key = findRequestKey();
  if (key) await storage.writeEntries([[key, requestFormat.serialize(request)]]);
}

export async function deleteCameraRequest(): Promise<void> {
  const key = findRequestKey();
  if (key) await storage.removeKeys([key]);
}

/** Adds the photo of an interrupted request to its draft, and returns the route of its form. */
export async function recoverCameraPhoto(): Promise<string | undefined> {
  const key = findRequestKey();
  const [text] = key ? await storage.readValues([key]) : [];
  const request = requestFormat.parse(text);
  if (!request) return undefined;

  await deleteCameraRequest();
  const photo = await takePendingPhoto();
  if (!photo) return undefined;

  await localImages.writeBase64(request.attachmentId, await convertPhoto(photo));
  await saveDraft(request.draftId, request.draft);
  return request.href;
}

/** Android restarts an app that a link had opened at that link, so a form can be the first screen. */
export async function loadRecoveredDraft(draftId: string): Promise<Draft | null> {
  await recoverCameraPhoto().catch(showErrorToast);
  return loadDraft(draftId);
}
