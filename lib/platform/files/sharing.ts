import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { ExportFile } from '@/lib/platform/files/export-file';
import { writeTemporaryFile } from '@/lib/platform/files/temporary-files';

/** Opens the share sheet. It also resolves if the user cancels. */
export async function shareFile(file: ExportFile): Promise<void> {
  await shareAsync(writeTemporaryFile(file), { mimeType: file.mimeType, dialogTitle: file.name });
}

/** Adds `image` to the photo library. Returns false if the user denies the write-only permission. */
export async function saveImage(image: ExportFile): Promise<boolean> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (granted) await Asset.create(writeTemporaryFile(image));
  return granted;
}
