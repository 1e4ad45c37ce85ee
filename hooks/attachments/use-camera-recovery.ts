import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { createContext, useEffect } from 'react';

import type { FieldValues } from '@/lib/fields/values';
import type { Draft } from '@/lib/sync/drafts';
import { recoverCameraPhoto, saveCameraRequest } from '@/stores/camera-request-store';
import { showErrorToast } from '@/stores/toast-store';

/** `changedValues` are the values of the enclosing form that will name `attachmentId`. */
type PrepareRecovery = (attachmentId: string, changedValues: FieldValues) => Promise<void>;

/** Called before the camera opens. A form without a draft has nothing to recover a photo into. */
export const CameraRecoveryContext = createContext<PrepareRecovery>(async () => {});

/** Returns the value of CameraRecoveryContext for the form of the current route. */
export function useCameraRecovery(draftId: string, getDraft: () => Draft): PrepareRecovery {
  const pathname = usePathname();
  const params = useLocalSearchParams<Record<string, string>>();

  return (attachmentId, changedValues) => {
    const draft = getDraft();
    const href = `${pathname}?${new URLSearchParams(params)}`;
    return saveCameraRequest({
      href,
      draftId,
      attachmentId,
      draft: { ...draft, values: { ...draft.values, ...changedValues } },
    });
  };
}

/** Opens the form again whose photo was being taken when Android killed the app. */
export function useInterruptedForm(): void {
  useEffect(() => {
    recoverCameraPhoto().then((href) => href && router.push(href), showErrorToast);
  }, []);
}
