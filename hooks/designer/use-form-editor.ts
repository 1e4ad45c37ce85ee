import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportDependents } from '@/hooks/designer/report-dependents';
import type { FieldDef, FormDesign } from '@/lib/api/generated';
import {
  buildFieldCopy,
  buildNewField,
  insertField,
  MAX_FIELD_COUNT,
  removeField,
  setDefinition,
  setKey,
  setRoleHidden,
} from '@/lib/designer/draft-edits';
import { joinSurroundingSection, moveField } from '@/lib/designer/draft-sections';
import { validateDraft } from '@/lib/designer/draft-validation';
import {
  createFormDraft,
  hasDraftChanges,
  listDefinitions,
  type DraftField,
  type FormDraft,
} from '@/lib/designer/form-draft';
import { suggestCalculatedField } from '@/lib/designer/rules/calculations';
import { listDependentFields } from '@/lib/designer/rules/references';
import type { FieldType } from '@/lib/fields/field-handler';
import { triggerHaptic } from '@/lib/platform/haptics';
import { showToast } from '@/stores/toast-store';

import type { StoredDraft } from './use-stored-draft';

export type FormEditor = ReturnType<typeof useFormEditor>;

/** The draft of a form, its selected field and table column, and the edits that the designer offers. */
export function useFormEditor(design: FormDesign, { initialDraft, storeDraft }: StoredDraft<FormDraft>) {
  const { t } = useTranslation('designer');
  const [draft, setDraft] = useState(() => initialDraft ?? createFormDraft(design.formVersion));
  const [selectedFieldId, setSelectedFieldId] = useState<string | null>(null);
  const [selectedColumnKey, selectColumn] = useState<string | null>(null);
  const hasChanges = useMemo(() => hasDraftChanges(draft, design), [draft, design]);
  const errorsByFieldId = useMemo(() => validateDraft(draft, design), [draft, design]);

  const isOutdated = (design.formVersion?.version ?? 0) > (draft.baseVersion?.version ?? 0);
  if (isOutdated && !hasChanges) setDraft(createFormDraft(design.formVersion));

  useEffect(() => storeDraft(hasChanges ? draft : null), [draft, hasChanges, storeDraft]);

  const selectField = useCallback((fieldId: string | null) => {
    setSelectedFieldId(fieldId);
    selectColumn(null);
  }, []);

  /** Returns false if the form is full. */
  function insertAndSelectField(field: DraftField, index: number): boolean {
    if (draft.fields.length >= MAX_FIELD_COUNT) {
      triggerHaptic('error');
      showToast({ tone: 'danger', message: t('canvas.fieldLimit', { count: MAX_FIELD_COUNT }) });
      return false;
    }
    triggerHaptic('impact');
    setDraft((current) => joinSurroundingSection(insertField(current, field, index), index));
    selectField(field.id);
    return true;
  }

  return {
    design,
    draft,
    setDraft,
    hasChanges,
    errorsByFieldId,
    selectedField: draft.fields.find((field) => field.id === selectedFieldId),
    selectField,
    selectedColumnKey,
    selectColumn,
    addField(type: FieldType, index = draft.fields.length) {
      insertAndSelectField(buildNewField(type, draft, design), index);
    },
    addCalculatedField() {
      const properties = { label: t('calculation.initialLabel'), ...suggestCalculatedField(listDefinitions(draft)) };
      insertAndSelectField(buildNewField('number', draft, design, properties), draft.fields.length);
    },
    moveField(fromIndex: number, toIndex: number) {
      setDraft((current) => moveField(current, fromIndex, toIndex));
    },
    duplicateField(field: DraftField) {
      const isInserted = insertAndSelectField(buildFieldCopy(field, draft, design), draft.fields.indexOf(field) + 1);
      if (isInserted) showToast({ message: t('canvas.duplicated') });
    },
    deleteField(field: DraftField) {
      const dependents = listDependentFields(listDefinitions(draft), field.referenceKey ?? field.definition.key);
      if (dependents.length > 0) return reportDependents(field.definition.label, dependents);
      const index = draft.fields.indexOf(field);
      setDraft((current) => removeField(current, field.id));
      selectField(null);
      showToast({
        message: t('canvas.deleted', { label: field.definition.label || t('canvas.untitled') }),
        onUndo: () => setDraft((current) => insertField(current, field, index)),
      });
    },
    setDefinition(fieldId: string, definition: FieldDef) {
      setDraft((current) => setDefinition(current, fieldId, definition, design));
    },
    setKey(fieldId: string, key: string) {
      setDraft((current) => setKey(current, fieldId, key));
    },
    setRoleHidden(fieldId: string, roleId: string, isHidden: boolean) {
      setDraft((current) => setRoleHidden(current, fieldId, roleId, isHidden));
    },
    setTitleField(titleFieldId: string | null) {
      setDraft((current) => ({ ...current, titleFieldId }));
    },
    /** Replaces the whole draft and shows `message` with Undo. */
    replaceDraft(nextDraft: FormDraft, message: string) {
      setDraft(nextDraft);
      selectField(null);
      showToast({ message, onUndo: () => setDraft(draft) });
    },
  };
}
