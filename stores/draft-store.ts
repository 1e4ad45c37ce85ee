// A draft's id is the process id for a new record, and the record id for an edit. A form that is started from a
// record of a lookup table appends that record's id, so that each asset has its own draft.
// The drafts of a step's fields and of an action's comment have the record id and the step entry number, and the
// draft of a plain comment has the record id.
import { extractIds } from '@/lib/attachments/orphaned-images';
import { storage } from '@/lib/platform/storage/device-storage';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { commentDraftFormat, draftFormat, type Draft } from '@/lib/sync/drafts';
import { pickChangedValues } from '@/lib/sync/queue/entry-content';
import { getCommentDraftPrefix, getDraftPrefix } from '@/lib/sync/storage-keys';
import { syncClient } from '@/stores/sync/sync-client';
import { useWorkspaceStore } from '@/stores/workspace-store';

function getDraftKey(draftId: string, getPrefix = getDraftPrefix): string {
  const { scope } = useWorkspaceStore.getState();
  if (!scope) throw new Error(`No workspace is open for draftId=${draftId}`);
  return getPrefix(scope) + draftId;
}

/** Rejects if the device cannot store `draft`. Writes take effect in call order, so a call per keystroke is safe. */
export async function saveDraft(draftId: string, draft: Draft): Promise<void> {
  const { values, baseValues } = draft;
  const storedDraft = baseValues ? { ...draft, ...pickChangedValues({ values, baseValues }) } : draft;
  await storage.writeEntries([[getDraftKey(draftId), draftFormat.serialize(storedDraft)]]);
}

/** Ignores the draft of a new record that was submitted, which a kill right after the submission leaves behind. */
export async function loadDraft(draftId: string): Promise<Draft | null> {
  const [text] = await storage.readValues([getDraftKey(draftId)]);
  const draft = draftFormat.parse(text);
  if (!draft || draft.baseValues) return draft ?? null;
  await syncClient.records.waitUntilLoaded();
  return syncClient.recordCommands.findSubmittedValues(draft.recordId) ? null : draft;
}

/** Deletes the draft, and those of its photos and signatures that no queued change names. */
export async function deleteDraft(draftId: string): Promise<void> {
  const key = getDraftKey(draftId);
  const { scope } = useWorkspaceStore.getState();
  const [[text]] = await Promise.all([storage.readValues([key]), storage.removeKeys([key])]);
  if (text && !scope?.signal.aborted) await syncClient.queue.releaseAttachments(extractIds(text));
}

/** For a draft whose change is queued. A failure loses nothing, so it must not be reported as a failed submission. */
export function deleteSubmittedDraft(draftId: string): void {
  deleteDraft(draftId).catch(logCacheError);
}

/** A blank `text` deletes the draft. Rejects only if the device cannot store a `text` that is not blank. */
export async function saveCommentDraft(draftId: string, text: string): Promise<void> {
  const key = getDraftKey(draftId, getCommentDraftPrefix);
  if (text.trim()) await storage.writeEntries([[key, commentDraftFormat.serialize(text)]]);
  else await storage.removeKeys([key]).catch(logCacheError);
}

export async function loadCommentDraft(draftId: string): Promise<string | null> {
  const [storedText] = await storage.readValues([getDraftKey(draftId, getCommentDraftPrefix)]);
  return commentDraftFormat.parse(storedText) ?? null;
}
