import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { deleteCachedFile } from '@/lib/platform/files/temporary-files';

/** Deletes the copy that the picker makes on iOS. On Android, `uri` is the user's own document. */
export async function readPickedFile({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const bytes = await new File(uri).arrayBuffer();
  await deleteCachedFile(uri);
  return bytes;
}
