import { uniq, xor } from 'es-toolkit';

import type { FieldDef, FormDesign, FormInput, FormVersion } from '@/lib/api/generated';
import { areDefinitionsEqual } from '@/lib/designer/field-comparison';
import { getSavedHiddenRoleIds } from '@/lib/designer/form-design';
import { addCalculatedKeys } from '@/lib/fields/rules/dependencies';
import { createId } from '@/lib/platform/ids';

export type DraftField = {
  /** Identifies the field while its key is edited. */
  id: string;
  definition: FieldDef;
  /** The key in the base version, or null for a new field. */
  savedKey: string | null;
  /** The key that the field was loaded or copied from. The field stays hidden from the roles of that key. */
  sourceKey: string | null;
  /** While the typed key is invalid or a duplicate, the last usable one. Rules refer to the field by it. */
  referenceKey?: string;
  /** The key follows the label until it is edited or saved. */
  isKeySuggested: boolean;
  /** Only the roles that were switched in this draft, so that a save keeps concurrent changes in Security. */
  isHiddenByRoleId: Record<string, boolean>;
};

export type FormDraft = { baseVersion: FormVersion | null; fields: DraftField[]; titleFieldId: string | null };

export function loadDraftField(definition: FieldDef): DraftField {
  const { key } = definition;
  return { id: createId(), definition, savedKey: key, sourceKey: key, isKeySuggested: false, isHiddenByRoleId: {} };
}

export function findFieldByKey(fields: DraftField[], key: string | null | undefined): DraftField | undefined {
  return fields.find((field) => field.definition.key === key);
}

export function createFormDraft(baseVersion: FormVersion | null): FormDraft {
  const fields = baseVersion?.fields.map(loadDraftField) ?? [];
  return { baseVersion, fields, titleFieldId: findFieldByKey(fields, baseVersion?.titleFieldKey)?.id ?? null };
}

export function listDefinitions(draft: FormDraft): FieldDef[] {
  return draft.fields.map((field) => field.definition);
}

function getTitleFieldKey(draft: FormDraft): string | null {
  return draft.fields.find((field) => field.id === draft.titleFieldId)?.definition.key ?? null;
}

export function isTitleChanged(draft: FormDraft): boolean {
  return getTitleFieldKey(draft) !== (draft.baseVersion?.titleFieldKey ?? null);
}

export function getHiddenRoleIds(field: DraftField, design: FormDesign): string[] {
  const roleIds = [
    ...getSavedHiddenRoleIds(design, field.sourceKey),
    // Earlier records can hold values under a reused key.
    ...getSavedHiddenRoleIds(design, field.definition.key),
    ...Object.keys(field.isHiddenByRoleId),
  ];
  return uniq(roleIds).filter((roleId) => field.isHiddenByRoleId[roleId] !== false);
}

/** Includes the calculated fields that read a hidden field. */
export function getHiddenKeys(draft: FormDraft, design: FormDesign, roleId: string): string[] {
  const hiddenFields = draft.fields.filter((field) => getHiddenRoleIds(field, design).includes(roleId));
  return addCalculatedKeys(
    listDefinitions(draft),
    hiddenFields.map((field) => field.definition.key),
  );
}

function isVisibilityChanged(field: DraftField, design: FormDesign): boolean {
  return xor(getHiddenRoleIds(field, design), getSavedHiddenRoleIds(design, field.definition.key)).length > 0;
}

export function hasDraftChanges(draft: FormDraft, design: FormDesign): boolean {
  const baseFields = draft.baseVersion?.fields ?? [];
  return (
    draft.fields.length !== baseFields.length ||
    isTitleChanged(draft) ||
    draft.fields.some(
      (field, index) => !areDefinitionsEqual(field.definition, baseFields[index]) || isVisibilityChanged(field, design),
    )
  );
}

export function buildFormInput(draft: FormDraft, design: FormDesign): FormInput {
  return {
    baseVersion: draft.baseVersion?.version ?? 0,
    fields: draft.fields.map((field, order) => ({ ...field.definition, order })),
    titleFieldKey: getTitleFieldKey(draft),
    hiddenRoleIdsByFieldKey: Object.fromEntries(
      draft.fields
        .filter((field) => isVisibilityChanged(field, design))
        .map((field) => [field.definition.key, getHiddenRoleIds(field, design)]),
    ),
  };
}
