import { range } from 'es-toolkit';
import { act, fireEvent, screen, userEvent, waitFor } from 'expo-router/testing-library';

import ProcessesRoute from '@/app/(workspace)/(tabs)/processes';
import ProcessDesignerRoute from '@/app/(workspace)/processes/[processId]';
import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { FormInput, ProcessInput, TemplateGallery } from '@/lib/api/generated';
import { pressButton } from '@/tests/controls';
import {
  buildFormDesign,
  buildFormVersion,
  buildId,
  buildParticipantSnapshot,
  buildProcess,
  buildSnapshot,
  buildWorkflowVersion,
  OTHER_USER_ID,
  PROCESS_ID,
  VIEWER_ROLE_ID,
} from '@/tests/factories';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const GALLERY: TemplateGallery = {
  rolesByKey: { manager: { id: null, name: 'Manager' } },
  templates: [
    {
      id: 'leave_request',
      name: 'Leave request',
      description: 'Staff ask for time off.',
      icon: 'beach-access',
      color: 'blue',
      fields: [{ key: 'first_day', label: 'First day', type: 'date' }],
      steps: [
        { id: 'manager', name: 'Approval', roleKey: 'manager', parallelRoleKeys: [], dueHours: 72, terminal: false },
      ],
      permissions: [],
      widgets: [],
    },
  ],
};

describe('process list', () => {
  function renderList(snapshot = buildSnapshot(), loadGallery = async (): Promise<TemplateGallery> => GALLERY) {
    const server = new FakeApiServer({ snapshot });
    server.addRoute('GET', '/api/templates', loadGallery);
    server.addRoute('GET', '/api/processes/open-record-counts', () => ({ countByProcessId: { [PROCESS_ID]: 12 } }));
    return renderRoutesInWorkspace({ index: ProcessesRoute }, { server });
  }

  it('shows the step count and the open record count', async () => {
    await renderList();

    expect(await screen.findByText('1 step · 12 open')).toBeOnTheScreen();
  });

  it('shows "Start from scratch" only once the templates have loaded', async () => {
    let resolveGallery: (gallery: TemplateGallery) => void;
    const pendingGallery = new Promise<TemplateGallery>((resolve) => (resolveGallery = resolve));
    const { server } = await renderList(buildSnapshot(), () => pendingGallery);
    await waitFor(() => expect(server.findRequests('GET', '/api/templates')).toHaveLength(1));
    expect(screen.queryByText('Start from scratch')).toBeNull();

    act(() => resolveGallery(GALLERY));

    expect(await screen.findByText('Start from scratch')).toBeOnTheScreen();
  });

  it('shows "Start from scratch" if the templates fail to load', async () => {
    await renderList(buildSnapshot(), () => Promise.reject(new FakeApiError(403, 'forbidden')));

    expect(await screen.findByText('Start from scratch')).toBeOnTheScreen();
  });

  it('gives a Participant only the process and its Start button', async () => {
    await renderList(buildParticipantSnapshot({ create: true, read: 'own' }));

    const buttons = await screen.findAllByRole('button');

    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(['Expense claim', 'Start Expense claim']);
  });

  it('searches names without regard to case and accents', async () => {
    await renderList(
      buildSnapshot({ processes: [buildProcess(), buildProcess({ id: buildId(20), name: 'Übergabe' })] }),
    );

    await userEvent.type(screen.getByLabelText('Search processes'), 'uber');

    expect([screen.queryByText('Übergabe'), screen.queryByText('Expense claim')]).toEqual([expect.anything(), null]);
  });

  it('omits an archived process from Active', async () => {
    await renderList(buildSnapshot({ processes: [buildProcess({ status: 'archived' })] }));

    expect(screen.queryByText('Expense claim')).toBeNull();
  });

  it('lists an archived process under Archived', async () => {
    await renderList(buildSnapshot({ processes: [buildProcess({ status: 'archived' })] }));

    await pressButton('Archived');

    expect(screen.getByText('Expense claim')).toBeOnTheScreen();
  });

  it('requires a name for a new process', async () => {
    await renderList();

    await pressButton('New process');
    await pressButton('Create process');

    expect(await screen.findByText('Give the process a name')).toBeOnTheScreen();
  });

  it('saves the name, icon and colour', async () => {
    const { server } = await renderList();
    const handleSave = jest.fn((_request: { body: ProcessInput }) => buildProcess());
    server.addRoute('PUT', `/api/processes/${PROCESS_ID}`, handleSave);

    await pressButton('Options for Expense claim');
    await userEvent.press(await screen.findByText('Rename'));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Travel');
    await userEvent.press(screen.getByRole('radio', { name: 'Plane' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Blue' }));
    await pressButton('Save');

    expect(handleSave.mock.lastCall?.[0].body).toMatchObject({ name: 'Travel', icon: 'flight', color: 'blue' });
  });

  it('opens the workflow of a process that is created from a template', async () => {
    const { server } = await renderList();
    server.addRoute('POST', '/api/processes/from-template', () => buildProcess());

    await pressButton('Template: Leave request');
    await pressButton('Use this template');

    await waitFor(() => expect(screen).toHavePathnameWithParams(`/processes/${PROCESS_ID}?tab=workflow`));
  });
});

describe('form designer', () => {
  const FORM_PATH = `/api/forms/${PROCESS_ID}`;

  function createServer(design = buildFormDesign(), snapshot = buildSnapshot()) {
    const server = new FakeApiServer({ snapshot });
    server.addRoute('GET', `${FORM_PATH}/design`, () => design);
    server.addRoute<FormInput>('PUT', FORM_PATH, ({ body }) =>
      buildFormVersion({ version: body.baseVersion + 1, fields: body.fields }),
    );
    return server;
  }

  function renderDesigner(server = createServer()) {
    return renderRoutesInWorkspace(
      { 'processes/[processId]': ProcessDesignerRoute },
      { server, initialUrl: `/processes/${PROCESS_ID}` },
    );
  }

  function rejectSaves(server: FakeApiServer, error: FakeApiError) {
    server.addRoute('PUT', FORM_PATH, () => {
      throw error;
    });
  }

  async function addDateField() {
    await pressButton('Add Date field');
    await pressButton('Done');
  }

  async function deleteAmountField() {
    await pressButton('Edit Amount');
    await pressButton('Delete');
  }

  async function expectFieldLabels(labels: string[]) {
    await waitFor(() => {
      const cards = screen.getAllByLabelText(/^Edit /);
      expect(cards.map((card) => card.props.accessibilityLabel)).toEqual(labels.map((label) => `Edit ${label}`));
    });
  }

  it('saves a tapped field with its suggested key and hidden roles', async () => {
    const { server } = await renderDesigner();

    await pressButton('Add Number field');
    fireEvent.changeText(await screen.findByLabelText('Label'), 'Annual salary');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Hidden from Viewer' }));
    await pressButton('Done');
    await pressButton('Save');

    await screen.findByText(/Version 2 saved/);
    expect(server.findRequests('PUT', FORM_PATH)[0].body).toMatchObject({
      baseVersion: 1,
      fields: [{ key: 'title' }, { key: 'amount' }, { key: 'annual_salary', type: 'number' }],
      hiddenRoleIdsByFieldKey: { annual_salary: [VIEWER_ROLE_ID] },
    });
  });

  it('freezes a published key', async () => {
    await renderDesigner();

    await pressButton('Edit Amount');

    expect(await screen.findByLabelText('Key')).toBeDisabled();
  });

  it('reorders without a drag', async () => {
    await renderDesigner();

    await pressButton('Edit Amount');
    await pressButton('Move up');
    await pressButton('Done');

    await expectFieldLabels(['Amount', 'Title']);
  });

  it('restores a deleted field with Undo', async () => {
    await renderDesigner();
    await deleteAmountField();
    await expectFieldLabels(['Title']);

    await pressButton('Undo');

    await expectFieldLabels(['Title', 'Amount']);
  });

  it('does not send a form with an invalid field', async () => {
    const { server } = await renderDesigner();
    await pressButton('Edit Amount');
    fireEvent.changeText(await screen.findByLabelText('Label'), ' ');
    await pressButton('Done');

    await pressButton('Save');

    expect(await screen.findByText('Fix 1 field first')).toBeOnTheScreen();
    expect(server.findRequests('PUT', FORM_PATH)).toEqual([]);
  });

  it('names the limit when a field is added to a full form', async () => {
    const fields = range(100).map((index) => ({ key: `key_${index}`, label: `Field ${index}`, type: 'text' as const }));
    await renderDesigner(createServer(buildFormDesign({ formVersion: buildFormVersion({ fields }) })));

    await userEvent.press(await screen.findByLabelText('Add Text field'));

    expect(screen.getByText('A form can have up to 100 fields.')).toBeOnTheScreen();
  });

  it('combines the draft with a version that another Builder saved', async () => {
    const { server } = await renderDesigner();
    await addDateField();
    const fields = [{ key: 'photo', label: 'Receipt', type: 'photo' as const }, ...buildFormVersion().fields];
    const formVersion = buildFormVersion({ version: 2, fields, createdBy: OTHER_USER_ID });
    server.addRoute('GET', `${FORM_PATH}/design`, () => buildFormDesign({ formVersion }));
    rejectSaves(server, new FakeApiError(409, 'version_conflict'));

    await pressButton('Save');
    await screen.findByText(/Tom Weber saved version 2/);
    await pressButton('Combine with my changes');

    await expectFieldLabels(['Receipt', 'Title', 'Amount', 'Date']);
  });

  it('restores a removed field that a step of the workflow uses', async () => {
    const { server } = await renderDesigner();
    const dependencies = [{ stepName: 'Manager', fieldKey: 'amount', option: null }];
    rejectSaves(server, new FakeApiError(422, 'field_used_by_workflow', { dependencies }));
    await deleteAmountField();

    await pressButton('Save');
    await screen.findByText('The step “Manager” uses this field');
    await pressButton('Put it back');

    await expectFieldLabels(['Title', 'Amount']);
  });

  it('keeps the draft when the server is unreachable', async () => {
    const { server } = await renderDesigner();
    await addDateField();
    server.isOffline = true;

    await pressButton('Save');

    await screen.findByText(/cannot be reached/);
    await expectFieldLabels(['Title', 'Amount', 'Date']);
  });

  it('loads an earlier version from the history', async () => {
    const formVersion = buildFormVersion({ id: buildId(20), version: 2, fields: buildFormVersion().fields.slice(1) });
    const snapshot = buildSnapshot({ formVersions: [buildFormVersion(), formVersion] });
    await renderDesigner(createServer(buildFormDesign({ formVersion }), snapshot));

    await pressButton('Version history');
    await pressButton('Restore version 1');

    await expectFieldLabels(['Title', 'Amount']);
  });

  it('omits a field from the preview of a role that it is hidden from', async () => {
    await renderDesigner(createServer(buildFormDesign({ hiddenRoleIdsByFieldKey: { amount: [VIEWER_ROLE_ID] } })));
    await pressButton('Preview');
    await screen.findByLabelText('Amount');

    await userEvent.press(screen.getByRole('radio', { name: 'Viewer' }));

    expect(screen.queryByLabelText('Amount')).toBeNull();
  });

  it('omits from the preview a field that only a step fills in', async () => {
    const { steps } = buildWorkflowVersion();
    const stepFields = [{ key: 'amount', isStepOnly: true }];
    const workflowVersion = buildWorkflowVersion({
      steps: steps.map((step) => (step.terminal ? step : { ...step, stepFields })),
    });
    await renderDesigner(createServer(buildFormDesign(), buildSnapshot({ workflowVersions: [workflowVersion] })));

    await pressButton('Preview');

    await screen.findByRole('button', { name: 'Submit' });
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });

  it('is not available to a Participant', async () => {
    await renderDesigner(createServer(buildFormDesign(), buildParticipantSnapshot({ create: true })));

    expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
  });
});
