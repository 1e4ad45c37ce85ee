import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStore } from '@/lib/attachments/image-store';

/** `getRoot` is called for each access, because an iOS update moves the app's directories. */
function createImageStore(getRoot: () => Directory): ImageStore {
  const getDirectory = () => new Directory(getRoot(), 'attachments');
  const getFile = (name: string) => new File(getDirectory(), `${name}.image`);

  /** Writes through a temporary file, so that a terminated app leaves no partial image under `name`. */
  function writeFile(name: string, ...content: Parameters<File['write']>) {
    const temporaryFile = new File(getDirectory(), `${name}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(...content);
    temporaryFile.moveSync(getFile(name), { overwrite: true });
  }

  return {
    writeBase64: async (name, base64) => writeFile(name, base64, { encoding: 'base64' }),
    writeBytes: async (name, bytes) => writeFile(name, new Uint8Array(bytes)),
    async readBytes(name) {
      const file = getFile(name);
      return file.exists ? file.arrayBuffer() : undefined;
    },
    async findUri(name) {
      const file = getFile(name);
      return file.exists ? file.uri : undefined;
    },
    async listNames() {
      const directory = getDirectory();
      const fileNames = directory.exists ? directory.list().map((file) => file.name) : [];
      return fileNames.flatMap((fileName) => /^(.+)\.image$/.exec(fileName)?.[1] ?? []);
    },
    async deleteImage(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    async deleteAllImages() {
      const directory = getDirectory();
      if (directory.exists) directory.delete();
    },
  };
}

/** Images that the server may not have yet. The system never evicts them. */
export const localImages = createImageStore(() => Paths.document);
export const downloadedImages = createImageStore(() => Paths.cache);
