import { Directory, File, Paths } from 'expo-file-system';

import type { ExportFile } from '@/lib/platform/files/export-file';

const getDirectory = () => new Directory(Paths.cache, 'exports');

/** Returns the file's URI. The file outlives the call, because the receiving app may read it later. */
export function writeTemporaryFile({ name, bytes }: ExportFile): string {
  const file = new File(getDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export async function deleteTemporaryFiles(): Promise<void> {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

/** Ignores a `uri` outside the cache directory, which may be the user's own file. */
export async function deleteCachedFile(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
