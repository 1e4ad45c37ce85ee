import { act, cleanup, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import ProcessDesignerRoute from '@/app/(workspace)/processes/[processId]';
import RecordRoute from '@/app/(workspace)/records/[recordId]';
import NewRecordRoute from '@/app/(workspace)/records/new';
import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { useInterruptedForm } from '@/hooks/attachments/use-camera-recovery';
import type { FieldDef, WorkflowDraft } from '@/lib/api/generated';
import { localImages } from '@/lib/attachments/device-images';
import {
  formDraftStorage,
  stepDraftStorage,
  transitionDraftStorage,
  workflowDraftStorage,
} from '@/lib/designer/draft-storage';
import { storage } from '@/lib/platform/storage/device-storage';
import { getDraftPrefix } from '@/lib/sync/storage-keys';
import { getStepFormValues } from '@/lib/workflows/step-form';
import type { TransitionFormValues } from '@/lib/workflows/transition-form';
import { loadDraft } from '@/stores/draft-store';
import { syncNow } from '@/stores/sync/sync-client';
import { pressButton, pressControl } from '@/tests/controls';
import {
  BUILDER_ROLE_ID,
  buildFormDesign,
  buildFormVersion,
  buildParticipantSnapshot,
  buildRecord,
  buildSnapshot,
  buildWorkflowDraft,
  OTHER_USER_ID,
  PROCESS_ID,
  USER_ID,
  WORKSPACE_ID,
} from '@/tests/factories';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const DESIGNER_URL = `/processes/${PROCESS_ID}`;
const WORKFLOW_URL = `${DESIGNER_URL}?tab=workflow`;
const WORKFLOW_PATH = `/api/workflows/${PROCESS_ID}`;
const OWNER = { userId: USER_ID, workspaceId: WORKSPACE_ID };
const FORM_URL = `/records/new?processId=${PROCESS_ID}`;
const PHOTO_FIELD: FieldDef = { key: 'receipt', label: 'Receipt', type: 'photo' };

const describeOnAndroid = Platform.OS === 'android' ? describe : () => {};

function HomeRoute() {
  useInterruptedForm();
  return null;
}

/** Ends a running app without navigation, as a kill does. */
function launchApp(server: FakeApiServer, initialUrl: string) {
  cleanup();
  const routes = {
    index: HomeRoute,
    'records/new': NewRecordRoute,
    'records/[recordId]/index': RecordRoute,
    'processes/[processId]': ProcessDesignerRoute,
  };
  return renderRoutesInWorkspace(routes, { server, initialUrl });
}

function listDraftKeys(): Promise<string[]> {
  return storage.listKeys(getDraftPrefix(OWNER));
}

describe('an unsent comment', () => {
  const record = buildRecord();
  const recordUrl = `/records/${record.id}`;

  async function typeComment(buttonName: string): Promise<FakeApiServer> {
    const server = new FakeApiServer({ snapshot: buildSnapshot(), records: [record] });
    await launchApp(server, '/');
    act(() => router.push(recordUrl));
    await pressButton(buttonName);
    fireEvent.changeText(await screen.findByLabelText(/^Comment/), 'Receipt checked');
    return server;
  }

  describe.each([
    { buttonName: 'Approve', sheetTitle: 'Approve this record?', submitLabel: 'Approve' },
    { buttonName: 'Add a comment', sheetTitle: 'Add a comment', submitLabel: 'Send' },
  ])('in the sheet "$sheetTitle"', ({ buttonName, sheetTitle, submitLabel }) => {
    it('is restored after a kill', async () => {
      const server = await typeComment(buttonName);

      await launchApp(server, recordUrl);
      await pressButton(buttonName);

      expect(await screen.findByDisplayValue('Receipt checked')).toBeOnTheScreen();
    });

    it('is hidden from another account', async () => {
      const server = await typeComment(buttonName);
      server.snapshot.currentMember.userId = OTHER_USER_ID;

      await launchApp(server, recordUrl);
      await pressButton(buttonName);

      expect(await screen.findByLabelText(/^Comment/)).toHaveDisplayValue('');
    });

    it('is deleted when it is sent', async () => {
      const server = await typeComment(buttonName);
      const sheet = within(screen.getAllByLabelText(sheetTitle).at(-1));

      await userEvent.press(sheet.getByRole('button', { name: submitLabel }));

      await waitFor(() => expect(server.records.findRecord(record.id).history.at(-1).comment).toBe('Receipt checked'));
      expect(await listDraftKeys()).toEqual([]);
    });

    it('is deleted when the member discards it', async () => {
      await typeComment(buttonName);

      act(() => router.back());
      await pressButton('Discard');

      await waitFor(() => expect(screen).toHavePathname('/'));
      expect(await listDraftKeys()).toEqual([]);
    });
  });

  it('of an action is not restored for another step entry', async () => {
    const server = await typeComment('Approve');
    server.records.saveRecord({ ...record, version: 2, stepEntryNumber: 2 });

    await launchApp(server, recordUrl);
    await pressButton('Approve');

    expect(await screen.findByLabelText(/^Comment/)).toHaveDisplayValue('');
  });

  it('of an action stays in the open sheet when the step entry changes', async () => {
    const server = await typeComment('Approve');
    server.records.saveRecord({ ...record, version: 2, stepEntryNumber: 2 });

    await act(syncNow);

    expect(screen.getByDisplayValue('Receipt checked')).toBeOnTheScreen();
  });

  it('is kept without a confirmation by a visit that does not edit it', async () => {
    const server = await typeComment('Approve');
    await launchApp(server, '/');
    await act(async () => router.push(recordUrl));
    await screen.findByRole('button', { name: 'Approve' });

    act(() => router.back());

    expect(screen).toHavePathname('/');
    expect(await listDraftKeys()).toHaveLength(1);
  });
});

describe("the form designer's unsaved changes", () => {
  async function addDateField() {
    const server = new FakeApiServer({ snapshot: buildSnapshot() });
    server.addRoute('GET', `/api/forms/${PROCESS_ID}/design`, () => buildFormDesign());
    await launchApp(server, '/');
    act(() => router.push(DESIGNER_URL));
    await pressButton('Add Date field');
    await pressButton('Done');
    return server;
  }

  it('are restored after a kill', async () => {
    const server = await addDateField();

    await launchApp(server, DESIGNER_URL);

    expect(await screen.findByRole('button', { name: 'Edit Date' })).toBeOnTheScreen();
  });

  it('are deleted when the Builder discards them', async () => {
    await addDateField();

    await pressButton('Processes');
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(await formDraftStorage.loadDraft(OWNER, PROCESS_ID)).toBeNull();
  });

  it('are deleted when the Builder becomes a Participant', async () => {
    const server = await addDateField();
    server.snapshot = buildParticipantSnapshot({});

    await act(syncNow);

    expect(await formDraftStorage.loadDraft(OWNER, PROCESS_ID)).toBeNull();
  });
});

async function openWorkflowSheet(buttonName: RegExp): Promise<FakeApiServer> {
  const server = new FakeApiServer({ snapshot: buildSnapshot() });
  server.addRoute('GET', WORKFLOW_PATH, () => buildWorkflowDraft());
  await launchApp(server, '/');
  act(() => router.push(WORKFLOW_URL));
  await pressButton(buttonName);
  return server;
}

async function reopenWorkflowSheet(server: FakeApiServer, buttonName: RegExp): Promise<void> {
  await launchApp(server, WORKFLOW_URL);
  await pressButton(buttonName);
}

async function typeStepName() {
  const server = await openWorkflowSheet(/^Edit Review/);
  fireEvent.changeText(await screen.findByLabelText('Step name'), 'Triage');
  return server;
}

describe('text in an open step sheet', () => {
  async function confirmDiscard(): Promise<void> {
    const confirmation = within(await screen.findByLabelText('Discard your changes?'));
    await userEvent.press(confirmation.getByRole('button', { name: 'Discard' }));
  }

  it('stays if the Builder goes back and then keeps editing', async () => {
    await typeStepName();

    act(() => router.back());
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Triage')).toBeOnTheScreen();
  });

  it('needs no confirmation once it is saved', async () => {
    const server = await typeStepName();
    server.addRoute('PUT', WORKFLOW_PATH, () => buildWorkflowDraft({ revision: 2 }));
    await pressButton('Save step');

    act(() => router.back());

    expect(screen).toHavePathname('/');
  });

  it('is restored after a kill', async () => {
    const server = await typeStepName();

    await reopenWorkflowSheet(server, /^Edit Review/);

    expect(await screen.findByDisplayValue('Triage')).toBeOnTheScreen();
  });

  it('is not restored for another step', async () => {
    const server = await typeStepName();

    await reopenWorkflowSheet(server, /^Edit Approved/);

    expect(await screen.findByLabelText('Step name')).toHaveDisplayValue('Approved');
  });

  it('is hidden from another account', async () => {
    const server = await typeStepName();
    server.snapshot.currentMember.userId = OTHER_USER_ID;

    await reopenWorkflowSheet(server, /^Edit Review/);

    expect(await screen.findByLabelText('Step name')).toHaveDisplayValue('Review');
  });

  it("does not revert another Builder's newer change to the step", async () => {
    const server = await typeStepName();
    const newerDraft = buildWorkflowDraft({ revision: 2 });
    Object.assign(newerDraft.steps[0], { dueHours: 48, preventSelfApproval: true });
    server.addRoute('GET', WORKFLOW_PATH, () => newerDraft);
    server.addRoute('PUT', WORKFLOW_PATH, () => buildWorkflowDraft({ revision: 3 }));

    await reopenWorkflowSheet(server, /^Edit Review/);
    await pressButton('Save step');

    expect(server.findRequests('PUT', WORKFLOW_PATH).at(-1)?.body).toMatchObject({
      steps: [{ name: 'Triage', dueHours: 48, preventSelfApproval: true }, {}, {}],
    });
  });

  it.each(['Save step', 'Delete'])('is deleted by "%s"', async (buttonName) => {
    const server = await typeStepName();
    server.addRoute('PUT', WORKFLOW_PATH, () => buildWorkflowDraft({ revision: 2 }));

    await pressButton(buttonName);

    await waitFor(async () => expect(await listDraftKeys()).toEqual([]));
  });

  it('is deleted when the Builder discards it after a kill', async () => {
    const server = await typeStepName();
    await reopenWorkflowSheet(server, /^Edit Review/);

    await pressButton('Close');
    await confirmDiscard();

    await waitFor(async () => expect(await listDraftKeys()).toEqual([]));
  });

  it('is deleted when the Builder goes back and discards it', async () => {
    await typeStepName();

    act(() => router.back());
    await confirmDiscard();

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(await listDraftKeys()).toEqual([]);
  });

  it('is kept by a permission change after which the Builder still manages the process', async () => {
    const server = await typeStepName();
    server.snapshot.currentMember.accessVersion = '2';

    await act(syncNow);

    expect(await listDraftKeys()).toHaveLength(1);
  });

  it('is deleted when the Builder becomes a Participant', async () => {
    const server = await typeStepName();
    server.snapshot = buildParticipantSnapshot({});

    await act(syncNow);

    expect(await listDraftKeys()).toEqual([]);
  });
});

describe('a condition in an open transition sheet', () => {
  async function typeConditionValue(): Promise<FakeApiServer> {
    const server = await openWorkflowSheet(/^Approve\b/);
    await pressButton('Add a condition');
    fireEvent.changeText(screen.getByLabelText('Value of condition 1'), '500');
    return server;
  }

  it('is saved after a kill', async () => {
    const server = await typeConditionValue();
    server.addRoute('PUT', WORKFLOW_PATH, () => buildWorkflowDraft({ revision: 2 }));

    await reopenWorkflowSheet(server, /^Approve\b/);
    await pressButton('Save route');

    const body = server.findRequests('PUT', WORKFLOW_PATH).at(-1)?.body;
    expect(body).toHaveProperty('transitions.0.condition', 'amount > 500');
  });

  it('is restored after a kill as incomplete text', async () => {
    const server = await openWorkflowSheet(/^Approve\b/);
    server.addRoute('POST', `${WORKFLOW_PATH}/check-condition`, () => ({ expression: null, issues: [] }));
    await pressButton('Edit as text');
    fireEvent.changeText(screen.getByLabelText('Condition as text'), 'amount >');

    await reopenWorkflowSheet(server, /^Approve\b/);

    expect(await screen.findByLabelText('Condition as text')).toHaveDisplayValue('amount >');
  });

  it('is not restored for another transition', async () => {
    const server = await typeConditionValue();

    await reopenWorkflowSheet(server, /^Reject\b/);

    await screen.findByRole('button', { name: 'Save route' });
    expect(screen.queryByLabelText('Value of condition 1')).toBeNull();
  });
});

describe('a restored transition that names a deleted step', () => {
  async function saveRestoredTransition(changes: Partial<TransitionFormValues>): Promise<FakeApiServer> {
    const server = new FakeApiServer({ snapshot: buildSnapshot() });
    server.addRoute('GET', WORKFLOW_PATH, () => buildWorkflowDraft({ transitions: [] }));
    server.addRoute('PUT', WORKFLOW_PATH, () => buildWorkflowDraft({ revision: 2 }));
    const baseValues = { action: 'approve', toStepId: '', defaultStepId: null, linkedRecord: null } as const;
    await transitionDraftStorage.storeDraft(OWNER, `${PROCESS_ID}/transitions/review`, {
      baseValues,
      values: { ...baseValues, ...changes },
      condition: { text: 'amount > 500', rows: null },
    });
    server.addRoute('POST', `${WORKFLOW_PATH}/check-condition`, () => ({ expression: null, issues: [] }));
    await reopenWorkflowSheet(server, /^Add a route/);
    await pressButton('Save route');
    return server;
  }

  it('asks for another target', async () => {
    await saveRestoredTransition({ toStepId: 'deleted' });

    expect(await screen.findByText('Choose a step.')).toBeOnTheScreen();
  });

  it('adds no default transition to that step', async () => {
    const server = await saveRestoredTransition({ toStepId: 'approved', defaultStepId: 'deleted' });

    await waitFor(() => expect(server.findRequests('PUT', WORKFLOW_PATH)).toHaveLength(1));
    expect(server.findRequests('PUT', WORKFLOW_PATH)[0].body).toMatchObject({
      transitions: [{ toStepId: 'approved' }],
    });
  });
});

it('connects a restored new step to the last step if its predecessor was deleted', async () => {
  const server = new FakeApiServer({ snapshot: buildSnapshot() });
  server.addRoute('GET', WORKFLOW_PATH, () => buildWorkflowDraft());
  server.addRoute('PUT', WORKFLOW_PATH, () => buildWorkflowDraft({ revision: 2 }));
  const baseValues = getStepFormValues(buildWorkflowDraft(), undefined);
  const values = { ...baseValues, name: 'Payment', assigneeRoleId: BUILDER_ROLE_ID, predecessorId: 'deleted' };
  await stepDraftStorage.storeDraft(OWNER, `${PROCESS_ID}/steps/`, { baseValues, values, condition: null });
  await reopenWorkflowSheet(server, /^Add a step/);

  await pressButton('Add step');

  const { steps, transitions } = server.findRequests('PUT', WORKFLOW_PATH)[0].body as WorkflowDraft;
  expect(transitions[0]).toMatchObject({ fromStepId: 'review', toStepId: steps[1].id });
});

describe('a workflow edit whose save has failed', () => {
  async function renameStep() {
    const server = await typeStepName();
    server.addRoute('PUT', WORKFLOW_PATH, () => Promise.reject(new FakeApiError(500, 'internal_error')));
    await pressButton('Save step');
    await screen.findByText(/^Not saved/);
    return server;
  }

  it('is restored after a kill', async () => {
    const server = await renameStep();

    await launchApp(server, WORKFLOW_URL);

    expect(await screen.findByText('Triage')).toBeOnTheScreen();
  });

  it('keeps its base revision, so that it cannot overwrite a newer draft', async () => {
    const server = await renameStep();
    server.addRoute('GET', WORKFLOW_PATH, () => buildWorkflowDraft({ revision: 5 }));

    await launchApp(server, WORKFLOW_URL);
    await pressButton('Retry');

    expect(server.findRequests('PUT', WORKFLOW_PATH).at(-1)?.body).toMatchObject({ baseRevision: 1 });
  });

  it('is hidden from another account', async () => {
    const server = await renameStep();
    server.snapshot.currentMember.userId = OTHER_USER_ID;

    await launchApp(server, WORKFLOW_URL);

    expect(await screen.findByText('Review')).toBeOnTheScreen();
  });

  it('is deleted when the Builder discards it', async () => {
    await renameStep();

    await pressButton('Processes');
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(await workflowDraftStorage.loadDraft(OWNER, PROCESS_ID)).toBeNull();
  });

  it('is deleted when the Builder discards it together with an unsaved form', async () => {
    const server = await renameStep();
    server.addRoute('GET', `/api/forms/${PROCESS_ID}/design`, () => buildFormDesign());
    await pressControl('Form', 'tab');
    await pressButton('Add Date field');
    await pressButton('Done');

    await pressButton('Processes');
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(await listDraftKeys()).toEqual([]);
  });

  it('is deleted when the Builder becomes a Participant', async () => {
    const server = await renameStep();

    server.snapshot = buildParticipantSnapshot({});
    await act(syncNow);

    expect(await workflowDraftStorage.loadDraft(OWNER, PROCESS_ID)).toBeNull();
  });
});

describeOnAndroid('a kill while the camera is open', () => {
  async function openForm(field: FieldDef) {
    const formVersions = [buildFormVersion({ fields: [field] })];
    const server = new FakeApiServer({ snapshot: buildSnapshot({ formVersions }) });
    await launchApp(server, FORM_URL);
    return server;
  }

  async function takePhotoWithoutReturning() {
    const assets = [{ uri: 'file:///receipt.jpg', width: 800, height: 600 }];
    jest.mocked(launchCameraAsync).mockReturnValueOnce(new Promise(() => {}));
    jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets });
    await pressButton(/^Add.*Receipt/);
    await pressButton(/^Take/);
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  }

  beforeEach(() => localImages.deleteAllImages());

  it.each(['/', FORM_URL])('shows the photo in its form after a launch at %s', async (initialUrl) => {
    const server = await openForm(PHOTO_FIELD);
    await takePhotoWithoutReturning();

    await launchApp(server, initialUrl);

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('adds the photo to its table row', async () => {
    const columns: FieldDef[] = [{ key: 'item', label: 'Item', type: 'text' }, PHOTO_FIELD];
    const server = await openForm({ key: 'items', label: 'Items', type: 'table', columns });
    await pressButton(/^Add.*Items/);
    fireEvent.changeText(await screen.findByLabelText('Item'), 'Taxi');
    await takePhotoWithoutReturning();

    await launchApp(server, '/');

    await screen.findByText('Continuing your draft');
    const [attachmentId] = await localImages.listNames();
    expect((await loadDraft(PROCESS_ID))?.values.items).toMatchObject([
      { values: { item: 'Taxi', receipt: [attachmentId] } },
    ]);
  });
});

describeOnAndroid('the back button', () => {
  it('stays in an app that a link has opened', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp(new FakeApiServer({ snapshot: buildSnapshot() }), FORM_URL);
    await screen.findByRole('button', { name: 'Submit' });

    act(() => void addEventListener.mock.lastCall?.[1]());

    expect(screen).toHavePathname('/records');
  });
});
