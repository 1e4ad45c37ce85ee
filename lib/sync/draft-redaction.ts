import { pick } from 'es-toolkit';

import { getProcessAccess } from '@/lib/access/process-access';
import type { WorkspaceSnapshot } from '@/lib/api/generated';
import type { KeyValueStorage, StorageEntry } from '@/lib/platform/storage/key-value-storage';
import { listVisibleKeys } from '@/lib/snapshots/lookups';
import { draftFormat } from '@/lib/sync/drafts';
import {
  getDraftPrefix,
  getFormDraftPrefix,
  getWorkflowDraftPrefix,
  type WorkspaceOwner,
} from '@/lib/sync/storage-keys';

/** A designer's draft holds a form, a workflow or a part of one, which only an admin of the process may see. */
async function deleteForbiddenDesignerDrafts(
  storage: KeyValueStorage,
  owner: WorkspaceOwner,
  snapshot: WorkspaceSnapshot | null,
): Promise<void> {
  for (const prefix of [getFormDraftPrefix(owner), getWorkflowDraftPrefix(owner)]) {
    const keys = await storage.listKeys(prefix);
    const getProcessId = (key: string): string => key.slice(prefix.length).split('/')[0] ?? '';
    await storage.removeKeys(keys.filter((key) => !snapshot || !getProcessAccess(snapshot, getProcessId(key)).admin));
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
    const visibleKeys = listVisibleKeys(snapshot, draft.formVersionId);
    if (Object.keys(draft.baseValues).every((fieldKey) => visibleKeys.includes(fieldKey))) continue;
    redactedEntries.push([key, draftFormat.serialize({ ...draft, baseValues: pick(draft.baseValues, visibleKeys) })]);
  }
  await storage.writeEntries(redactedEntries);
  await deleteForbiddenDesignerDrafts(storage, owner, snapshot);
}
