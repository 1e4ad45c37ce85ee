import { z } from 'zod';

import { parseApiError } from '@/lib/api/errors';
import { insertField, updateField } from '@/lib/designer/draft-edits';
import { findFieldByKey, loadDraftField, type FormDraft } from '@/lib/designer/form-draft';

const dependencySchema = z.object({ stepName: z.string(), fieldKey: z.string(), option: z.string().nullable() });

/** A field, or an option of it, that a step of the published workflow uses. */
export type WorkflowDependency = z.infer<typeof dependencySchema>;

/** Returns the dependencies that caused a save to fail with `error`, if any. */
export function parseWorkflowDependencies(error: unknown): WorkflowDependency[] {
  return z.array(dependencySchema).safeParse(parseApiError(error).details.dependencies).data ?? [];
}

function restoreDependency(draft: FormDraft, { fieldKey, option }: WorkflowDependency): FormDraft {
  const baseFields = draft.baseVersion?.fields ?? [];
  const baseIndex = baseFields.findIndex(({ key }) => key === fieldKey);
  const baseDefinition = baseFields[baseIndex];
  if (!baseDefinition) return draft;

  const field = findFieldByKey(draft.fields, fieldKey);
  if (!field) return insertField(draft, loadDraftField(baseDefinition), baseIndex);

  // A condition compares options without regard to case, and its operator depends on `multiple`.
  const isUsedOption = (candidate: string) => candidate.toLowerCase() === option?.toLowerCase();
  const options = field.definition.options ?? [];
  const missingOptions = options.some(isUsedOption) ? [] : (baseDefinition.options?.filter(isUsedOption) ?? []);
  const definition = {
    ...field.definition,
    multiple: baseDefinition.multiple,
    options: [...options, ...missingOptions],
  };
  return updateField(draft, field.id, () => ({ ...field, definition }));
}

/** Copies what `dependencies` name from the base version into `draft`, and keeps every other edit. */
export function restoreDependencies(draft: FormDraft, dependencies: WorkflowDependency[]): FormDraft {
  return dependencies.reduce(restoreDependency, draft);
}
