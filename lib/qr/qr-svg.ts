import { toString as renderQrCode } from 'qrcode';

/** Returns SVG markup that fills its container, including the quiet zone of four modules. */
export function buildQrSvg(text: string): Promise<string> {
  // Every mask is valid. Scoring all eight would dominate the time for a sheet of labels.
  return renderQrCode(text, { type: 'svg', margin: 4, maskPattern: 0 });
}
