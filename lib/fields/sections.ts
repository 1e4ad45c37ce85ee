import type { FieldDef } from '@/lib/api/generated';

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
