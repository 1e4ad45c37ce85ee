import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { getErrorMessage, parseApiError } from '@/lib/api/errors';
import { uploadImport, type ImportUpload } from '@/lib/api/generated';
import { MIME_TYPE_BY_FORMAT, SPREADSHEET_TIMEOUT_MS } from '@/lib/exports/file-formats';
import { i18n } from '@/lib/i18n/i18n';
import type { TextEncoding } from '@/lib/imports/encodings';
import { readPickedFile } from '@/lib/platform/files/picked-file';
import { createId } from '@/lib/platform/ids';

const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;

/** Android and Windows report a CSV file under each of the other types. */
const ACCEPTED_MIME_TYPES = [
  ...Object.values(MIME_TYPE_BY_FORMAT),
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export type UploadSource = { asset: DocumentPickerAsset; encoding?: TextEncoding };
export type UploadedFile = ImportUpload & { importId: string; name: string };
export type ImportTarget = { workspaceId: string; processId?: string };

class FileTooLargeError extends Error {}

/** Returns undefined if the user cancels. */
export async function pickSpreadsheet(): Promise<DocumentPickerAsset | undefined> {
  return (await getDocumentAsync({ type: ACCEPTED_MIME_TYPES, base64: false })).assets?.[0];
}

export async function uploadSpreadsheet(
  { asset, encoding }: UploadSource,
  target: ImportTarget,
  onProgress: (ratio: number) => void,
): Promise<UploadedFile> {
  const { name, size = 0 } = asset;
  if (size > MAX_FILE_BYTE_COUNT) throw new FileTooLargeError(`size=${size} exceeds ${MAX_FILE_BYTE_COUNT} bytes.`);
  const importId = createId();
  const { data } = await uploadImport({
    path: { importId },
    query: { ...target, fileName: name, encoding },
    body: await readPickedFile(asset),
    timeout: SPREADSHEET_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { ...data, importId, name };
}

export function getUploadErrorMessage(error: unknown): string {
  if (error instanceof FileTooLargeError) return i18n.t('imports:upload.tooLarge');
  const { lineNumber } = parseApiError(error).details;
  const message = getErrorMessage(error);
  return lineNumber ? i18n.t('imports:upload.errorAtLine', { message, lineNumber }) : message;
}
