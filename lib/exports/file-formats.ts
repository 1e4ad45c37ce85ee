import type { RecordExport } from '@/lib/api/generated';
import { buildFileName } from '@/lib/platform/files/export-file';
import { shareFile } from '@/lib/platform/files/sharing';

export type SpreadsheetFormat = RecordExport['format'];

/** Reading or writing 100,000 rows takes longer than the client's default timeout. */
export const SPREADSHEET_TIMEOUT_MS = 300_000;

export const MIME_TYPE_BY_FORMAT: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer', timeout: SPREADSHEET_TIMEOUT_MS } as const;

/** `response` answers a request with DOWNLOAD_OPTIONS. */
export function shareSpreadsheet(response: { data: unknown }, title: string, format: SpreadsheetFormat): Promise<void> {
  const bytes = response.data as ArrayBuffer;
  return shareFile({ name: buildFileName(title, format), mimeType: MIME_TYPE_BY_FORMAT[format], bytes });
}
