import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { FieldDef, Step, WorkflowOptions } from '@/lib/api/generated';
import { zFieldDef, zFormVersion, zWorkflowDraft } from '@/lib/api/generated/zod.gen';
import type { ConditionRows } from '@/lib/expressions/condition-rows';
import { storage } from '@/lib/platform/storage/device-storage';
import { defineStorageFormat, type StorageFormat } from '@/lib/platform/storage/storage-format';
import { getFormDraftPrefix, getWorkflowDraftPrefix, type WorkspaceOwner } from '@/lib/sync/storage-keys';
import type { EditableTransition, UnsavedWorkflow } from '@/lib/workflows/definition';
import type { WorkflowSheetDraft } from '@/lib/workflows/sheet-draft';
import type { StepFormValues } from '@/lib/workflows/step-form';
import type { TransitionFormValues } from '@/lib/workflows/transition-form';

import type { FormDraft } from './form-draft';

/** The unsaved changes of one designer tab or sheet. A `draftId` is a path that starts with the process id. */
export type DraftStorage<Draft> = {
  loadDraft: (owner: WorkspaceOwner, draftId: string) => Promise<Draft | null>;
  /** Null deletes the stored draft. */
  storeDraft: (owner: WorkspaceOwner, draftId: string, draft: Draft | null) => Promise<void>;
};

function createDraftStorage<Draft>(
  getPrefix: (owner: WorkspaceOwner) => string,
  format: StorageFormat<Draft>,
): DraftStorage<Draft> {
  return {
    async loadDraft(owner, draftId) {
      const [text] = await storage.readValues([getPrefix(owner) + draftId]);
      return format.parse(text) ?? null;
    },
    storeDraft(owner, draftId, draft) {
      const key = getPrefix(owner) + draftId;
      return draft ? storage.writeEntries([[key, format.serialize(draft)]]) : storage.removeKeys([key]);
    },
  };
}

// Unsaved definitions may break the rules of the generated schemas, as an empty label does, and must still load.
const fieldSchema = z.object({ key: z.string(), label: z.string(), type: zFieldDef.shape.type });

const workflowSchema = z.object({
  startStepId: z.string().nullable(),
  steps: z.array(z.custom<Step>(isPlainObject)),
  transitions: z.array(z.custom<EditableTransition>(isPlainObject)),
  options: z.custom<WorkflowOptions>(isPlainObject).optional(),
});

const formDraftFormat = defineStorageFormat<FormDraft>(
  1,
  z.object({
    baseVersion: zFormVersion.nullable(),
    titleFieldId: z.string().nullable(),
    fields: z.array(
      z.object({
        id: z.string(),
        definition: z.custom<FieldDef>((definition) => fieldSchema.safeParse(definition).success),
        savedKey: z.string().nullable(),
        sourceKey: z.string().nullable(),
        referenceKey: z.string().optional(),
        isKeySuggested: z.boolean(),
        isHiddenByRoleId: z.record(z.string(), z.boolean()),
      }),
    ),
  }),
);

const workflowDraftFormat = defineStorageFormat<UnsavedWorkflow>(
  1,
  z.object({
    draft: zWorkflowDraft,
    unsavedDefinition: workflowSchema,
    unacknowledgedDefinition: workflowSchema.nullable(),
  }),
);

function createSheetDraftStorage<Values>(): DraftStorage<WorkflowSheetDraft<Values>> {
  const schema = z.object({
    values: z.custom<Values>(isPlainObject),
    baseValues: z.custom<Values>(isPlainObject),
    condition: z.object({ text: z.string(), rows: z.custom<ConditionRows>(isPlainObject).nullable() }).nullable(),
  });
  return createDraftStorage(getWorkflowDraftPrefix, defineStorageFormat<WorkflowSheetDraft<Values>>(1, schema));
}

export const formDraftStorage = createDraftStorage(getFormDraftPrefix, formDraftFormat);
export const workflowDraftStorage = createDraftStorage(getWorkflowDraftPrefix, workflowDraftFormat);
export const stepDraftStorage = createSheetDraftStorage<StepFormValues>();
export const transitionDraftStorage = createSheetDraftStorage<TransitionFormValues>();
