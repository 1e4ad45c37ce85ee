import { isEqual, pick } from 'es-toolkit';
import { createStore } from 'zustand';

import { parseApiError } from '@/lib/api/errors';
import type { SaveWorkflow, WorkflowDraft } from '@/lib/api/generated';
import type { UnsavedWorkflow, WorkflowDefinition } from '@/lib/workflows/definition';

export type WorkflowDraftState = { [Key in keyof UnsavedWorkflow]: UnsavedWorkflow[Key] | null } & {
  saveError: unknown;
  /** Adopts a fetched draft, unless it is outdated or would change the base of unsaved changes. */
  receiveDraft: (draft: WorkflowDraft) => void;
  /** Shows `definition` at once and saves it. */
  editDefinition: (definition: WorkflowDefinition) => void;
  /** Resolves to true when every change is saved, and to false if a request fails. */
  saveChanges: () => Promise<boolean>;
  discardChanges: () => void;
  /** `local` saves the unsaved changes over `remoteDraft`, and `remote` discards them. */
  resolveConflict: (resolution: 'local' | 'remote', remoteDraft: WorkflowDraft) => void;
};

type WorkflowDraftOptions = {
  sendDraft: (body: SaveWorkflow) => Promise<WorkflowDraft>;
  /** The last argument of `storeDraft`, from an earlier store of the same workflow. */
  initialDraft: UnsavedWorkflow | null;
  /** Receives the unsaved changes whenever they change, and null once there are none. */
  storeDraft: (draft: UnsavedWorkflow | null) => void;
};

const SAVED_STATE = { unsavedDefinition: null, unacknowledgedDefinition: null, saveError: null };

/** Saves each edit of one workflow automatically, one request at a time. */
export function createWorkflowDraftStore({ sendDraft, initialDraft, storeDraft }: WorkflowDraftOptions) {
  const store = createStore<WorkflowDraftState>((set, get) => {
    let runningSave: Promise<boolean> | null = null;

    async function sendChanges(): Promise<boolean> {
      const { draft, unsavedDefinition, unacknowledgedDefinition } = get();
      if (!draft || !unsavedDefinition) return true;
      const definition = unacknowledgedDefinition ?? unsavedDefinition;
      set({ unacknowledgedDefinition: definition });
      try {
        const savedDraft = await sendDraft(buildRequestBody(definition, draft.revision));
        const latestDefinition = get().unsavedDefinition;
        set({
          ...SAVED_STATE,
          draft: savedDraft,
          unsavedDefinition: isEqual(latestDefinition, definition) ? null : latestDefinition,
        });
      } catch (error) {
        const { status } = parseApiError(error);
        const isRefused = status !== null && status < 500;
        set({ saveError: error, ...(isRefused && { unacknowledgedDefinition: null }) });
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
      ...SAVED_STATE,
      ...initialDraft,
      saveChanges,
      discardChanges: () => set(SAVED_STATE),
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
        set({ draft: remoteDraft, saveError: null, ...(resolution === 'remote' && SAVED_STATE) });
        void saveChanges();
      },
    };
  });

  store.subscribe((state, previousState) => {
    const unsavedWorkflow = getUnsavedWorkflow(state);
    if (!isEqual(unsavedWorkflow, getUnsavedWorkflow(previousState))) storeDraft(unsavedWorkflow);
  });
  return store;
}

function getUnsavedWorkflow(state: WorkflowDraftState): UnsavedWorkflow | null {
  const { draft, unsavedDefinition, unacknowledgedDefinition } = state;
  return draft && unsavedDefinition && { draft, unsavedDefinition, unacknowledgedDefinition };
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
