import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import RecordRoute from '@/app/(workspace)/records/[recordId]';
import FilteredRecordsRoute from '@/app/(workspace)/records/list';
import NewRecordRoute from '@/app/(workspace)/records/new';
import { DelegationSheet } from '@/components/approvals/delegation-sheet';
import { WorkflowTab } from '@/components/workflows/workflow-tab';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { SaveWorkflow } from '@/lib/api/generated';
import { loadDraft } from '@/stores/draft-store';
import { buildApprovalSnapshot } from '@/tests/factories/approvals';
import { pressButton } from '@/tests/controls';
import {
  buildProcess,
  buildRecord,
  buildWorkflowDraft,
  PARTICIPANT_ROLE_ID,
  PROCESS_ID,
  USER_ID,
} from '@/tests/factories';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const ROUTES = {
  'records/list': FilteredRecordsRoute,
  'records/new': NewRecordRoute,
  'records/[recordId]/index': RecordRoute,
  delegation: () => <DelegationSheet isOpen userId={USER_ID} onClose={jest.fn()} />,
  workflow: () => <WorkflowTab process={buildProcess()} />,
};
const record = buildRecord();
const RECORD_URL = `/records/${record.id}`;
const stepFieldSnapshot = buildApprovalSnapshot({
  stepFields: [{ key: 'reference', required: true, isStepOnly: true }],
});

async function openUrl(initialUrl: string, { snapshot = buildApprovalSnapshot(), records = [record] } = {}) {
  const server = new FakeApiServer({ snapshot, records });
  const savedWorkflows: SaveWorkflow[] = [];
  server.addRoute('GET', '/api/workflows/{processId}', () => buildWorkflowDraft());
  server.addRoute('GET', '/api/workflows/{processId}/outdated-records', () => []);
  server.addRoute('PUT', '/api/workflows/{processId}', ({ body }) => {
    savedWorkflows.push(body as SaveWorkflow);
    return buildWorkflowDraft({ ...(body as SaveWorkflow), revision: 2 });
  });
  await renderRoutesInWorkspace(ROUTES, { server, initialUrl });
  return { savedWorkflows, listRecords: () => server.records.listRecords() };
}

async function pressSheetButton(name: string | RegExp, sheetTitle: string) {
  const sheet = within(await screen.findByLabelText(sheetTitle));
  await userEvent.press(await sheet.findByRole('button', { name }));
}

it('asks for a comment before it returns a record', async () => {
  await openUrl(RECORD_URL);

  await pressButton('Send back');
  await pressSheetButton('Send back', 'Send this record back?');

  expect(await screen.findByText('Add a comment that says why.')).toBeOnTheScreen();
});

it('omits a step-only field from the submission form', async () => {
  await openUrl(`/records/new?processId=${PROCESS_ID}`, { snapshot: stepFieldSnapshot });

  await screen.findByLabelText('Title');
  expect(screen.queryByLabelText('Reference')).toBeNull();
});

it('saves a step field together with the action', async () => {
  const { listRecords } = await openUrl(RECORD_URL, { snapshot: stepFieldSnapshot });

  await pressButton('Approve');
  fireEvent.changeText(await screen.findByLabelText('Reference'), 'A-1');
  await pressSheetButton('Approve', 'Approve this record?');

  await waitFor(() => expect(listRecords()).toMatchObject([{ status: 'done', values: { reference: 'A-1' } }]));
});

it('previews the outcome without the value of a field that a step field makes inactive', async () => {
  const snapshot = buildApprovalSnapshot({ stepFields: [{ key: 'reference' }] });
  const amountField = snapshot.formVersions[0].fields[1];
  amountField.visibilityExpression = { fieldKey: 'reference', operator: 'equal', value: 'Billable' };
  const { transitions } = snapshot.workflowVersions[0];
  transitions.unshift({
    ...transitions[0],
    toStepId: 'rejected',
    condition: 'amount > 500',
    expression: { fieldKey: 'amount', operator: 'greater', value: 500 },
  });
  await openUrl(RECORD_URL, { snapshot, records: [{ ...record, values: { amount: 800, reference: 'Billable' } }] });
  await pressButton('Approve');
  await screen.findByText('It ends as Rejected.');

  fireEvent.changeText(screen.getByDisplayValue('Billable'), 'Free');

  expect(await screen.findByText('It ends as Approved.')).toBeOnTheScreen();
});

it('keeps a typed step field as a draft', async () => {
  await openUrl(RECORD_URL, { snapshot: stepFieldSnapshot });

  await pressButton('Approve');
  await userEvent.type(await screen.findByLabelText('Reference'), 'A');

  expect((await loadDraft(`${record.id}:1`))?.values).toEqual({ reference: 'A' });
});

it('claims a task from the menu', async () => {
  await openUrl(RECORD_URL);

  await pressButton('More options');
  await pressButton(/Take/);

  expect(await screen.findByText('Maya Okafor has it now')).toBeOnTheScreen();
});

it('withdraws an own record from the menu', async () => {
  await openUrl(RECORD_URL, { records: [{ ...record, submitterId: USER_ID }] });

  await pressButton('More options');
  await pressButton(/Withdraw/);
  await pressSheetButton('Withdraw', 'Withdraw this record?');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

it('approves several tasks', async () => {
  const { listRecords } = await openUrl('/records/list?filter={"myTasks":true}', { records: [record, buildRecord()] });

  await pressButton('Approve several');
  await pressButton('Select all');
  await pressButton('Approve 2');

  await waitFor(() => expect(listRecords()).toMatchObject([{ status: 'done' }, { status: 'done' }]));
});

it('requires a delegate for a delegation period', async () => {
  await openUrl('/delegation');

  await pressButton('Save');

  expect(await screen.findByText('Choose a deputy.')).toBeOnTheScreen();
});

describe('workflow editor', () => {
  async function saveStepOption(role: 'switch' | 'checkbox', name: string) {
    await pressButton(/^Edit Review/);
    await pressSheetButton('More options', 'Edit step');
    await userEvent.press(screen.getByRole(role, { name }));
    await pressButton('Save step');
  }

  it('makes a step parallel', async () => {
    const { savedWorkflows } = await openUrl('/workflow');

    await saveStepOption('checkbox', 'Participant');

    await waitFor(() => expect(savedWorkflows[0].steps[0].parallelRoleIds).toEqual([PARTICIPANT_ROLE_ID]));
  });

  it('gives a step that becomes automatic one default transition', async () => {
    const { savedWorkflows } = await openUrl('/workflow');

    await saveStepOption('switch', 'Automatic');

    await waitFor(() =>
      expect(savedWorkflows[0].transitions).toEqual([
        { fromStepId: 'review', action: 'complete', toStepId: 'approved' },
      ]),
    );
  });

  it('saves a workflow option', async () => {
    const { savedWorkflows } = await openUrl('/workflow');

    await pressButton('More options');
    await userEvent.press(screen.getByRole('switch', { name: 'Allow Send back' }));

    await waitFor(() => expect(savedWorkflows[0].options).toEqual({ allowsReturn: true }));
  });
});
