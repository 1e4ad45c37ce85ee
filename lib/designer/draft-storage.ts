import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { FieldDef, Step, WorkflowOptions } from '@/lib/api/generated';
import { zFieldDef, zFormVersion, zWorkflowDraft } from '@/lib/api/generated/zod.gen';
import { storage } from '@/lib/platform/storage/device-storage';
import { defineStorageFormat, type StorageFormat } from '@/lib/platform/storage/storage-format';
import { getFormDraftPrefix, getWorkflowDraftPrefix, type WorkspaceOwner } from '@/lib/sync/storage-keys';
import type { EditableTransition, UnsavedWorkflow } from '@/lib/workflows/definition';

import type { FormDraft } from './form-draft';

/** The unsaved changes of one designer tab, by account and process. */
export type DraftStorage<Draft> = {
  loadDraft: (owner: WorkspaceOwner, processId: string) => Promise<Draft | null>;
  /** Null deletes the stored draft. */
  storeDraft: (owner: WorkspaceOwner, processId: string, draft: Draft | null) => Promise<void>;
};

function createDraftStorage<Draft>(
  getPrefix: (owner: WorkspaceOwner) => string,
  format: StorageFormat<Draft>,
): DraftStorage<Draft> {
  return {
    async loadDraft(owner, processId) {
      const [text] = await storage.readValues([getPrefix(owner) + processId]);
      return format.parse(text) ?? null;
    },
    storeDraft(owner, processId, draft) {
      const key = getPrefix(owner) + processId;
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

export const formDraftStorage = createDraftStorage(getFormDraftPrefix, formDraftFormat);
export const workflowDraftStorage = createDraftStorage(getWorkflowDraftPrefix, workflowDraftFormat);
