import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { WorkflowDraft } from '@/lib/api/generated';
import { stepDraftStorage, transitionDraftStorage, workflowDraftStorage } from '@/lib/designer/draft-storage';
import { getStepFormValues } from '@/lib/workflows/step-form';
import type { TransitionFormValues } from '@/lib/workflows/transition-form';
import { syncNow } from '@/stores/sync/sync-client';
import { pressButton, pressControl } from '@/tests/controls';
import {
  BUILDER_ROLE_ID,
  buildFormDesign,
  buildParticipantSnapshot,
  buildSnapshot,
  buildWorkflowDraft,
  OTHER_USER_ID,
  PROCESS_ID,
} from '@/tests/factories';
import { launchApp, listDraftKeys, OWNER } from '@/tests/launch-app';

const DESIGNER_URL = `/processes/${PROCESS_ID}`;
const WORKFLOW_URL = `${DESIGNER_URL}?tab=workflow`;
const WORKFLOW_PATH = `/api/workflows/${PROCESS_ID}`;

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
