import { getLocales } from 'expo-localization';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

export function getRegionalPaperSize(): PaperSize {
  return LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4';
}
