import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { formDraftStorage } from '@/lib/designer/draft-storage';
import { syncNow } from '@/stores/sync/sync-client';
import { pressButton } from '@/tests/controls';
import { buildFormDesign, buildParticipantSnapshot, buildSnapshot, PROCESS_ID } from '@/tests/factories';
import { launchApp, OWNER } from '@/tests/launch-app';

const DESIGNER_URL = `/processes/${PROCESS_ID}`;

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
