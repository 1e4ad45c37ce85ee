import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { saveLocalAttachment } from '@/lib/attachments/attachments';
import { localImages } from '@/lib/attachments/device-images';
import { formDraftStorage } from '@/lib/designer/draft-storage';
import { createFormDraft } from '@/lib/designer/form-draft';
import { endSession } from '@/stores/auth-store';
import { deleteDraft, loadDraft, saveDraft } from '@/stores/draft-store';
import { createRecord } from '@/stores/pending-change-store';
import { syncNow } from '@/stores/sync/sync-client';
import { closeWorkspace, openWorkspace } from '@/stores/workspace-store';
import {
  buildFormVersion,
  buildId,
  buildParticipantSnapshot,
  buildSnapshot,
  FORM_VERSION_ID,
  OTHER_USER_ID,
  PROCESS_ID,
  USER_ID,
} from '@/tests/factories';
import { signInToWorkspace } from '@/tests/sync/sign-in';

const draft = { recordId: buildId(100), formVersionId: FORM_VERSION_ID, values: { title: 'Taxi' } };

let server: FakeApiServer;

beforeEach(async () => {
  server = new FakeApiServer({ snapshot: buildSnapshot() });
  await signInToWorkspace(server);
});

it('keeps a draft across a sign-out', async () => {
  await saveDraft(PROCESS_ID, draft);

  await endSession('requested');
  await signInToWorkspace(server);

  expect(await loadDraft(PROCESS_ID)).toEqual(draft);
});

it('hides a draft from another account', async () => {
  await saveDraft(PROCESS_ID, draft);

  server.snapshot.currentMember.userId = OTHER_USER_ID;
  await signInToWorkspace(server);

  expect(await loadDraft(PROCESS_ID)).toBeNull();
});

it('ignores a draft that was submitted', async () => {
  await saveDraft(PROCESS_ID, draft);

  await createRecord({ ...draft, processId: PROCESS_ID });

  expect(await loadDraft(PROCESS_ID)).toBeNull();
});

it('removes the base value of a newly hidden field', async () => {
  await saveDraft(draft.recordId, { ...draft, baseValues: { title: 'ZEBRA' } });

  server.snapshot = buildParticipantSnapshot({}, { formVersions: [buildFormVersion({ fields: [] })] });
  await syncNow();

  expect(await loadDraft(draft.recordId)).toEqual({ ...draft, baseValues: {} });
});

it('removes the base value of a field that was hidden while the member was signed out', async () => {
  await saveDraft(draft.recordId, { ...draft, baseValues: { title: 'ZEBRA' } });
  await endSession('requested');

  server.snapshot = buildParticipantSnapshot({}, { formVersions: [buildFormVersion({ fields: [] })] });
  await signInToWorkspace(server);

  expect(await loadDraft(draft.recordId)).toEqual({ ...draft, baseValues: {} });
});

it('keeps a draft that is saved while its predecessor is being deleted', async () => {
  await Promise.all([deleteDraft(PROCESS_ID), saveDraft(PROCESS_ID, draft)]);

  expect(await loadDraft(PROCESS_ID)).toEqual(draft);
});

it('deletes the photo of a discarded draft although the form no longer has its field', async () => {
  const attachmentId = await saveLocalAttachment(btoa('receipt'));
  await saveDraft(PROCESS_ID, { ...draft, values: { receipt: [attachmentId] } });

  await deleteDraft(PROCESS_ID);

  expect(await localImages.listNames()).toEqual([]);
});

it('keeps the designer draft of a workspace that opens while the cache of a closed one is dropped', async () => {
  const owner = { userId: USER_ID, workspaceId: buildId(101) };
  await formDraftStorage.storeDraft(owner, PROCESS_ID, createFormDraft(null));
  await closeWorkspace();
  server.addRoute('GET', '/api/workspaces/{workspaceId}/snapshot', async () => {
    // The workspace that opens gets no snapshot.
    server.isOffline = true;
    await openWorkspace(owner.workspaceId);
    throw new FakeApiError(403, 'forbidden');
  });

  await syncNow();

  expect(await formDraftStorage.loadDraft(owner, PROCESS_ID)).not.toBeNull();
});
