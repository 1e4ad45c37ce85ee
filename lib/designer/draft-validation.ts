import type { FieldDef, FormDesign } from '@/lib/api/generated';
import { isValidFieldKey } from '@/lib/designer/field-keys';
import { isPublishedWithOtherType } from '@/lib/designer/form-design';
import { listDefinitions, type DraftField, type FormDraft } from '@/lib/designer/form-draft';
import { validateRules } from '@/lib/designer/rules/validation';
import type { DefinitionErrors } from '@/lib/fields/field-handler';
import { validateDefinition } from '@/lib/fields/validation';
import { i18n } from '@/lib/i18n/i18n';

function findKeyError(field: DraftField, draft: FormDraft, design: FormDesign): string | undefined {
  const { key } = field.definition;
  if (!isValidFieldKey(key)) return i18n.t('designer:issues.keyInvalid');
  // A saved key can be frozen, so a duplicate is reported on the other field.
  if (key !== field.savedKey && draft.fields.some((other) => other !== field && other.definition.key === key)) {
    return i18n.t('designer:issues.keyDuplicate');
  }
  return isPublishedWithOtherType(design, field.definition) ? i18n.t('designer:issues.keyTypeChanged') : undefined;
}

function findColumnsError(columns: readonly FieldDef[]): string | undefined {
  for (const [index, column] of columns.entries()) {
    const [message] = Object.values(validateAttributes(column, columns));
    if (message) return i18n.t('designer:issues.invalidColumn', { number: index + 1, message });
  }
  return undefined;
}

/** Validates all but the key of a field among the form's `fields`, or of a column among those of its table. */
export function validateAttributes(field: FieldDef, fields: readonly FieldDef[]): DefinitionErrors {
  const columnsError = findColumnsError(field.columns ?? []);
  return {
    ...(field.label.trim() === '' && { label: i18n.t('designer:issues.labelBlank') }),
    ...validateDefinition(field),
    ...validateRules(field, fields),
    ...(columnsError && { columns: columnsError }),
  };
}

function validateField(field: DraftField, draft: FormDraft, design: FormDesign): DefinitionErrors {
  const keyError = findKeyError(field, draft, design);
  return { ...validateAttributes(field.definition, listDefinitions(draft)), ...(keyError && { key: keyError }) };
}

/** Returns the errors by field id, in the order of the form. A valid field has no entry. */
export function validateDraft(draft: FormDraft, design: FormDesign): Map<string, DefinitionErrors> {
  const entries = draft.fields.map((field) => [field.id, validateField(field, draft, design)] as const);
  return new Map(entries.filter(([, errors]) => Object.keys(errors).length > 0));
}
