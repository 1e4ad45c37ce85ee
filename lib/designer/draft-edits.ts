import type { FieldDef, FormDesign } from '@/lib/api/generated';
import { isValidFieldKey, suggestFieldKey } from '@/lib/designer/field-keys';
import { isPublishedWithOtherType } from '@/lib/designer/form-design';
import { loadDraftField, type DraftField, type FormDraft } from '@/lib/designer/form-draft';
import { renameReferences } from '@/lib/designer/rules/references';
import { getFieldTypeName, getInitialProperties } from '@/lib/fields/definitions';
import type { FieldType } from '@/lib/fields/field-handler';
import { createId } from '@/lib/platform/ids';

export const MAX_FIELD_COUNT = 100;

function listOtherKeys(draft: FormDraft, fieldId: string): string[] {
  const otherFields = draft.fields.filter(({ id }) => id !== fieldId);
  return otherFields.flatMap(({ definition, referenceKey }) => [definition.key, referenceKey ?? definition.key]);
}

function applySuggestedKey(field: DraftField, draft: FormDraft, design: FormDesign): DraftField {
  const { definition } = field;
  const usedKeys = listOtherKeys(draft, field.id);
  const suggestedKey = suggestFieldKey(
    definition,
    (key) => !usedKeys.includes(key) && !isPublishedWithOtherType(design, { key, type: definition.type }),
  );
  return { ...field, definition: { ...definition, key: suggestedKey }, isKeySuggested: true };
}

export function buildNewField(
  type: FieldType,
  draft: FormDraft,
  design: FormDesign,
  properties = getInitialProperties(type),
): DraftField {
  const field = loadDraftField({ key: '', label: getFieldTypeName(type), type, ...properties });
  return applySuggestedKey({ ...field, savedKey: null, sourceKey: null }, draft, design);
}

export function buildFieldCopy(source: DraftField, draft: FormDraft, design: FormDesign): DraftField {
  const sourceKey = source.sourceKey ?? source.definition.key;
  return applySuggestedKey(
    { ...source, id: createId(), savedKey: null, referenceKey: undefined, sourceKey },
    draft,
    design,
  );
}

export function insertField(draft: FormDraft, field: DraftField, index: number): FormDraft {
  return { ...draft, fields: [...draft.fields.slice(0, index), field, ...draft.fields.slice(index)] };
}

/** Keeps `titleFieldId`, so that inserting the field again also restores the title. */
export function removeField(draft: FormDraft, fieldId: string): FormDraft {
  return { ...draft, fields: draft.fields.filter((field) => field.id !== fieldId) };
}

export function updateField(draft: FormDraft, fieldId: string, update: (field: DraftField) => DraftField): FormDraft {
  return { ...draft, fields: draft.fields.map((field) => (field.id === fieldId ? update(field) : field)) };
}

/** Like `updateField`, and the rules that read the field follow a change of its key. */
function updateFieldAndReferences(
  draft: FormDraft,
  fieldId: string,
  update: (field: DraftField) => DraftField,
): FormDraft {
  const field = draft.fields.find(({ id }) => id === fieldId);
  if (!field) return draft;
  const updatedField = update(field);
  const oldKey = field.referenceKey ?? field.definition.key;
  const newKey = updatedField.definition.key;
  if (!isValidFieldKey(newKey) || listOtherKeys(draft, fieldId).includes(newKey)) {
    return updateField(draft, fieldId, () => ({ ...updatedField, referenceKey: oldKey }));
  }

  const fields = draft.fields.map((other) => {
    if (other === field) return { ...updatedField, referenceKey: undefined };
    const definition = renameReferences(other.definition, oldKey, newKey);
    return definition === other.definition ? other : { ...other, definition };
  });
  return { ...draft, fields };
}

export function setDefinition(draft: FormDraft, fieldId: string, definition: FieldDef, design: FormDesign): FormDraft {
  return updateFieldAndReferences(draft, fieldId, (field) =>
    field.isKeySuggested ? applySuggestedKey({ ...field, definition }, draft, design) : { ...field, definition },
  );
}

export function setKey(draft: FormDraft, fieldId: string, key: string): FormDraft {
  return updateFieldAndReferences(draft, fieldId, (field) => ({
    ...field,
    definition: { ...field.definition, key },
    isKeySuggested: false,
  }));
}

export function setRoleHidden(draft: FormDraft, fieldId: string, roleId: string, isHidden: boolean): FormDraft {
  return updateField(draft, fieldId, (field) => ({
    ...field,
    isHiddenByRoleId: { ...field.isHiddenByRoleId, [roleId]: isHidden },
  }));
}
