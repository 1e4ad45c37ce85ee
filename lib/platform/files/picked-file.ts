import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Reads and deletes the copy that the picker has made in the cache directory. */
export async function readPickedFile({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const file = new File(uri);
  const bytes = await file.arrayBuffer();
  file.delete();
  return bytes;
}
