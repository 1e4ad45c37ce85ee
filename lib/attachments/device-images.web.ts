import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import type { ImageStore } from '@/lib/attachments/image-store';
import { decodeBase64 } from '@/lib/platform/files/base64';

function createImageStore(databaseName: string): ImageStore {
  const store = createStore(databaseName, 'images');
  const objectUrlsByName = new Map<string, string>();

  function revokeObjectUrl(name: string) {
    const objectUrl = objectUrlsByName.get(name);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByName.delete(name);
  }

  return {
    writeBase64: (name, base64) => set(name, decodeBase64(base64), store),
    writeBytes: (name, bytes) => set(name, bytes, store),
    readBytes: (name) => get<ArrayBuffer>(name, store),
    async findUri(name) {
      const bytes = await get<ArrayBuffer>(name, store);
      if (!bytes) return undefined;
      if (!objectUrlsByName.has(name)) objectUrlsByName.set(name, URL.createObjectURL(new Blob([bytes])));
      return objectUrlsByName.get(name);
    },
    listNames: () => keys<string>(store),
    async deleteImage(name) {
      await del(name, store);
      revokeObjectUrl(name);
    },
    async deleteAllImages() {
      await clear(store);
      for (const name of objectUrlsByName.keys()) revokeObjectUrl(name);
    },
  };
}

export const localImages = createImageStore('formlane-local-images');
export const downloadedImages = createImageStore('formlane-downloaded-images');
