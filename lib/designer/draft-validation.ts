import type { FormDesign } from '@/lib/api/generated';
import { zFieldDef } from '@/lib/api/generated/zod.gen';
import { isPublishedWithOtherType } from '@/lib/designer/form-design';
import type { DraftField, FormDraft } from '@/lib/designer/form-draft';
import type { DefinitionErrors } from '@/lib/fields/field-handler';
import { validateDefinition } from '@/lib/fields/validation';
import { i18n } from '@/lib/i18n/i18n';

function findKeyError(field: DraftField, draft: FormDraft, design: FormDesign): string | undefined {
  const { key } = field.definition;
  if (!zFieldDef.shape.key.safeParse(key).success) return i18n.t('designer:issues.keyInvalid');
  // A saved key can be frozen, so a duplicate is reported on the other field.
  if (key !== field.savedKey && draft.fields.some((other) => other !== field && other.definition.key === key)) {
    return i18n.t('designer:issues.keyDuplicate');
  }
  return isPublishedWithOtherType(design, field.definition) ? i18n.t('designer:issues.keyTypeChanged') : undefined;
}

function validateField(field: DraftField, draft: FormDraft, design: FormDesign): DefinitionErrors {
  const keyError = findKeyError(field, draft, design);
  return {
    ...(field.definition.label.trim() === '' && { label: i18n.t('designer:issues.labelBlank') }),
    ...validateDefinition(field.definition),
    ...(keyError && { key: keyError }),
  };
}

/** Returns the errors by field id, in the order of the form. A valid field has no entry. */
export function validateDraft(draft: FormDraft, design: FormDesign): Map<string, DefinitionErrors> {
  const entries = draft.fields.map((field) => [field.id, validateField(field, draft, design)] as const);
  return new Map(entries.filter(([, errors]) => Object.keys(errors).length > 0));
}
