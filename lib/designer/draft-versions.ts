import { intersection, isEqual } from 'es-toolkit';

import type { FormVersion } from '@/lib/api/generated';
import { areDefinitionsEqual, findDefinition } from '@/lib/designer/field-comparison';
import {
  createFormDraft,
  findFieldByKey,
  isTitleChanged,
  loadDraftField,
  type DraftField,
  type FormDraft,
} from '@/lib/designer/form-draft';

/** Bases `draft` on `savedVersion`, which was created from `sentDraft`. Edits made during the request are kept. */
export function applySavedVersion(draft: FormDraft, sentDraft: FormDraft, savedVersion: FormVersion): FormDraft {
  const fields = draft.fields.map((field) => {
    const sentField = sentDraft.fields.find(({ id }) => id === field.id);
    const savedDefinition = sentField && findDefinition(savedVersion.fields, sentField.definition.key);
    if (!savedDefinition) return field;
    const savedField = { ...loadDraftField(savedDefinition), id: field.id };
    if (field === sentField) return savedField;
    return { ...savedField, definition: field.definition, isHiddenByRoleId: field.isHiddenByRoleId };
  });
  return { ...draft, baseVersion: savedVersion, fields };
}

/** Replaces the content of a draft with that of `earlierVersion`, as an unsaved change. */
export function restoreVersion({ baseVersion }: FormDraft, earlierVersion: FormVersion): FormDraft {
  const earlierDraft = createFormDraft(earlierVersion);
  const fields = earlierDraft.fields.map((field) =>
    findDefinition(baseVersion?.fields, field.savedKey) ? field : { ...field, savedKey: null },
  );
  return { ...earlierDraft, baseVersion, fields };
}

function isReordered(draft: FormDraft): boolean {
  const savedKeys = draft.fields.flatMap((field) => field.savedKey ?? []);
  const baseKeys = draft.baseVersion?.fields.map((field) => field.key) ?? [];
  return !isEqual(savedKeys, intersection(baseKeys, savedKeys));
}

/** Returns `orderedFields`, with each remaining element of `otherFields` inserted after its predecessor. */
function combineFields(orderedFields: DraftField[], otherFields: DraftField[]): DraftField[] {
  const fields = [...orderedFields];
  let insertionIndex = 0;
  for (const field of otherFields) {
    if (!fields.includes(field)) fields.splice(insertionIndex, 0, field);
    insertionIndex = fields.indexOf(field) + 1;
  }
  return fields;
}

/** A three-way merge of `draft` and `latestVersion` by field. Where both changed a field, `draft` takes precedence. */
export function mergeLatestVersion(draft: FormDraft, latestVersion: FormVersion): FormDraft {
  const baseFields = draft.baseVersion?.fields;

  const localFields = draft.fields.flatMap((field): DraftField | [] => {
    const latestDefinition = findDefinition(latestVersion.fields, field.savedKey);
    const isEdited = !areDefinitionsEqual(field.definition, findDefinition(baseFields, field.savedKey));
    // The latest version already holds a new field if the response to an earlier save was lost.
    const isSaved = latestVersion.fields.some((definition) => areDefinitionsEqual(definition, field.definition));
    if (isSaved) return { ...field, savedKey: field.definition.key, isKeySuggested: false };
    if (isEdited) return latestDefinition ? field : { ...field, savedKey: null };
    return latestDefinition ? { ...field, definition: latestDefinition } : [];
  });

  const remoteFields = latestVersion.fields.flatMap((definition) => {
    const localField = localFields.find((field) => field.savedKey === definition.key);
    return localField ?? (findDefinition(baseFields, definition.key) ? [] : loadDraftField(definition));
  });

  const fields = isReordered(draft)
    ? combineFields(localFields, remoteFields)
    : combineFields(remoteFields, localFields);
  const titleFieldId = isTitleChanged(draft)
    ? draft.titleFieldId
    : findFieldByKey(fields, latestVersion.titleFieldKey)?.id;
  return { baseVersion: latestVersion, fields, titleFieldId: titleFieldId ?? null };
}
