import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync, type PermissionResponse } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import QRCode from 'react-native-qrcode-svg';
import { captureRef } from 'react-native-view-shot';

import ScanRoute from '@/app/(workspace)/(tabs)/scan';
import RecordRoute from '@/app/(workspace)/records/[recordId]';
import RecordLinkRoute from '@/app/record/[workspaceId]/[recordId]';
import StartLinkRoute from '@/app/start/[workspaceId]/[processId]';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { useUnsavedChangesGuard } from '@/hooks/navigation/use-unsaved-changes-guard';
import { syncClient } from '@/stores/sync/sync-client';
import { useWorkspaceStore } from '@/stores/workspace-store';
import { pressButton } from '@/tests/controls';
import {
  buildField,
  buildFormVersion,
  buildId,
  buildRecord,
  buildSnapshot,
  PROCESS_ID,
  WORKSPACE_ID,
} from '@/tests/factories';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

function UnsavedRoute() {
  useUnsavedChangesGuard(true);
  return null;
}

const ROUTES = {
  scan: ScanRoute,
  unsaved: UnsavedRoute,
  'records/new': () => null,
  'records/[recordId]/index': RecordRoute,
  'record/[workspaceId]/[recordId]': RecordLinkRoute,
  'start/[workspaceId]/[processId]': StartLinkRoute,
};
const OTHER_WORKSPACE_ID = buildId(98);
const UNKNOWN_ID = buildId(99);

const fields = [buildField({ key: 'title' }), buildField({ key: 'tag', type: 'qrValue' })];
const snapshot = buildSnapshot({ formVersions: [buildFormVersion({ fields })] });
const record = buildRecord({ values: { title: '<b>Pump</b>', tag: '012345' } });
const otherRecord = buildRecord({ recordNumber: 'EXP-7', values: { title: 'Boiler', tag: '12345' } });
const recordLink = `bp://record/${WORKSPACE_ID}/${record.id}`;
const recordPath = `/records/${record.id}`;

async function openUrl(initialUrl: string) {
  const server = new FakeApiServer({ snapshot, records: [record, otherRecord] });
  const otherWorkspace = {
    ...snapshot.workspace,
    id: OTHER_WORKSPACE_ID,
    name: 'Warehouse',
    roleName: 'Viewer',
    memberCount: 2,
  };
  server.addRoute('GET', '/api/workspaces', () => [otherWorkspace]);
  await renderRoutesInWorkspace(ROUTES, { server, initialUrl });
  return server;
}

async function scanCode(data: string, reportCount = 1) {
  const { onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;
  await act(async () => range(reportCount).forEach(() => onBarcodeScanned({ data })));
}

async function typeCode(code: string) {
  await pressButton('Type a code instead');
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await pressButton('Continue');
}

describe('scanner', () => {
  it('navigates once for a code that is reported 30 times', async () => {
    await openUrl('/scan');

    await scanCode(recordLink, 30);

    expect(screen).toHavePathname(recordPath);
    act(() => router.back());
    expect(screen).toHavePathname('/scan');
  });

  it('opens the same code again later', async () => {
    await openUrl('/scan');
    await scanCode(recordLink);
    act(() => router.back());
    await act(() => jest.advanceTimersByTimeAsync(3000));

    await scanCode(recordLink);

    expect(screen).toHavePathname(recordPath);
  });

  it('stops the camera while another screen has the focus', async () => {
    await openUrl('/scan');

    await scanCode(recordLink);

    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  });

  it('opens a new form for a start code', async () => {
    await openUrl('/scan');

    await scanCode(`bp://start/${WORKSPACE_ID}/${PROCESS_ID}`);

    expect(screen).toHavePathnameWithParams(`/records/new?processId=${PROCESS_ID}`);
  });

  it('distinguishes 012345 from 12345', async () => {
    await openUrl('/scan');

    await scanCode('012345');

    expect(await screen.findByText('012345')).toBeOnTheScreen();
    expect(screen.getByText('<b>Pump</b>')).toBeOnTheScreen();
    expect(screen.queryByText('Boiler')).toBeNull();
  });

  it('shows a scanned record number as a plain value', async () => {
    await openUrl('/scan');

    await scanCode(record.recordNumber);

    expect(await screen.findByText('No record that you can see has this code.')).toBeOnTheScreen();
  });

  it.each([
    ['record', `bp://record/${WORKSPACE_ID}/${UNKNOWN_ID}`],
    ['workspace', `bp://record/${UNKNOWN_ID}/${record.id}`],
  ])('refuses the code of an inaccessible %s', async (_, code) => {
    await openUrl('/scan');

    await scanCode(code);

    expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
    expect(useWorkspaceStore.getState().workspaceId).toBe(WORKSPACE_ID);
  });
});

describe('manual entry', () => {
  it.each([
    ['link', recordLink],
    ['record id', record.id.toUpperCase()],
    ['record number', 'exp-142'],
  ])('opens a %s offline', async (_, code) => {
    const server = await openUrl('/scan');
    server.isOffline = true;
    act(() => syncClient.setConnected(false));

    await typeCode(code);

    expect(await screen.findByRole('heading', { name: '<b>Pump</b>' })).toBeOnTheScreen();
  });

  it('asks the server for a record number that is not cached', async () => {
    const server = await openUrl('/scan');
    server.records.saveRecord(buildRecord({ id: buildId(50), recordNumber: 'EXP-900' }));

    await typeCode('EXP-900');

    await waitFor(() => expect(screen).toHavePathname(`/records/${buildId(50)}`));
  });
});

describe('link', () => {
  it('opens a new form as the first screen', async () => {
    await openUrl(`/start/${WORKSPACE_ID}/${PROCESS_ID}`);

    await waitFor(() => expect(screen).toHavePathnameWithParams(`/records/new?processId=${PROCESS_ID}`));
  });

  it('asks before a workspace switch discards unsaved changes', async () => {
    await openUrl('/unsaved');

    act(() => router.push(`/start/${OTHER_WORKSPACE_ID}/${PROCESS_ID}`));

    expect(await screen.findByText('Switch to Warehouse?')).toBeOnTheScreen();
    expect(useWorkspaceStore.getState().workspaceId).toBe(WORKSPACE_ID);
  });
});

describe('QR sheet', () => {
  beforeEach(async () => {
    jest.mocked(captureRef).mockResolvedValue(btoa('image'));
    await openUrl(recordPath);
    await pressButton('QR code');
  });

  it("encodes the record's link", () => {
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(recordLink);
  });

  it('shares the image under the record number', async () => {
    await pressButton('Share');

    const file = new File(jest.mocked(shareAsync).mock.calls[0]![0]);
    expect([file.name, await file.text()]).toEqual(['EXP-142.png', 'image']);
  });

  it('saves the image to the photo library', async () => {
    await pressButton('Save image');

    expect(await screen.findByText('Image saved')).toBeOnTheScreen();
    expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/EXP-142\.png$/));
  });

  it('offers the settings if the photo library is denied', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: false } as PermissionResponse);

    await pressButton('Save image');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(Asset.create).not.toHaveBeenCalled();
  });

  it('shares a PDF with the escaped title', async () => {
    await pressButton('Print');

    expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toContain('&lt;b&gt;Pump&lt;/b&gt;</h1>');
    expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/EXP-142\.pdf$/);
  });

  it('reports a failed export', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity handles the intent.'));

    await pressButton('Share');

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });
});
