import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { buildFileName, type PrintOptions } from '@/lib/platform/files/export-file';
import { shareFile } from '@/lib/platform/files/sharing';

// In points.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

/** Renders `html` to a PDF named after `title` and opens the share sheet, which offers to print, save or send it. */
export async function printHtml(html: string, title: string, { margin = 0 }: PrintOptions = {}): Promise<void> {
  const paperSize = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? LETTER_SIZE : A4_SIZE;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, margins, ...paperSize });
  const renderedFile = new File(uri);
  const bytes = await renderedFile.arrayBuffer();
  renderedFile.delete();
  await shareFile({ name: buildFileName(title, 'pdf'), mimeType: 'application/pdf', bytes });
}
