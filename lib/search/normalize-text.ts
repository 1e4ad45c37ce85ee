// Unicode decomposes no letter with a stroke, and lower case has a separate sigma for the end of a word.
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ς: 'σ' };

/**
 * Folds case, removes accents and collapses whitespace. A text matches a query when its normalized form contains the
 * normalized query. The server has the same steps, checked by the same test vectors.
 */
export function normalizeText(text: string): string {
  // The round trip through upper case turns "ß" into "ss".
  const foldedText = text.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  return foldedText
    .replace(/\p{Mn}/gu, '')
    .replace(/[øłđħς]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[ \t\n\v\f\r]+/g, ' ')
    .replace(/^ | $/g, '');
}
