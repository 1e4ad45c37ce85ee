import type { ExportFile } from '@/lib/platform/files/export-file';

/** Safari reads the object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile({ name, mimeType, bytes }: ExportFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Downloads `file` if the browser cannot share it or refuses to. */
export async function shareFile(file: ExportFile): Promise<void> {
  const files = [new File([file.bytes], file.name, { type: file.mimeType })];
  if (!navigator.canShare?.({ files })) return downloadFile(file);
  try {
    await navigator.share({ files });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) downloadFile(file);
  }
}

export async function saveImage(image: ExportFile): Promise<boolean> {
  downloadFile(image);
  return true;
}
