import { toString as renderQrCode } from 'qrcode';

/** Returns SVG markup that fills its container, including the quiet zone of four modules. */
export function buildQrSvg(text: string): Promise<string> {
  return renderQrCode(text, { type: 'svg', margin: 4 });
}
