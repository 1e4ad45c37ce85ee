import { memoize } from 'es-toolkit';

import { normalizeText } from '@/lib/search/normalize-text';

export type MatchParts = { prefix: string; match: string; suffix: string };

/** The number of characters that an excerpt retains before the match. */
const CONTEXT_LENGTH = 24;

// The dots prevent normalizeText from trimming a space.
const normalizeCharacter = memoize((character: string) => normalizeText(`.${character}.`).slice(1, -1));

/** Returns the normalized `text` and, for each of its code units, the offset in `text` that it comes from. */
function normalizeWithOffsets(text: string) {
  let normalizedText = '';
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const normalized = normalizeCharacter(character);
    if (normalized !== ' ' || !normalizedText.endsWith(' ')) {
      normalizedText += normalized;
      offsets.push(...Array<number>(normalized.length).fill(offset));
    }
    offset += character.length;
  }
  return { normalizedText, offsets };
}

/** Splits `text` around its first match of `query`, ignoring case and accents. Returns undefined without a match. */
export function splitAtMatch(text: string, query: string): MatchParts | undefined {
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) return undefined;
  const { normalizedText, offsets } = normalizeWithOffsets(text);
  const index = normalizedText.indexOf(normalizedQuery);
  if (index < 0) return undefined;

  const startOffset = offsets[index] ?? 0;
  const lastCharacterOffset = offsets[index + normalizedQuery.length - 1] ?? 0;
  const endOffset = offsets.find((offset) => offset > lastCharacterOffset) ?? text.length;
  return {
    prefix: text.slice(0, startOffset),
    match: text.slice(startOffset, endOffset),
    suffix: text.slice(endOffset),
  };
}

/** Shortens the text before a match, at a word boundary if it has one, so that the match is visible in a row. */
export function truncatePrefix(prefix: string): string {
  const characters = [...prefix];
  if (characters.length <= CONTEXT_LENGTH) return prefix;
  const context = characters.slice(-CONTEXT_LENGTH).join('');
  return `…${context.replace(/^\S*\s/, '')}`;
}
