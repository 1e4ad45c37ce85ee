import { without } from 'es-toolkit';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraRecoveryContext } from '@/hooks/attachments/use-camera-recovery';
import { useInputImages } from '@/hooks/attachments/use-input-images';
import { MAX_PHOTO_COUNT } from '@/lib/fields/field-types/photo';
import { createId } from '@/lib/platform/ids';
import {
  convertPhoto,
  exceedsPixelLimit,
  MAX_MEGAPIXEL_COUNT,
  type PhotoSource,
  type PickedPhoto,
  pickPhotos,
  requestPhotoPermission,
} from '@/lib/platform/photos';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { deleteCameraRequest } from '@/stores/camera-request-store';
import { confirmAction } from '@/stores/confirmation-store';

type PhotoListOptions = {
  fieldKey: string;
  attachmentIds: string[];
  onChange: (attachmentIds: string[]) => void;
  registerTask?: (task: Promise<void>) => void;
};

/** Adds and removes the photos of one input. Neither may be called while `convertingCount` is above zero. */
export function usePhotoList({ fieldKey, attachmentIds, onChange, registerTask }: PhotoListOptions) {
  const { t } = useTranslation(['fields', 'common']);
  const { saveImage, releaseImage } = useInputImages();
  const prepareRecovery = useContext(CameraRecoveryContext);
  const [convertingCount, setConvertingCount] = useState(0);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  /** Converts one photo at a time to bound memory, and reports each at once so that the draft has it. */
  async function storePhotos(photos: PickedPhoto[]) {
    let currentIds = attachmentIds;
    for (const [index, photo] of photos.entries()) {
      setConvertingCount(photos.length - index);
      try {
        currentIds = [...currentIds, await saveImage(await convertPhoto(photo))];
        onChange(currentIds);
      } catch {
        setErrorMessage(t('photo.addFailed'));
      }
    }
    setConvertingCount(0);
  }

  function applyLimits(photos: PickedPhoto[], freeSlotCount: number): PickedPhoto[] {
    if (photos.length > freeSlotCount) setErrorMessage(t('issues.tooManyPhotos', { limit: MAX_PHOTO_COUNT }));
    if (photos.some(exceedsPixelLimit)) setErrorMessage(t('photo.tooLarge', { limit: MAX_MEGAPIXEL_COUNT }));
    return photos.filter((photo) => !exceedsPixelLimit(photo)).slice(0, freeSlotCount);
  }

  async function takePhoto(): Promise<PickedPhoto[]> {
    const attachmentId = createId();
    await prepareRecovery(attachmentId, { [fieldKey]: [...attachmentIds, attachmentId] });
    return pickPhotos('camera', 1).finally(() => deleteCameraRequest().catch(logCacheError));
  }

  async function addPhotos(source: PhotoSource) {
    const freeSlotCount = MAX_PHOTO_COUNT - attachmentIds.length;
    setErrorMessage(undefined);
    try {
      const isGranted = await requestPhotoPermission(source);
      setIsCameraDenied(!isGranted);
      if (!isGranted) return;
      const photos = await (source === 'camera' ? takePhoto() : pickPhotos(source, freeSlotCount));
      const task = storePhotos(applyLimits(photos, freeSlotCount));
      registerTask?.(task);
    } catch {
      setErrorMessage(t('photo.addFailed'));
    }
  }

  async function removePhoto(attachmentId: string) {
    const options = { title: t('photo.removeTitle'), confirmLabel: t('common:actions.remove'), isDestructive: true };
    if (!(await confirmAction(options))) return;
    setErrorMessage(undefined);
    onChange(without(attachmentIds, attachmentId));
    releaseImage(attachmentId);
  }

  return { addPhotos, removePhoto, convertingCount, isCameraDenied, errorMessage };
}
