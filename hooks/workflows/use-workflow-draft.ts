import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { StoredDraft } from '@/hooks/designer/use-stored-draft';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useDebouncedValue } from '@/hooks/ui/time/use-debounced-value';
import { getWorkflow, saveWorkflow, type Process, type WorkflowDraft } from '@/lib/api/generated';
import { getDefinition, type UnsavedWorkflow, type WorkflowDefinition } from '@/lib/workflows/definition';
import { dismissToast, showToast } from '@/stores/toast-store';
import { createWorkflowDraftStore } from '@/stores/workflow-draft-store';

/** A save that finishes sooner is not reported as unsaved, so that the status does not flicker with each edit. */
const SLOW_SAVE_THRESHOLD_MS = 700;

export type WorkflowDraftController = ReturnType<typeof useWorkflowDraft>;

/**
 * Loads a workflow draft, saves its edits and follows other Builders' saves. While `isFrozen`, their saves are not
 * adopted, so that an edit or a Publish which started on the older revision is a conflict.
 */
export function useWorkflowDraft(process: Process, storedDraft: StoredDraft<UnsavedWorkflow>, isFrozen: boolean) {
  const path = { processId: process.id };
  const isOnline = useIsOnline();
  const [store] = useState(() =>
    createWorkflowDraftStore({ ...storedDraft, sendDraft: async (body) => (await saveWorkflow({ path, body })).data }),
  );
  const { draft, unsavedDefinition, saveError, receiveDraft, saveChanges, discardChanges } = useStore(store);
  const definition = useMemo(() => unsavedDefinition ?? (draft && getDefinition(draft)), [draft, unsavedDefinition]);

  const isSaveSlow = useDebouncedValue(unsavedDefinition !== null, SLOW_SAVE_THRESHOLD_MS);
  const hasUnsavedChanges = unsavedDefinition !== null && (isSaveSlow || Boolean(saveError));

  const fetchDraft = async () => (await getWorkflow({ path })).data;
  const query = useQuery({
    // The issues depend on the form.
    queryKey: ['processes', process.workspaceId, process.id, 'workflow', process.currentFormVersionId],
    queryFn: fetchDraft,
    gcTime: 0,
  });

  useEffect(() => {
    if (query.data && (!isFrozen || query.data.revision === draft?.revision)) receiveDraft(query.data);
  }, [query.data, isFrozen, draft?.revision, receiveDraft]);

  // A successful fetch shows that the server is reachable again.
  useEffect(() => {
    if (isOnline) void saveChanges();
  }, [isOnline, query.dataUpdatedAt, saveChanges]);

  /** With `undoMessage`, a toast offers to restore the previous definition until the next edit. */
  function editDefinition(nextDefinition: WorkflowDefinition, undoMessage?: string) {
    store.getState().editDefinition(nextDefinition);
    if (undoMessage && definition) showToast({ message: undoMessage, onUndo: () => editDefinition(definition) });
    else dismissToast();
  }

  /** Saves the changes and validates them against the current form. Resolves to null if they cannot be saved. */
  async function revalidateDraft(): Promise<{ draft: WorkflowDraft; hasRemoteChanges: boolean } | null> {
    if (!(await saveChanges())) return null;
    const shownRevision = store.getState().draft?.revision;
    const currentDraft = await fetchDraft();
    receiveDraft(currentDraft);
    return { draft: currentDraft, hasRemoteChanges: currentDraft.revision !== shownRevision };
  }

  async function resolveConflict(resolution: 'local' | 'remote') {
    store.getState().resolveConflict(resolution, await fetchDraft());
  }

  return {
    query,
    draft,
    definition,
    hasUnsavedChanges,
    saveError,
    editDefinition,
    saveChanges,
    discardChanges,
    revalidateDraft,
    resolveConflict,
  };
}
