import { getAttachment, getAttachmentThumbnail, putAttachment } from '@/lib/api/generated';
import { downloadedImages, localImages } from '@/lib/attachments/device-images';
import { encodeBase64 } from '@/lib/platform/files/base64';
import { createId } from '@/lib/platform/ids';

/** On a weak connection an image takes longer than the client's default timeout. */
export const TRANSFER_TIMEOUT_MS = 120_000;

const PNG_FIRST_BYTE = 0x89;

const DOWNLOAD_REQUESTS = { full: getAttachment, thumbnail: getAttachmentThumbnail };

export type ImageVariant = keyof typeof DOWNLOAD_REQUESTS;

const getCacheName = (attachmentId: string, variant: ImageVariant) => `${attachmentId}-${variant}`;

/** Stores the image on the device and returns its new attachment id. */
export async function saveLocalAttachment(base64: string): Promise<string> {
  const attachmentId = createId();
  await localImages.writeBase64(attachmentId, base64);
  return attachmentId;
}

export function deleteLocalAttachment(attachmentId: string): Promise<void> {
  return localImages.deleteImage(attachmentId);
}

/**
 * Uploads the local file of `attachmentId`, reporting a ratio from 0 to 1 to `onProgress`. Repeating it is safe.
 * It does nothing if the device has no such file, as for a photo that a record already had before an edit.
 */
export async function uploadAttachment(
  workspaceId: string,
  attachmentId: string,
  onProgress?: (ratio: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  const bytes = await localImages.readBytes(attachmentId);
  if (!bytes) return;
  await putAttachment({
    path: { attachmentId },
    query: { workspaceId },
    body: bytes,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    signal,
  });
}

/** Returns a URI on the device for the image, which is downloaded first unless it is local or cached. */
export async function loadAttachmentUri(
  attachmentId: string,
  variant: ImageVariant,
  signal?: AbortSignal,
): Promise<string> {
  const cacheName = getCacheName(attachmentId, variant);
  const storedUri = (await localImages.findUri(attachmentId)) ?? (await downloadedImages.findUri(cacheName));
  if (storedUri) return storedUri;

  const { data } = await DOWNLOAD_REQUESTS[variant]({
    path: { attachmentId },
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
  });
  await downloadedImages.writeBytes(cacheName, data as ArrayBuffer);
  const downloadedUri = await downloadedImages.findUri(cacheName);
  if (!downloadedUri) throw new Error(`The image cache was cleared while loading attachmentId=${attachmentId}.`);
  return downloadedUri;
}

/** Returns the image for a printed page, which on iOS cannot load a file from the device. */
export async function loadAttachmentDataUrl(attachmentId: string, variant: ImageVariant): Promise<string> {
  await loadAttachmentUri(attachmentId, variant);
  const buffer =
    (await localImages.readBytes(attachmentId)) ??
    (await downloadedImages.readBytes(getCacheName(attachmentId, variant)));
  if (!buffer) throw new Error(`The file of attachmentId=${attachmentId} was deleted while it was loading.`);
  const bytes = new Uint8Array(buffer);
  return `data:image/${bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpeg'};base64,${encodeBase64(bytes)}`;
}

export function clearDownloadedImages(): Promise<void> {
  return downloadedImages.deleteAllImages();
}
