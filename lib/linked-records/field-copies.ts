import type { FieldCopy, FieldDef } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { normalizeText } from '@/lib/search/normalize-text';

const MATCHING_ATTRIBUTES = ['type', 'multiple', 'unit', 'currency', 'lookupTableId'] as const;

/** The rule of server/src/formlane/linked_records/field_copies.py. test-vectors/field-copies.json checks both. */
export function canCopyField(source: FieldDef, target: FieldDef): boolean {
  return (
    Boolean(FIELD_HANDLERS[source.type].isCopyable) &&
    !target.calculation &&
    MATCHING_ATTRIBUTES.every((name) => (source[name] || null) === (target[name] || null)) &&
    (source.options ?? []).every((option) => target.options?.includes(option))
  );
}

/** Pairs the references to the same lookup table, and other compatible fields with the same label. */
export function suggestFieldCopies(sourceFields: readonly FieldDef[], targetFields: readonly FieldDef[]): FieldCopy[] {
  return targetFields.flatMap((target) => {
    const source = sourceFields
      .filter((candidate) => canCopyField(candidate, target))
      .find(
        ({ type, label }) => FIELD_HANDLERS[type].isReference || normalizeText(label) === normalizeText(target.label),
      );
    return source ? [{ sourceKey: source.key, targetKey: target.key }] : [];
  });
}
