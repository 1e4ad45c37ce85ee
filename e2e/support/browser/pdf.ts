import { readFile } from 'node:fs/promises';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const RENDER_SCALE = 3;

/** Runs `startPrinting`, and returns the PDF that the browser's print dialog would save. */
export async function capturePdf(page: Page, startPrinting: () => Promise<void>): Promise<Buffer> {
  // Headless Chromium finishes printing at once, after which the app removes its frame.
  const printedHtml = page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const observer = new MutationObserver(() => {
          const frame = document.querySelector<HTMLIFrameElement>('iframe[srcdoc]');
          if (frame) resolve(frame.srcdoc);
        });
        observer.observe(document.body, { childList: true });
      }),
  );
  await startPrinting();
  const html = await printedHtml;
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}

/** Returns the page count, and the first page's size in points, text and QR codes. */
export async function readPdf(pdf: Buffer) {
  const library = await PDFiumLibrary.init();
  const pdfDocument = await library.loadDocument(pdf);
  const pageCount = pdfDocument.getPageCount();
  const firstPage = pdfDocument.getPage(0);
  const text = firstPage.getText();
  const { data, width, height } = await firstPage.render({ scale: RENDER_SCALE, render: 'bitmap' });
  pdfDocument.destroy();
  library.destroy();

  const wasmFile = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });
  const image = { data: new Uint8ClampedArray(data), width, height, colorSpace: 'srgb' as const };
  const barcodes = await readBarcodes(image, { formats: ['QRCode'] });
  const size = { width: Math.round(width / RENDER_SCALE), height: Math.round(height / RENDER_SCALE) };
  return { pageCount, size, text, codes: barcodes.map((barcode) => barcode.text) };
}
