import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Returns the QR code and the caption that `label` shows, as a PNG in base64. */
export function captureQrImage(label: View): Promise<string> {
  return captureRef(label, { format: 'png', result: 'base64' });
}
