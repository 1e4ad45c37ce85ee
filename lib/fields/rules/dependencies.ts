import { isString, union, uniq } from 'es-toolkit';

import type { FieldDef } from '@/lib/api/generated';
import { getReferencedKeys } from '@/lib/expressions/referenced-keys';

export function getVisibilityKeys({ visibilityExpression }: FieldDef): string[] {
  return visibilityExpression ? getReferencedKeys(visibilityExpression) : [];
}

/** Returns the keys that the value of `field` depends on. A check changes no value, so its key is not among them. */
export function getInputKeys(field: FieldDef): string[] {
  return union(getVisibilityKeys(field), field.calculation?.operands.filter(isString) ?? []);
}

/** Lists `rootFields` and every field whose value can change one of theirs, each after its own inputs. */
export function addInputFields(fields: readonly FieldDef[], rootFields: readonly FieldDef[]): FieldDef[] {
  const visitedFields = new Set<FieldDef>();

  function visitField(field: FieldDef): FieldDef[] {
    if (visitedFields.has(field)) return [];
    visitedFields.add(field);
    const inputKeys = getInputKeys(field);
    return [...fields.filter(({ key }) => inputKeys.includes(key)).flatMap(visitField), field];
  }

  return rootFields.flatMap(visitField);
}

/** Returns those of `keys` that `fields` have, and every key whose value can change one of theirs. */
export function addInputKeys(fields: readonly FieldDef[], keys: readonly string[]): string[] {
  const rootFields = fields.filter(({ key }) => keys.includes(key));
  return addInputFields(fields, rootFields).map(({ key }) => key);
}

/** Returns `keys` and the key of every calculated field that reads one of them, directly or through another. */
export function addCalculatedKeys(fields: readonly FieldDef[], keys: readonly string[]): string[] {
  const newKeys = fields
    .filter((field) => field.calculation && !keys.includes(field.key))
    .filter((field) => getInputKeys(field).some((key) => keys.includes(key)))
    .map(({ key }) => key);
  return newKeys.length > 0 ? addCalculatedKeys(fields, [...keys, ...newKeys]) : uniq(keys);
}
