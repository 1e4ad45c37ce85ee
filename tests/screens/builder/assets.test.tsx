import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import RecordRoute from '@/app/(workspace)/records/[recordId]';
import FilteredRecordsRoute from '@/app/(workspace)/records/list';
import NewRecordRoute from '@/app/(workspace)/records/new';
import { WidgetCard } from '@/components/dashboard/widgets/widget-card';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { NO_ACCESS } from '@/lib/access/process-access';
import type { RecordFilter } from '@/lib/api/generated';
import { createWidgetDraft } from '@/lib/dashboard/widget-drafts';
import { loadDraft, saveDraft } from '@/stores/draft-store';
import { createRecord } from '@/stores/pending-change-store';
import { syncClient } from '@/stores/sync/sync-client';
import { buildAsset, buildAssetSnapshot, TABLE_ID } from '@/tests/factories/assets';
import { pressButton, pressControl } from '@/tests/controls';
import { buildId, buildRecord, FORM_VERSION_ID, PROCESS_ID, TIMESTAMP, WORKSPACE_ID } from '@/tests/factories';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const asset = buildAsset();
const otherAsset = buildAsset({ recordNumber: 'EXT-2', values: { tag: 'FE-002', room: 'Kitchen' } });
const inspection = buildRecord({ recordNumber: 'INS-7', values: { asset: asset.id } });
const MISSING_FILTER = { processIds: [TABLE_ID], unreferencedBy: { processId: PROCESS_ID, createdFrom: TIMESTAMP } };
const NEW_RECORD_URL = `/records/new?processId=${PROCESS_ID}`;

function CoverageRoute() {
  const widget = createWidgetDraft(buildId(100), WORKSPACE_ID, 'coverage');
  const result = { count: 12, totalCount: 400, filter: MISSING_FILTER, groups: [], hasMoreGroups: false };
  return <WidgetCard item={{ ...result, widget, recordIds: [] }} />;
}

const ROUTES = {
  index: CoverageRoute,
  'records/list': FilteredRecordsRoute,
  'records/new': NewRecordRoute,
  'records/[recordId]/index': RecordRoute,
};

async function openUrl(initialUrl: string, { snapshot = buildAssetSnapshot(), records = [asset, otherAsset] } = {}) {
  const server = new FakeApiServer({ snapshot, records });
  await renderRoutesInWorkspace(ROUTES, { server, initialUrl });
  return server;
}

function getListUrl(filter: RecordFilter): string {
  return `/records/list?filter=${encodeURIComponent(JSON.stringify(filter))}`;
}

async function scanCode(data: string) {
  await pressButton('Scan');
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  await act(async () => camera.props.onBarcodeScanned({ data }));
}

describe('asset detail', () => {
  it('lists the records that refer to the asset', async () => {
    await openUrl(`/records/${asset.id}`, { records: [asset, inspection] });

    expect(await screen.findByText(/INS-7/)).toBeOnTheScreen();
  });

  it('starts a process with the asset filled in', async () => {
    await openUrl(`/records/${asset.id}`);

    await pressButton('Start Inspection');

    expect(await screen.findByRole('button', { name: 'Asset: FE-001' })).toBeOnTheScreen();
  });

  it("keeps the process's other draft", async () => {
    await openUrl(`/records/${asset.id}`);
    const draft = { recordId: buildId(50), formVersionId: FORM_VERSION_ID, values: { notes: 'Earlier' } };
    await saveDraft(PROCESS_ID, draft);

    await pressButton('Start Inspection');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Later');

    await screen.findByText('Draft saved');
    expect(await loadDraft(PROCESS_ID)).toEqual(draft);
  });
});

describe('reference field', () => {
  it('picks a record from the search sheet', async () => {
    await openUrl(NEW_RECORD_URL);

    await pressButton('Asset: Choose');
    await pressControl(/FE-002/, 'radio');

    expect(await screen.findByRole('button', { name: 'Asset: FE-002' })).toBeOnTheScreen();
  });

  it('picks a record by its label', async () => {
    await openUrl(NEW_RECORD_URL);

    await scanCode(`bp://record/${WORKSPACE_ID}/${asset.id}`);

    expect(await screen.findByRole('button', { name: 'Asset: FE-001' })).toBeOnTheScreen();
  });

  it('refuses the code of a record outside its table', async () => {
    await openUrl(NEW_RECORD_URL, { records: [asset, inspection] });

    await scanCode(`bp://record/${WORKSPACE_ID}/${inspection.id}`);

    expect(await screen.findByText('Nothing in Extinguishers has this code.')).toBeOnTheScreen();
  });

  it('refuses a code that several records have', async () => {
    await openUrl(NEW_RECORD_URL);

    await scanCode('Kitchen');

    expect(await screen.findByText(/Several records have this code/)).toBeOnTheScreen();
  });

  it('explains that the role may not read the table', async () => {
    const accessByProcessId = { [PROCESS_ID]: { ...NO_ACCESS, create: true } };
    await openUrl(NEW_RECORD_URL, { snapshot: buildAssetSnapshot({ accessByProcessId }), records: [] });

    expect(await screen.findByText(/Your role may not read this list/)).toBeOnTheScreen();
  });

  it('shows no title for an unreadable record', async () => {
    await openUrl(`/records/${inspection.id}`, { records: [inspection] });

    expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
  });
});

describe('coverage', () => {
  it('opens the missing records', async () => {
    await openUrl('/');

    await pressButton('Inspected this month: 388 of 400, 12 missing');

    expect(screen).toHaveSearchParams({ title: 'Still missing', filter: JSON.stringify(MISSING_FILTER) });
  });

  it('drops a missing record that is inspected offline', async () => {
    const server = await openUrl(getListUrl(MISSING_FILTER));
    await screen.findByText('FE-001');
    server.isOffline = true;

    await act(async () => {
      syncClient.setConnected(false);
      await createRecord({
        recordId: buildId(50),
        processId: PROCESS_ID,
        formVersionId: FORM_VERSION_ID,
        values: inspection.values,
      });
    });

    await waitFor(() => expect(screen.getByText(/^FE-/)).toHaveTextContent('FE-002'));
  });
});

it('shares the labels of a lookup table as a PDF on the chosen paper', async () => {
  await openUrl(getListUrl({ processIds: [TABLE_ID] }));

  await pressButton('Export');
  await pressButton(/Print labels/);
  await pressControl('Letter', 'radio');
  await pressButton('Print 2 labels');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject({
    width: 612,
    height: 792,
    html: expect.stringContaining('FE-002'),
  });
});
