import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { deleteCachedFile } from '@/lib/platform/files/temporary-files';

export const MAX_MEGAPIXEL_COUNT = 64;

/** Small print on a photographed A4 page stays legible at this size. */
const MAX_EDGE_LENGTH = 2048;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'width' | 'height'>;

/** The system's library picker needs no permission. */
export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  return source === 'library' || (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

/** Returns an empty array if the user cancels. Browsers and some Android pickers ignore `selectionLimit`. */
export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PickedPhoto[]> {
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back })
      : await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: selectionLimit > 1, selectionLimit });
  return assets ?? [];
}

/** Returns the photo that the camera delivered after Android had killed the app. */
export async function takePendingPhoto(): Promise<PickedPhoto | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}

export function exceedsPixelLimit({ width, height }: PickedPhoto): boolean {
  return width * height > MAX_MEGAPIXEL_COUNT * 1_000_000;
}

/** Returns `photo` as an upright, reduced JPEG without metadata, in base64. The server cannot decode HEIC. */
export async function convertPhoto(
  { uri, width, height }: PickedPhoto,
  maxEdgeLength = MAX_EDGE_LENGTH,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgeLength) {
    context.resize(width > height ? { width: maxEdgeLength } : { height: maxEdgeLength });
  }
  // Both objects hold a decoded bitmap, which the garbage collector would free too late for a batch of photos.
  const image = await context.renderAsync().finally(() => context.release());
  const { base64, uri: convertedUri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => image.release());
  if (!base64) throw new Error(`The image manipulator returned no base64 data for uri=${uri}.`);
  // Both libraries leave a copy in the cache directory, which a sign-out would not remove.
  await Promise.allSettled([uri, convertedUri].map(deleteCachedFile));
  return base64;
}
