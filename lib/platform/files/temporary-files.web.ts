/** The browser shares and downloads from memory, so it has no temporary files. */
export async function deleteTemporaryFiles(): Promise<void> {}

export async function deleteCachedFile(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}
