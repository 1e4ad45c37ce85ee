import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncStatusScreen } from '@/components/sync/sync-status-screen';
import { Text } from '@/components/ui/text';
import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { actOnRecord, commentOnRecord, createRecord, updateRecord } from '@/stores/pending-change-store';
import { syncClient, syncNow } from '@/stores/sync/sync-client';
import { buildId, buildRecord, buildSnapshot, FORM_VERSION_ID, PROCESS_ID } from '@/tests/factories';
import { renderWithProviders } from '@/tests/render';
import { renderInWorkspace } from '@/tests/render-in-workspace';
import { signInToWorkspace } from '@/tests/sync/sign-in';

const record = buildRecord();
const approvedRecord = buildRecord({
  ...record,
  revision: 2,
  stepEntryNumber: 2,
  currentStepId: 'approved',
  status: 'done',
});

async function signInAndGoOffline() {
  const server = new FakeApiServer({ snapshot: buildSnapshot(), records: [record] });
  await signInToWorkspace(server);
  server.isOffline = true;
  syncClient.setConnected(false);
  return server;
}

function goOnline(server: FakeApiServer) {
  server.isOffline = false;
  syncClient.setConnected(true);
  return syncNow();
}

function submitTitle(title: string, recordId = buildId(100)) {
  return createRecord({
    recordId,
    processId: PROCESS_ID,
    formVersionId: FORM_VERSION_ID,
    values: { title, amount: 42 },
  });
}

function WorkspaceName() {
  return <Text>{useSnapshot().workspace.name}</Text>;
}

describe('workspace gate', () => {
  it('keeps the cached snapshot when the server is unreachable', async () => {
    const { server } = await renderInWorkspace(<WorkspaceName />);
    server.isOffline = true;

    await act(syncNow);

    expect(screen.getByText('Facilities')).toBeOnTheScreen();
  });

  it('shows the forbidden state after removal from the workspace', async () => {
    const { server } = await renderInWorkspace(<WorkspaceName />);
    server.forcedError = new FakeApiError(403, 'forbidden');

    await act(syncNow);

    expect(screen.getByText('Not available to you')).toBeOnTheScreen();
  });
});

describe('sync banner', () => {
  it('counts the pending changes while offline', async () => {
    await signInAndGoOffline();
    await submitTitle('Taxi', buildId(100));
    await submitTitle('Hotel', buildId(101));

    renderWithProviders(<SyncBanner isUpdateReady={false} />);

    expect(screen.getByText('Offline – 2 changes pending')).toBeOnTheScreen();
  });

  it('disappears once the changes are sent', async () => {
    const server = await signInAndGoOffline();
    await submitTitle('Taxi');
    renderWithProviders(<SyncBanner isUpdateReady={false} />);

    await act(() => goOnline(server));

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('sync status', () => {
  it('counts down to the next attempt', async () => {
    await signInAndGoOffline();
    renderWithProviders(<SyncStatusScreen />);

    await act(() => submitTitle('Taxi'));
    await act(() => jest.advanceTimersByTimeAsync(2_000));

    expect(screen.getByText('New record · next try in 3 s')).toBeOnTheScreen();
  });

  async function renderFieldConflict() {
    const server = await signInAndGoOffline();
    await updateRecord(record, { values: { amount: 820 }, baseValues: { amount: 800 } });
    server.records.saveRecord({ ...record, revision: 2, values: { ...record.values, amount: 790 } });
    await goOnline(server);
    renderWithProviders(<SyncStatusScreen />);
    return server;
  }

  it('names the author and the field of a conflicting edit', async () => {
    await renderFieldConflict();

    expect(await screen.findByText('You and Tom Weber both changed “Amount”')).toBeOnTheScreen();
  });

  it("saves the member's value with the local resolution", async () => {
    const server = await renderFieldConflict();

    await userEvent.press(screen.getByRole('button', { name: 'Keep mine' }));

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(server.records.findRecord(record.id).values.amount).toBe(820);
  });

  it('adds a conflicting action to the history with the local resolution', async () => {
    const server = await signInAndGoOffline();
    await actOnRecord(record, 'reject', 'No receipt');
    server.records.saveRecord(approvedRecord);
    await goOnline(server);
    renderWithProviders(<SyncStatusScreen />);

    await userEvent.press(await screen.findByRole('button', { name: 'Keep mine' }));

    await screen.findByText('Everything is sent');
    expect(server.records.findRecord(record.id).history.at(-1).comment).toBe(
      'My decision at Review: Rejected\nNo receipt',
    );
  });

  it('says that the step fields of a conflicting action are not saved', async () => {
    const server = await signInAndGoOffline();
    await actOnRecord(record, 'approve', undefined, { edit: { values: { amount: 700 }, baseValues: { amount: 800 } } });
    server.records.saveRecord(approvedRecord);
    await goOnline(server);

    renderWithProviders(<SyncStatusScreen />);

    expect(
      await screen.findByText('The fields that you filled in are not saved with either choice.'),
    ).toBeOnTheScreen();
  });

  it('shows the reason and the input after removal from the workspace', async () => {
    const server = await signInAndGoOffline();
    await submitTitle('Taxi');
    server.forcedError = new FakeApiError(403, 'forbidden');
    await goOnline(server);

    renderWithProviders(<SyncStatusScreen />);

    expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
    expect(screen.getByText('Amount')).toBeOnTheScreen();
    expect(screen.getByText('42')).toBeOnTheScreen();
  });

  it('sends the later change that the member keeps when discarding a failed one', async () => {
    const server = await signInAndGoOffline();
    const error = { code: 'record_not_editable', message: '', details: {} };
    server.overrideResult = ({ op }) => (op === 'update' ? { status: 'failed', error } : undefined);
    await updateRecord(record, { values: { amount: 820 }, baseValues: { amount: 800 } });
    await commentOnRecord(record, 'Raised the amount');
    await goOnline(server);
    renderWithProviders(<SyncStatusScreen />);

    await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));
    await screen.findByText('Discard this change?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
    await userEvent.press(await screen.findByRole('button', { name: 'Keep and send' }));

    await waitFor(() => expect(server.records.findRecord(record.id).history.at(-1).comment).toBe('Raised the amount'));
  });
});
