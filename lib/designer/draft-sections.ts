import { takeWhile } from 'es-toolkit';

import type { FormDraft } from '@/lib/designer/form-draft';
import { getSection } from '@/lib/fields/sections';
import { moveItem } from '@/lib/ui/move-item';

export function getSectionAt(draft: FormDraft, index: number): string | null {
  return getSection(draft.fields[index]?.definition);
}

/** Returns the heading above the field at `index`, or null unless that field starts a section. */
export function getSectionHeading(draft: FormDraft, index: number): string | null {
  const section = getSectionAt(draft, index);
  return section === getSectionAt(draft, index - 1) ? null : section;
}

/** Lists the ids of the fields from `index` to the end of its section. */
export function listSectionFieldIds(draft: FormDraft, index: number): string[] {
  const section = getSectionAt(draft, index);
  return takeWhile(draft.fields.slice(index), (field) => getSection(field.definition) === section).map(({ id }) => id);
}

export function setSection(draft: FormDraft, fieldIds: readonly string[], section: string | null): FormDraft {
  const fields = draft.fields.map((field) =>
    fieldIds.includes(field.id) && getSection(field.definition) !== section
      ? { ...field, definition: { ...field.definition, section } }
      : field,
  );
  return { ...draft, fields };
}

/** Puts the field at `index` into the section of its predecessor or, at the top of the form, of its successor. */
export function joinSurroundingSection(draft: FormDraft, index: number): FormDraft {
  const field = draft.fields[index];
  return field ? setSection(draft, [field.id], getSectionAt(draft, index === 0 ? 1 : index - 1)) : draft;
}

/** The field stays in its section while it is adjacent to it. The only field of a section takes the section along. */
export function moveField(draft: FormDraft, fromIndex: number, toIndex: number): FormDraft {
  const section = getSectionAt(draft, fromIndex);
  const movedDraft = { ...draft, fields: moveItem(draft.fields, fromIndex, toIndex) };

  function isAdjacentToSection({ fields }: FormDraft, index: number): boolean {
    return [fields[index - 1], fields[index + 1]].some((field) => field && getSection(field.definition) === section);
  }

  const isWholeSection = section !== null && !isAdjacentToSection(draft, fromIndex);
  return isWholeSection || isAdjacentToSection(movedDraft, toIndex)
    ? movedDraft
    : joinSurroundingSection(movedDraft, toIndex);
}
