import { uniq } from 'es-toolkit';

import type { Expression } from '@/lib/api/generated';

export function getReferencedKeys({ fieldKey, operands = [] }: Expression): string[] {
  return fieldKey === undefined ? uniq(operands.flatMap(getReferencedKeys)) : [fieldKey];
}
