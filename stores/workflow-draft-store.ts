import { pick } from 'es-toolkit';
import { createStore } from 'zustand';

import { parseApiError } from '@/lib/api/errors';
import type { SaveWorkflow, WorkflowDraft } from '@/lib/api/generated';
import type { WorkflowDefinition } from '@/lib/workflows/definition';

export type WorkflowDraftState = {
  /** The server's draft, on which `unsavedDefinition` is based. */
  draft: WorkflowDraft | null;
  unsavedDefinition: WorkflowDefinition | null;
  saveError: unknown;
  /** Adopts a fetched draft, unless it is outdated or would change the base of unsaved changes. */
  receiveDraft: (draft: WorkflowDraft) => void;
  /** Shows `definition` at once and saves it. */
  editDefinition: (definition: WorkflowDefinition) => void;
  /** Resolves to true when every change is saved, and to false if a request fails. */
  saveChanges: () => Promise<boolean>;
  /** `local` saves the unsaved changes over `remoteDraft`, and `remote` discards them. */
  resolveConflict: (resolution: 'local' | 'remote', remoteDraft: WorkflowDraft) => void;
};

/** Saves each edit of one workflow automatically, one request at a time. */
export function createWorkflowDraftStore(sendDraft: (body: SaveWorkflow) => Promise<WorkflowDraft>) {
  return createStore<WorkflowDraftState>((set, get) => {
    let runningSave: Promise<boolean> | null = null;
    // The server may have stored this. It is sent again before a later edit, which would otherwise conflict with it.
    let unacknowledgedDefinition: WorkflowDefinition | null = null;

    async function sendChanges(): Promise<boolean> {
      const { draft, unsavedDefinition } = get();
      const definition = unacknowledgedDefinition ?? unsavedDefinition;
      if (!draft || !definition) return true;
      try {
        const savedDraft = await sendDraft(buildRequestBody(definition, draft.revision));
        unacknowledgedDefinition = null;
        const latestDefinition = get().unsavedDefinition;
        set({
          draft: savedDraft,
          unsavedDefinition: latestDefinition === definition ? null : latestDefinition,
          saveError: null,
        });
      } catch (error) {
        const { status } = parseApiError(error);
        unacknowledgedDefinition = status === null || status >= 500 ? definition : null;
        set({ saveError: error });
        return false;
      }
      return sendChanges();
    }

    function saveChanges(): Promise<boolean> {
      if (!get().unsavedDefinition) return Promise.resolve(true);
      runningSave ??= sendChanges().finally(() => {
        runningSave = null;
      });
      return runningSave;
    }

    return {
      draft: null,
      unsavedDefinition: null,
      saveError: null,
      saveChanges,
      receiveDraft(fetchedDraft) {
        const { draft, unsavedDefinition } = get();
        const revisionDifference = fetchedDraft.revision - (draft?.revision ?? 0);
        if (revisionDifference === 0 || (revisionDifference > 0 && !unsavedDefinition)) set({ draft: fetchedDraft });
      },
      editDefinition(definition) {
        set({ unsavedDefinition: definition });
        void saveChanges();
      },
      resolveConflict(resolution, remoteDraft) {
        set({ draft: remoteDraft, saveError: null, ...(resolution === 'remote' && { unsavedDefinition: null }) });
        void saveChanges();
      },
    };
  });
}

function buildRequestBody(
  { startStepId, steps, transitions, options }: WorkflowDefinition,
  baseRevision: number,
): SaveWorkflow {
  return {
    baseRevision,
    startStepId,
    steps,
    options,
    transitions: transitions.map((transition) =>
      pick(transition, ['fromStepId', 'action', 'toStepId', 'condition', 'linkedRecord']),
    ),
  };
}
