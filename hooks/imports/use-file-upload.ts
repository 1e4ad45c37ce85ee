import { useMutation } from '@tanstack/react-query';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';

import { getUploadErrorMessage, pickSpreadsheet, uploadSpreadsheet, type ImportTarget } from '@/lib/imports/upload';
import { triggerHaptic } from '@/lib/platform/haptics';
import { showErrorToast } from '@/stores/toast-store';

export type FileUpload = ReturnType<typeof useFileUpload>;

export function useFileUpload(target: ImportTarget) {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (asset: DocumentPickerAsset) => uploadSpreadsheet(asset, target, setProgress),
    onMutate: () => setProgress(0),
    onError: () => triggerHaptic('error'),
  });

  return {
    chooseFile: () => void pickSpreadsheet().then((asset) => asset && upload.mutate(asset), showErrorToast),
    pendingFileName: upload.isPending ? upload.variables.name : undefined,
    progress,
    errorMessage: upload.error && getUploadErrorMessage(upload.error),
    uploadedFile: upload.data,
  };
}
