import type { FieldHandler } from '@/lib/fields/field-handler';
import { textHandler } from '@/lib/fields/field-types/text';

/** A scanned or typed code follows the rules of text, so "012345" stays distinct from "12345". */
export const qrValueHandler: FieldHandler<string> = {
  ...textHandler,
  isDefaultTitle: false,
  isScannable: true,
  getExampleText: () => 'B-14',
};
