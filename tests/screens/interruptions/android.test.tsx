import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { BackHandler } from 'react-native';

import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { FieldDef } from '@/lib/api/generated';
import { localImages } from '@/lib/attachments/device-images';
import { loadDraft } from '@/stores/draft-store';
import { pressButton } from '@/tests/controls';
import { buildFormVersion, buildSnapshot, PROCESS_ID } from '@/tests/factories';
import { launchApp } from '@/tests/launch-app';

const FORM_URL = `/records/new?processId=${PROCESS_ID}`;
const PHOTO_FIELD: FieldDef = { key: 'receipt', label: 'Receipt', type: 'photo' };

describe('a kill while the camera is open', () => {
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

describe('the back button', () => {
  it('stays in an app that a link has opened', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp(new FakeApiServer({ snapshot: buildSnapshot() }), FORM_URL);
    await screen.findByRole('button', { name: 'Submit' });

    act(() => void addEventListener.mock.lastCall?.[1]());

    expect(screen).toHavePathname('/records');
  });
});
