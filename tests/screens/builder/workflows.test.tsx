import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { WorkflowTab } from '@/components/workflows/workflow-tab';
import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { SaveWorkflow, SimulateWorkflow, Simulation, WorkflowDraft } from '@/lib/api/generated';
import { pressButton } from '@/tests/controls';
import { buildProcess, buildSnapshot, buildWorkflowDraft } from '@/tests/factories';
import { selectOption } from '@/tests/pickers';
import { renderInWorkspace } from '@/tests/render-in-workspace';

const WORKFLOW_PATH = '/api/workflows/{processId}';

async function renderEditor(overrides: Partial<WorkflowDraft> = {}) {
  const process = buildProcess({ status: 'draft', currentWorkflowVersionId: null });
  const server = new FakeApiServer({ snapshot: buildSnapshot({ processes: [process] }) });
  let draft = buildWorkflowDraft(overrides);
  const saveDraft = jest.fn(({ baseRevision, ...definition }: SaveWorkflow) => {
    draft = { ...draft, ...definition, revision: baseRevision + 1 };
    return draft;
  });
  server.addRoute('GET', WORKFLOW_PATH, () => draft);
  server.addRoute('PUT', WORKFLOW_PATH, ({ body }) => saveDraft(body as SaveWorkflow));
  await renderInWorkspace(<WorkflowTab process={process} />, { server });
  await screen.findByText('Review');
  return { server, saveDraft, getDraft: () => draft };
}

it('saves a conditional second approval from the step sheet', async () => {
  const { getDraft } = await renderEditor();

  await pressButton('Add a step');
  await userEvent.type(await screen.findByLabelText('Step name'), 'Director');
  await selectOption('Who handles it', 'Viewer');
  await pressButton('Add a condition');
  await userEvent.type(screen.getByLabelText('Value of condition 1'), '500');
  await pressButton('Add step');

  await waitFor(() => expect(getDraft().steps[1]?.name).toBe('Director'));
  expect(getDraft().transitions[0]).toMatchObject({ condition: 'amount > 500', toStepId: getDraft().steps[1]?.id });
});

it('shows the errors of an incomplete step', async () => {
  await renderEditor();

  await pressButton('Add a step');
  await pressButton('Add step');

  expect(await screen.findByText('Give the step a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a role.')).toBeOnTheScreen();
});

it('keeps the previous target as the default when a transition gains a condition', async () => {
  const { getDraft } = await renderEditor();

  await pressButton(/^Approve\b/);
  await pressButton('Add a condition');
  await userEvent.type(screen.getByLabelText('Value of condition 1'), '9000');
  await selectOption('Send the record to', 'Rejected');
  await pressButton('Save route');

  await waitFor(() => expect(getDraft().revision).toBe(2));
  expect(getDraft().transitions.slice(0, 2)).toEqual([
    { fromStepId: 'review', action: 'approve', toStepId: 'rejected', condition: 'amount > 9000' },
    { fromStepId: 'review', action: 'approve', toStepId: 'approved' },
  ]);
});

it('offers a keyboard with a minus key for a number without a minimum', async () => {
  await renderEditor();

  await pressButton(/^Approve\b/);
  await pressButton('Add a condition');

  const { inputMode, keyboardType } = screen.getByLabelText('Value of condition 1').props;
  expect(inputMode ?? keyboardType).toBe(Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric');
});

it('does not save a condition without a value', async () => {
  const { saveDraft } = await renderEditor();

  await pressButton(/^Approve\b/);
  await pressButton('Add a condition');
  await pressButton('Save route');

  expect(await screen.findByText('Needs a value')).toBeOnTheScreen();
  expect(saveDraft).not.toHaveBeenCalled();
});

it('highlights the step that blocks Publish', async () => {
  const issue = { code: 'unreachableStep', severity: 'blocking', stepId: 'rejected' } as const;
  await renderEditor({ issues: [{ ...issue, transitionIndex: null, parameters: {} }] });

  await pressButton('Publish');

  expect(await screen.findByLabelText('Rejected, blocks publishing')).toHaveTextContent(/No step leads here/);
});

it('restores a deleted step with Undo', async () => {
  const { getDraft } = await renderEditor();
  await pressButton(/^Edit Rejected/);
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Add a step' });

  await pressButton('Undo');

  await waitFor(() => expect(getDraft()).toMatchObject({ revision: 3, steps: buildWorkflowDraft().steps }));
});

it('keeps an edit on screen when its save conflicts', async () => {
  const { saveDraft } = await renderEditor();
  saveDraft.mockImplementation(() => {
    throw new FakeApiError(409, 'version_conflict');
  });

  await pressButton(/^Edit Review/);
  await userEvent.type(await screen.findByLabelText('Step name'), 'er');
  await pressButton('Save step');

  expect(await screen.findByText('Not saved. Someone else changed this workflow.')).toBeOnTheScreen();
  expect(screen.getByText('Reviewer')).toBeOnTheScreen();
});

it('sends no action for an automatic step in a simulation', async () => {
  const automaticStep = { id: 'triage', name: 'Triage', automatic: true };
  const { server } = await renderEditor({ steps: [automaticStep, ...buildWorkflowDraft().steps] });
  const sentActions: SimulateWorkflow['actions'][] = [];
  server.addRoute<SimulateWorkflow>('POST', `${WORKFLOW_PATH}/simulate`, ({ body }): Simulation => {
    sentActions.push(body.actions);
    return {
      actions: [
        {
          stepId: 'triage',
          action: 'complete',
          roleId: null,
          isRefused: false,
          transition: null,
          skippedTransitions: [],
        },
      ],
      availableActions: ['returnToSubmitter'],
      currentStepId: 'review',
      status: 'open',
      pendingRoleIds: [],
      isReturned: false,
    };
  });

  await pressButton('Test run');
  await pressButton('Send back');

  await waitFor(() => expect(sentActions.at(-1)).toEqual(['returnToSubmitter']));
});
