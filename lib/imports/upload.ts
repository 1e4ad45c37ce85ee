import { once } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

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

export type UploadSource = {
  name: string;
  size: number;
  readContent: () => Promise<ArrayBuffer>;
  encoding?: TextEncoding;
};
export type UploadedFile = ImportUpload & { importId: string; name: string };
export type ImportTarget = { workspaceId: string; processId?: string };

class FileTooLargeError extends Error {}

/** Returns undefined if the user cancels. */
export async function pickSpreadsheet(): Promise<UploadSource | undefined> {
  // In Expo Go on Android, the copy would be outside the directories that the app may read.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const asset = (await getDocumentAsync({ type: ACCEPTED_MIME_TYPES, base64: false, copyToCacheDirectory }))
    .assets?.[0];
  // Reading deletes the picker's copy, and the choice of an encoding uploads the content again.
  return asset && { name: asset.name, size: asset.size ?? 0, readContent: once(() => readPickedFile(asset)) };
}

export async function uploadSpreadsheet(
  { name, size, readContent, encoding }: UploadSource,
  target: ImportTarget,
  onProgress: (ratio: number) => void,
): Promise<UploadedFile> {
  if (size > MAX_FILE_BYTE_COUNT) throw new FileTooLargeError(`size=${size} exceeds ${MAX_FILE_BYTE_COUNT} bytes.`);
  const importId = createId();
  const { data } = await uploadImport({
    path: { importId },
    query: { ...target, fileName: name, encoding },
    body: await readContent(),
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
