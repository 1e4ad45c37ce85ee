import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { buildFileName, type PrintOptions } from '@/lib/platform/files/export-file';
import { getRegionalPaperSize } from '@/lib/platform/files/paper-size';
import { shareFile } from '@/lib/platform/files/sharing';

// In points.
const PAGE_DIMENSIONS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** Renders `html` to a PDF named after `title` and opens the share sheet, which offers to print, save or send it. */
export async function printHtml(html: string, title: string, options: PrintOptions = {}): Promise<void> {
  const { margin = 0, paperSize = getRegionalPaperSize() } = options;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, margins, ...PAGE_DIMENSIONS[paperSize] });
  const renderedFile = new File(uri);
  const bytes = await renderedFile.arrayBuffer();
  renderedFile.delete();
  await shareFile({ name: buildFileName(title, 'pdf'), mimeType: 'application/pdf', bytes });
}
