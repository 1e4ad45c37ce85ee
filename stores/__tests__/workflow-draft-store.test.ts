import { AxiosError, type AxiosResponse } from 'axios';

import type { SaveWorkflow } from '@/lib/api/generated';
import type { UnsavedWorkflow } from '@/lib/workflows/definition';
import { createWorkflowDraftStore } from '@/stores/workflow-draft-store';
import { buildWorkflowDraft } from '@/tests/factories';

const CONFLICT_ERROR = new AxiosError('Conflict', undefined, undefined, undefined, { status: 409 } as AxiosResponse);

const buildDefinition = (startStepId: string) => ({ startStepId, steps: [], transitions: [] });

function createStore(initialDraft: UnsavedWorkflow | null = null) {
  const storeDraft = jest.fn();
  const sendDraft = jest.fn(async ({ baseRevision, ...definition }: SaveWorkflow) =>
    buildWorkflowDraft({ ...definition, revision: baseRevision + 1 }),
  );
  const { getState } = createWorkflowDraftStore({ sendDraft, initialDraft, storeDraft });
  getState().receiveDraft(buildWorkflowDraft({ revision: 1 }));
  const listRequests = () => sendDraft.mock.calls.map(([body]) => [body.startStepId, body.baseRevision]);

  function saveEdit(startStepId: string) {
    getState().editDefinition(buildDefinition(startStepId));
    return getState().saveChanges();
  }

  return { getState, sendDraft, storeDraft, listRequests, saveEdit };
}

async function createConflictedStore() {
  const store = createStore();
  store.sendDraft.mockRejectedValueOnce(CONFLICT_ERROR);
  await store.saveEdit('a');
  return store;
}

it('sends only the latest of the edits made during a request, on the new revision', async () => {
  const { saveEdit, listRequests } = createStore();

  await Promise.all([saveEdit('a'), saveEdit('b'), saveEdit('c')]);

  expect(listRequests()).toEqual([
    ['a', 1],
    ['c', 2],
  ]);
});

it('repeats a request without a response before it sends a later edit', async () => {
  const { saveEdit, sendDraft, listRequests } = createStore();
  sendDraft.mockRejectedValueOnce(new AxiosError('Network Error'));
  await saveEdit('a');

  await saveEdit('b');

  expect(listRequests()).toEqual([
    ['a', 1],
    ['a', 1],
    ['b', 2],
  ]);
});

it('ignores a fetched draft that is older than the last save', async () => {
  const { getState, saveEdit } = createStore();
  await saveEdit('a');

  getState().receiveDraft(buildWorkflowDraft({ revision: 1 }));

  expect(getState().draft?.startStepId).toBe('a');
});

it('keeps unsaved changes and their base revision when a newer draft is fetched', async () => {
  const { getState } = await createConflictedStore();

  getState().receiveDraft(buildWorkflowDraft({ revision: 5 }));

  expect(getState()).toMatchObject({ draft: { revision: 1 }, unsavedDefinition: buildDefinition('a') });
});

it('saves over the remote draft with the resolution local', async () => {
  const { getState, listRequests } = await createConflictedStore();

  getState().resolveConflict('local', buildWorkflowDraft({ revision: 5 }));

  expect(listRequests().at(-1)).toEqual(['a', 5]);
});

it('discards the changes with the resolution remote', async () => {
  const { getState } = await createConflictedStore();

  getState().resolveConflict('remote', buildWorkflowDraft({ revision: 5 }));

  expect(getState()).toMatchObject({ draft: { revision: 5 }, unsavedDefinition: null, saveError: null });
});

it('repeats a request that a kill interrupted before it sends a later edit', async () => {
  const killedStore = createStore();
  killedStore.sendDraft.mockReturnValueOnce(new Promise(() => {}));
  void killedStore.saveEdit('a');
  void killedStore.saveEdit('b');

  const { getState, listRequests } = createStore(killedStore.storeDraft.mock.lastCall[0]);
  await getState().saveChanges();

  expect(listRequests()).toEqual([
    ['a', 1],
    ['b', 2],
  ]);
});

it('deletes the stored changes once they are saved', async () => {
  const { saveEdit, storeDraft } = createStore();

  await saveEdit('a');

  expect(storeDraft).toHaveBeenLastCalledWith(null);
});
