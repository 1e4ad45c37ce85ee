import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getEncodingSamples, type TextEncoding } from '@/lib/imports/encodings';
import {
  getUploadErrorMessage,
  pickSpreadsheet,
  uploadSpreadsheet,
  type ImportTarget,
  type UploadSource,
} from '@/lib/imports/upload';
import { triggerHaptic } from '@/lib/platform/haptics';
import { showErrorToast } from '@/stores/toast-store';

export type FileUpload = ReturnType<typeof useFileUpload>;

export function useFileUpload(target: ImportTarget) {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (source: UploadSource) => uploadSpreadsheet(source, target, setProgress),
    // The variables hold the content of the file.
    gcTime: 0,
    onMutate: () => setProgress(0),
    onError: () => triggerHaptic('error'),
  });

  const encodingSamples = getEncodingSamples(upload.error);

  return {
    chooseFile: () => void pickSpreadsheet().then((source) => source && upload.mutate(source), showErrorToast),
    chooseEncoding: (encoding: TextEncoding) => upload.variables && upload.mutate({ ...upload.variables, encoding }),
    encodingSamples,
    pendingFileName: upload.isPending ? upload.variables.name : undefined,
    progress,
    errorMessage: upload.error && encodingSamples.length === 0 ? getUploadErrorMessage(upload.error) : undefined,
    uploadedFile: upload.data,
  };
}
