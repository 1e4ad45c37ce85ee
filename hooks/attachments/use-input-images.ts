import { useState } from 'react';

import { deleteLocalAttachment, saveLocalAttachment } from '@/lib/attachments/attachments';

type InputImages = {
  /** Stores the image on the device and returns its attachment id. */
  saveImage: (base64: string) => Promise<string>;
  /** Deletes the file only if this input created it, since a queued change may still name an older one. */
  releaseImage: (attachmentId: string) => void;
};

/** The files of one photo or signature input. */
export function useInputImages(): InputImages {
  const [createdIds] = useState(() => new Set<string>());

  return {
    async saveImage(base64) {
      const attachmentId = await saveLocalAttachment(base64);
      createdIds.add(attachmentId);
      return attachmentId;
    },
    releaseImage(attachmentId) {
      if (createdIds.delete(attachmentId)) void deleteLocalAttachment(attachmentId);
    },
  };
}
