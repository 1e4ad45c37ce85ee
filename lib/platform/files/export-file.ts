import type { PaperSize } from '@/lib/platform/files/paper-size';

const MAX_FILE_STEM_LENGTH = 60;
const FALLBACK_FILE_STEM = 'Formlane';

/** A file that leaves the app. `name` includes the extension. */
export type ExportFile = { name: string; mimeType: string; bytes: ArrayBuffer };

/** `margin` is in points and repeats the `@page` margin of the document, which iOS ignores. */
export type PrintOptions = { margin?: number; paperSize?: PaperSize };

/** Turns a user's `title` into a name that every file system accepts and that contains no path. */
export function buildFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}_-]+/gu) ?? [FALLBACK_FILE_STEM];
  const stem = [...words.join(' ')].slice(0, MAX_FILE_STEM_LENGTH).join('').trim();
  return `${stem}.${extension}`;
}
