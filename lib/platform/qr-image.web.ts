import type { View } from 'react-native';

import { COLORS } from '@/constants/theme';

const CODE_SIZE = 1024;
const CAPTION_HEIGHT = 128;
const CAPTION_MAX_WIDTH = 920;
const CAPTION_FONT_SIZE = 68;

const getCaptionFont = (fontSize: number) => `${fontSize}px Inter-SemiBold, system-ui, sans-serif`;

function drawCaption(context: CanvasRenderingContext2D, caption: string): void {
  context.font = getCaptionFont(CAPTION_FONT_SIZE);
  const scale = Math.min(1, CAPTION_MAX_WIDTH / context.measureText(caption).width);
  context.font = getCaptionFont(CAPTION_FONT_SIZE * scale);
  context.fillStyle = COLORS.light.black;
  context.textAlign = 'center';
  context.textBaseline = 'top';
  context.fillText(caption, CODE_SIZE / 2, CODE_SIZE);
}

/** Redraws the label's SVG and caption. react-native-view-shot has only the monitor's resolution, too low to print. */
export async function captureQrImage(label: View): Promise<string> {
  const element = label as unknown as HTMLElement;
  const svg = element.querySelector('svg');
  const canvas = document.createElement('canvas');
  canvas.width = CODE_SIZE;
  canvas.height = CODE_SIZE + CAPTION_HEIGHT;
  const context = canvas.getContext('2d');
  if (!svg || !context) throw new Error('captureQrImage requires an <svg> in label and a 2D canvas context.');

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  context.fillStyle = COLORS.light.white;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, CODE_SIZE, CODE_SIZE);
  drawCaption(context, element.textContent ?? '');
  return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
}
