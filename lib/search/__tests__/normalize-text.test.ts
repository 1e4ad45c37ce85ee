import { normalizeText } from '@/lib/search/normalize-text';
import vectors from '@/test-vectors/search.json';

it.each(vectors)('normalizeText $name', ({ text, expected }) => {
  expect(normalizeText(text)).toBe(expected);
});
