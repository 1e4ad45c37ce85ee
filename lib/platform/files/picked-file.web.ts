import type { DocumentPickerAsset } from 'expo-document-picker';

export function readPickedFile({ file, uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  if (!file) throw new Error(`The document picker returned no File for uri=${uri}.`);
  URL.revokeObjectURL(uri);
  return file.arrayBuffer();
}
