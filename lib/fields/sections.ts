import type { FieldDef } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { evaluateForm } from '@/lib/fields/rules/evaluation';
import type { FieldValues } from '@/lib/fields/values';

export type FieldGroup = [FieldDef, ...FieldDef[]];

/** Splits `fields` into runs of consecutive fields. A field joins a run if `canJoin` holds for its predecessor. */
export function groupConsecutiveFields(
  fields: readonly FieldDef[],
  canJoin: (field: FieldDef, predecessor: FieldDef) => boolean,
): FieldGroup[] {
  const groups: FieldGroup[] = [];
  for (const [index, field] of fields.entries()) {
    const predecessor = fields[index - 1];
    if (predecessor && canJoin(field, predecessor)) groups.at(-1)?.push(field);
    else groups.push([field]);
  }
  return groups;
}

export function getSection(field: FieldDef | undefined): string | null {
  return field?.section ?? null;
}

/** Omits `excludedKeys`, and a section that has no other field. `key` does not depend on `excludedKeys`. */
export function listSections(fields: readonly FieldDef[], excludedKeys: readonly string[]) {
  return groupConsecutiveFields(fields, (field, predecessor) => getSection(field) === getSection(predecessor))
    .map((group) => ({
      key: group[0].key,
      title: getSection(group[0]),
      fields: group.filter(({ key }) => !excludedKeys.includes(key)),
    }))
    .filter((section) => section.fields.length > 0);
}

/** Returns the sections in which a record's `values` are displayed. */
export function listRecordSections(fields: readonly FieldDef[], values: FieldValues) {
  // A member from whom a condition's field is hidden can have filled in a field that is inactive for the reader.
  const omittedKeys = evaluateForm(fields, values).inactiveKeys.filter((key) => isBlank(values[key]));
  return listSections(fields, omittedKeys);
}
