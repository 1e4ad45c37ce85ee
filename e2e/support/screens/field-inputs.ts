import type { Page } from '@playwright/test';

/** An APP1 segment with one Exif tag, Orientation = 6: the stored pixels are displayed rotated clockwise. */
const ORIENTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);
const START_MARKER_LENGTH = 2;

/** Returns a portrait JPEG of a sun above a hill, stored sideways as a phone's camera stores it. */
async function createSidewaysPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    const shapes = {
      lightskyblue: 'M0 0H2400V1800H0Z',
      gold: 'M800 300a200 200 0 1 0 1 0Z',
      seagreen: 'M2400 0H1700Q1100 1200 1500 1800H2400Z',
    };
    for (const [color, path] of Object.entries(shapes)) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return Buffer.concat([
    jpeg.subarray(0, START_MARKER_LENGTH),
    ORIENTATION_SEGMENT,
    jpeg.subarray(START_MARKER_LENGTH),
  ]);
}

export async function addPhoto(page: Page, label: string) {
  const buffer = await createSidewaysPhoto(page);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `Add a photo to ${label}` }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Opens the signature sheet of the field `label` and draws on it. The sheet stays open. */
export async function drawSignature(page: Page, label: string) {
  await page.getByRole('button', { name: `${label}: Tap to sign` }).click();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 50, y: 160 } });
  const { x, y } = await pad.evaluate((element) => element.getBoundingClientRect());
  await page.mouse.down();
  for (let step = 0; step <= 36; step++) {
    const angle = step * 0.7;
    await page.mouse.move(x + 50 + step * 5 + 20 * Math.sin(angle), y + 115 + (45 - step) * Math.cos(angle));
  }
  await page.mouse.up();
}
