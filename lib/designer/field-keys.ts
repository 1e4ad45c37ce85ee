import { deburr, snakeCase, trim } from 'es-toolkit';

import type { FieldDef } from '@/lib/api/generated';
import { zFieldDef } from '@/lib/api/generated/zod.gen';

const MAX_KEY_LENGTH = 40;

export function isValidFieldKey(key: string): boolean {
  return zFieldDef.shape.key.safeParse(key).success;
}

/** Derives a key from the label, or from the type if the label has no Latin letter. A number makes it available. */
export function suggestFieldKey(
  field: Pick<FieldDef, 'label' | 'type'>,
  isAvailable: (key: string) => boolean,
): string {
  const words = deburr(field.label)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, '_');
  const stem = /[a-z]/.test(words) ? trim(words, '_') : snakeCase(field.type);

  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : `_${number}`;
    const key = trim(stem.slice(0, MAX_KEY_LENGTH - suffix.length), '_') + suffix;
    if (isAvailable(key)) return key;
  }
}
