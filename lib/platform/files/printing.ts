import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { decodeBase64 } from '@/lib/platform/files/base64';
import { buildFileName, type PrintOptions } from '@/lib/platform/files/export-file';
import { getRegionalPaperSize } from '@/lib/platform/files/paper-size';
import { shareFile } from '@/lib/platform/files/sharing';
import { deleteCachedFile } from '@/lib/platform/files/temporary-files';

// In points.
const PAGE_DIMENSIONS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** WebKit prints lengths 7% too large, unless it has to shrink a document to the width of the page. */
function setDocumentWidth(html: string, width: number): string {
  return Platform.OS === 'ios'
    ? html.replace('</head>', `<style>html { min-width: ${width}pt; }</style></head>`)
    : html;
}

/** Renders `html` to a PDF named after `title` and opens the share sheet, which offers to print, save or send it. */
export async function printHtml(html: string, title: string, options: PrintOptions = {}): Promise<void> {
  const { margin = 0, paperSize = getRegionalPaperSize() } = options;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { width, height } = PAGE_DIMENSIONS[paperSize];
  const pageHtml = setDocumentWidth(html, width - 2 * margin);
  // In Expo Go on Android, `uri` is outside the directories that the app may read.
  const { uri, base64 } = await printToFileAsync({ html: pageHtml, margins, width, height, base64: true });
  if (!base64) throw new Error(`expo-print returned no base64 data for uri=${uri}.`);
  await deleteCachedFile(uri);
  await shareFile({ name: buildFileName(title, 'pdf'), mimeType: 'application/pdf', bytes: decodeBase64(base64) });
}
