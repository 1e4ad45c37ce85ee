import { writeFile } from 'node:fs/promises';

import type { Browser, Page } from '@playwright/test';

import { test as baseTest } from '../devices';
import { CHROMIUM_ARGUMENTS } from '../environment';
import { collectPageErrors } from './page-errors';

const FRAME = { width: 720, height: 1280, imageWidth: 360 };

/** Returns the brightness of each pixel of a grey frame with `png` near its centre. `page` decodes the image. */
async function renderLumaPlane(page: Page, png: Buffer): Promise<Buffer> {
  const base64 = await page.evaluate(
    async ({ width, height, imageWidth, imageUrl }) => {
      const image = new Image();
      image.src = imageUrl;
      await image.decode();
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.fillStyle = 'dimgray';
      context.fillRect(0, 0, width, height);
      const imageHeight = (imageWidth * image.height) / image.width;
      context.drawImage(image, (width - imageWidth) / 2, height * 0.27, imageWidth, imageHeight);
      const greenValues = context.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 1);
      return btoa(Array.from(greenValues, (value) => String.fromCharCode(value)).join(''));
    },
    { ...FRAME, imageUrl: `data:image/png;base64,${png.toString('base64')}` },
  );
  return Buffer.from(base64, 'base64');
}

/** Returns a greyscale Y4M video of one frame, which Chromium repeats. */
function encodeVideo(lumaPlane: Buffer): Buffer {
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, 128);
  return Buffer.concat([Buffer.from(header), lumaPlane, chromaPlanes]);
}

type Fixtures = {
  /** Opens a page in another Chromium, whose camera shows `png`. It is closed after the test. */
  openCameraDevice: (png: Buffer) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  openCameraDevice: async ({ page, pageErrors, playwright }, provideFixture, testInfo) => {
    const browsers: Browser[] = [];
    await provideFixture(async (png) => {
      const videoPath = testInfo.outputPath(`camera-${browsers.length}.y4m`);
      await writeFile(videoPath, encodeVideo(await renderLumaPlane(page, png)));
      const cameraArguments = [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ];
      const browser = await playwright.chromium.launch({ args: [...CHROMIUM_ARGUMENTS, ...cameraArguments] });
      browsers.push(browser);
      const context = await browser.newContext({ permissions: ['camera'] });
      collectPageErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});
