import { pick } from 'es-toolkit';
import { z } from 'zod';

import { getProcessAccess } from '@/lib/access/process-access';
import type { WorkspaceSnapshot } from '@/lib/api/generated';
import type { KeyValueStorage, StorageEntry } from '@/lib/platform/storage/key-value-storage';
import { defineStorageFormat } from '@/lib/platform/storage/storage-format';
import { getFormFields } from '@/lib/snapshots/lookups';
import {
  getDraftPrefix,
  getFormDraftPrefix,
  getWorkflowDraftPrefix,
  type WorkspaceOwner,
} from '@/lib/sync/storage-keys';

const valuesSchema = z.record(z.string(), z.unknown());

export const draftSchema = z.object({
  recordId: z.string(),
  formVersionId: z.string(),
  values: valuesSchema,
  /** Present in the draft of an edit, whose `values` and `baseValues` are stored with only the changed keys. */
  baseValues: valuesSchema.optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export const draftFormat = defineStorageFormat(1, draftSchema);

/** A designer's draft holds the whole form or workflow, which only an admin of the process may see. */
async function deleteForbiddenDesignerDrafts(
  storage: KeyValueStorage,
  owner: WorkspaceOwner,
  snapshot: WorkspaceSnapshot | null,
): Promise<void> {
  for (const prefix of [getFormDraftPrefix(owner), getWorkflowDraftPrefix(owner)]) {
    const keys = await storage.listKeys(prefix);
    await storage.removeKeys(
      keys.filter((key) => !snapshot || !getProcessAccess(snapshot, key.slice(prefix.length)).admin),
    );
  }
}

/** Removes the base values of fields that `snapshot` does not have. Null means that no field is visible. */
export async function redactDrafts(
  storage: KeyValueStorage,
  owner: WorkspaceOwner,
  snapshot: WorkspaceSnapshot | null,
): Promise<void> {
  const redactedEntries: StorageEntry[] = [];
  for (const [key, text] of await storage.readByPrefix(getDraftPrefix(owner))) {
    const draft = draftFormat.parse(text);
    if (!draft?.baseValues) continue;
    const visibleKeys = snapshot ? getFormFields(snapshot, draft.formVersionId).map((field) => field.key) : [];
    if (Object.keys(draft.baseValues).every((fieldKey) => visibleKeys.includes(fieldKey))) continue;
    redactedEntries.push([key, draftFormat.serialize({ ...draft, baseValues: pick(draft.baseValues, visibleKeys) })]);
  }
  await storage.writeEntries(redactedEntries);
  await deleteForbiddenDesignerDrafts(storage, owner, snapshot);
}
