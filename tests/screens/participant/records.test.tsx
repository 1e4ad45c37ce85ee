import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { range, windowed } from 'es-toolkit';
import { router } from 'expo-router';

import RecordsRoute from '@/app/(workspace)/(tabs)/records';
import RecordRoute from '@/app/(workspace)/records/[recordId]';
import EditRecordRoute from '@/app/(workspace)/records/[recordId]/edit';
import FilteredRecordsRoute from '@/app/(workspace)/records/list';
import NewRecordRoute from '@/app/(workspace)/records/new';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { FieldDef } from '@/lib/api/generated';
import { storage } from '@/lib/platform/storage/device-storage';
import { loadDraft } from '@/stores/draft-store';
import { pressButton } from '@/tests/controls';
import {
  buildFormVersion,
  buildId,
  buildParticipantSnapshot,
  buildRecord,
  buildSnapshot,
  buildWorkflowVersion,
  PROCESS_ID,
} from '@/tests/factories';
import { selectOption } from '@/tests/pickers';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const ROUTES = {
  'records/index': RecordsRoute,
  'records/list': FilteredRecordsRoute,
  'records/new': NewRecordRoute,
  'records/[recordId]/index': RecordRoute,
  'records/[recordId]/edit': EditRecordRoute,
};
const NEW_RECORD_URL = `/records/new?processId=${PROCESS_ID}`;
const record = buildRecord();

async function openUrl(initialUrl: string, { snapshot = buildSnapshot(), records = [record] } = {}) {
  const server = new FakeApiServer({ snapshot, records });
  await renderRoutesInWorkspace(ROUTES, { server, initialUrl });
  return server;
}

afterEach(() => jest.restoreAllMocks());

describe('record list', () => {
  it('invites a submission when it is empty', async () => {
    await openUrl('/records', { records: [] });

    expect(await screen.findByText('No records yet – tap + to submit')).toBeOnTheScreen();
  });

  it('offers no new record to a role that cannot create one', async () => {
    await openUrl('/records', { snapshot: buildParticipantSnapshot({ read: 'all' }) });

    await screen.findByText('Flights to Lisbon');
    expect(screen.queryByRole('button', { name: 'New record' })).toBeNull();
  });

  it('filters by status', async () => {
    await openUrl('/records');

    await selectOption('Status', 'Done');

    expect(await screen.findByText('No matching records')).toBeOnTheScreen();
  });

  it('finds a cached record beyond the first page while offline', async () => {
    const oldestRecord = buildRecord({ values: { title: 'Taxi' }, updatedAt: '2020-01-01T00:00:00Z' });
    const newerRecords = range(110).map((index) => buildRecord({ id: buildId(1000 + index) }));
    const server = await openUrl('/records', { records: [...newerRecords, oldestRecord] });
    await screen.findAllByText('Flights to Lisbon');
    server.isOffline = true;

    fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'taxi');

    expect(await screen.findByText('Taxi')).toBeOnTheScreen();
  });

  it('removes the field value of a chart with its chip', async () => {
    const filter = { processIds: [PROCESS_ID], fieldValue: { key: 'title', value: 'Taxi' } };
    await openUrl(`/records/list?filter=${encodeURIComponent(JSON.stringify(filter))}`);

    await pressButton('Remove filter: Title: Taxi');

    expect(await screen.findByText('Flights to Lisbon')).toBeOnTheScreen();
  });

  it('is named by the back link of an opened record', async () => {
    await openUrl('/records/list?title=Open%20claims&filter=%7B%7D');

    await userEvent.press(await screen.findByText('Flights to Lisbon'));

    expect(await screen.findByRole('button', { name: 'Open claims' })).toBeOnTheScreen();
  });

  it('falls back to all records for a malformed filter parameter', async () => {
    await openUrl('/records/list?filter=%7B');

    await screen.findByText('Flights to Lisbon');
    expect(screen).toHavePathname('/records');
  });
});

describe('record form', () => {
  it('sends the typed values to the server', async () => {
    const server = await openUrl(NEW_RECORD_URL, { records: [] });

    fireEvent.changeText(await screen.findByLabelText(/Title/), 'Taxi');
    fireEvent.changeText(screen.getByLabelText(/Amount/), '18.5');
    await pressButton('Submit');

    await waitFor(() =>
      expect(server.records.listRecords()).toMatchObject([{ values: { title: 'Taxi', amount: 18.5 } }]),
    );
  });

  it('stores a draft while the field keeps the focus', async () => {
    await openUrl(NEW_RECORD_URL);

    fireEvent.changeText(await screen.findByLabelText(/Title/), 'Tax');

    await screen.findByText('Draft saved');
    expect(await loadDraft(PROCESS_ID)).toMatchObject({ values: { title: 'Tax' } });
  });

  it('stays open with its values if the device cannot store the change', async () => {
    await openUrl(`/records/${record.id}/edit`);
    fireEvent.changeText(await screen.findByLabelText(/Title/), 'Flights to Porto');
    jest.spyOn(storage, 'writeEntries').mockRejectedValue(new Error('Disk full'));

    await pressButton('Save');

    expect(await screen.findByText(/could not save your change/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Flights to Porto')).toBeOnTheScreen();
  });

  it('opens the submitted record if the device cannot delete its draft', async () => {
    const server = await openUrl(NEW_RECORD_URL, { records: [] });
    server.isOffline = true;
    fireEvent.changeText(await screen.findByLabelText(/Title/), 'Taxi');
    fireEvent.changeText(screen.getByLabelText(/Amount/), '18.5');
    jest.spyOn(storage, 'removeKeys').mockRejectedValue(new Error('Disk I/O error'));
    jest.spyOn(console, 'warn').mockImplementation();

    await pressButton('Submit');

    expect(await screen.findByRole('heading', { name: 'Taxi' })).toBeOnTheScreen();
  });

  it('has no input for a locked field', async () => {
    const snapshot = buildParticipantSnapshot({ read: 'all', edit: 'all' });
    await openUrl(`/records/${record.id}/edit`, { snapshot, records: [{ ...record, lockedFieldKeys: ['amount'] }] });

    await screen.findByDisplayValue('Flights to Lisbon');
    expect(screen.queryByDisplayValue('800')).toBeNull();
  });
});

describe('record detail', () => {
  it('records an approval with its comment', async () => {
    const server = await openUrl(`/records/${record.id}`);

    await pressButton('Approve');
    fireEvent.changeText(await screen.findByLabelText('Comment (optional)'), 'Agreed');
    await userEvent.press(
      within(screen.getByLabelText('Approve this record?')).getByRole('button', { name: 'Approve' }),
    );

    await waitFor(() =>
      expect(server.records.listRecords()[0].history.at(-1)).toMatchObject({ action: 'approve', comment: 'Agreed' }),
    );
  });

  it('asks before leaving with the comment of an unconfirmed action', async () => {
    await openUrl(`/records/${record.id}`);
    await pressButton('Reject');
    fireEvent.changeText(await screen.findByLabelText('Comment (optional)'), 'The receipt is missing');

    act(() => router.replace('/records'));

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('refuses an action that matches no transition', async () => {
    const snapshot = buildSnapshot({ workflowVersions: [buildWorkflowVersion({ transitions: [] })] });
    await openUrl(`/records/${record.id}`, { snapshot });

    await pressButton('Approve');

    expect(await screen.findByText('No route for this action')).toBeOnTheScreen();
  });

  it('shows no action to a member who is not the assignee', async () => {
    await openUrl(`/records/${record.id}`, { snapshot: buildParticipantSnapshot({ read: 'all', act: true }) });

    await screen.findByText('History');
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('shows the history of a record whose fields exceed the first screen', async () => {
    const fields = range(20).map((index): FieldDef => ({ key: `note_${index}`, label: `Note ${index}`, type: 'text' }));

    await openUrl(`/records/${record.id}`, {
      snapshot: buildSnapshot({ formVersions: [buildFormVersion({ fields })] }),
    });

    expect(await screen.findByText('History')).toBeOnTheScreen();
  });

  it('names the current step of a workflow with too many steps for segments', async () => {
    const stepIds = ['review', ...range(29).map((index) => `step_${index}`)];
    const workflowVersion = buildWorkflowVersion();
    const [firstStep] = workflowVersion.steps;
    const [firstTransition] = workflowVersion.transitions;
    workflowVersion.steps = stepIds.map((id) => ({ ...firstStep, id }));
    workflowVersion.transitions = windowed(stepIds, 2).map(([fromStepId, toStepId]) => ({
      ...firstTransition,
      fromStepId,
      toStepId,
    }));

    await openUrl(`/records/${record.id}`, { snapshot: buildSnapshot({ workflowVersions: [workflowVersion] }) });

    expect(await screen.findByRole('img', { name: 'Step 1 of 30: Review' })).toBeOnTheScreen();
  });

  it('reports an unknown record as unavailable', async () => {
    await openUrl(`/records/${buildId(404)}`);

    expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
  });
});
