import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { syncNow } from '@/stores/sync/sync-client';
import { pressButton } from '@/tests/controls';
import { buildRecord, buildSnapshot, OTHER_USER_ID } from '@/tests/factories';
import { launchApp, listDraftKeys } from '@/tests/launch-app';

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

  it('of an action stays in the closed sheet when the step entry changes', async () => {
    const server = await typeComment('Approve');
    await pressButton('Close');
    server.records.saveRecord({ ...record, revision: 2, stepEntryNumber: 2 });
    await act(syncNow);

    await pressButton('Approve');

    expect(await screen.findByDisplayValue('Receipt checked')).toBeOnTheScreen();
  });

  it('of an action stays in the open sheet when the step entry changes', async () => {
    const server = await typeComment('Approve');
    server.records.saveRecord({ ...record, revision: 2, stepEntryNumber: 2 });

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
