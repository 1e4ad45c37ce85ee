import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import ImportRoute from '@/app/(workspace)/imports/[importId]';
import NewImportRoute from '@/app/(workspace)/imports/new';
import { ExportButton } from '@/components/exports/export-button';
import { RecordMenu } from '@/components/records/detail/record-menu';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { FakeApiError } from '@/dev/fake-api/fake-http-server';
import type { ImportJob, ImportOptions, ImportPreview } from '@/lib/api/generated';
import { DEFAULT_RECORD_SORT } from '@/lib/records/sort-records';
import { pressButton } from '@/tests/controls';
import {
  buildField,
  buildId,
  buildParticipantSnapshot,
  buildRecord,
  buildSnapshot,
  PROCESS_ID,
} from '@/tests/factories';
import { selectOption } from '@/tests/pickers';
import { renderInWorkspace, renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const ROUTES = { 'imports/new': NewImportRoute, 'imports/[importId]': ImportRoute };
const JOB: ImportJob = {
  id: buildId(900),
  processId: PROCESS_ID,
  fileName: 'fire_extinguishers.csv',
  status: 'completed',
  rowCount: 2,
  importedCount: 2,
  rejectedCount: 0,
  errorCode: null,
  createdAt: '2027-01-06T09:00:00Z',
};

function buildPreview({ columnOverrides }: ImportOptions): ImportPreview {
  const interpretations = [
    { notation: 'dayFirst' as const, value: '2027-02-01' },
    { notation: 'monthFirst' as const, value: '2027-01-02' },
  ];
  const column = {
    index: 0,
    header: 'Serviced',
    field: buildField({ key: 'serviced', label: 'Serviced', type: 'date' }),
    notation: columnOverrides?.[0]?.notation ?? null,
    ambiguity: { cellText: '01/02/2027', interpretations },
  };
  return {
    sheetNames: [],
    sheetName: null,
    headerRowNumber: 1,
    headerCandidates: [{ number: 1, text: 'Serviced' }],
    columns: [column],
    importableFieldKeys: ['serviced'],
    missingFieldKeys: [],
    rowCount: 2,
    sampleRows: [{ number: 2, values: { serviced: '2027-03-03' } }],
    rejectedCount: 0,
    rejectedRows: [],
  };
}

function createServer(job = JOB, snapshot = buildSnapshot()) {
  const server = new FakeApiServer({ snapshot });
  server.addRoute('GET', '/api/imports', () => []);
  server.addRoute('PUT', '/api/imports/{importId}', () => ({ previouslyImportedAt: null }));
  server.addRoute<ImportOptions>('POST', '/api/imports/{importId}/preview', ({ body }) => buildPreview(body));
  server.addRoute('POST', '/api/imports/{importId}/start', () => JOB);
  server.addRoute('GET', '/api/imports/{importId}', () => job);
  return server;
}

async function chooseFile(server: FakeApiServer, size = 20, directory = Paths.cache) {
  const file = new File(directory, JOB.fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array([65]));
  const asset = { uri: file.uri, name: JOB.fileName, size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await renderRoutesInWorkspace(ROUTES, { server, initialUrl: '/imports/new' });
  await pressButton('Choose a file');
}

function findLastBody(server: FakeApiServer, pathSuffix: string) {
  return server.requests.filter(({ path }) => path.endsWith(pathSuffix)).at(-1)?.body;
}

describe('import', () => {
  it('is not available to a participant', async () => {
    const server = createServer(JOB, buildParticipantSnapshot({}));

    await renderRoutesInWorkspace(ROUTES, { server, initialUrl: '/imports/new' });

    expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
  });

  it('refuses a file above the size limit without sending it', async () => {
    const server = createServer();

    await chooseFile(server, 60_000_000);

    expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
    expect(server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });

  it.each([
    ["deletes the picker's copy", Paths.cache, false],
    ["keeps the user's own file", Paths.document, true],
  ])('%s after reading it', async (_, directory, expected) => {
    await chooseFile(createServer(), 20, directory);
    await screen.findByText('Columns');

    expect(new File(directory, JOB.fileName).exists).toBe(expected);
  });

  it('names the line of a malformed file', async () => {
    const server = createServer();
    server.addRoute('PUT', '/api/imports/{importId}', () => {
      throw new FakeApiError(422, 'import_quotes_unbalanced', { lineNumber: 7 });
    });

    await chooseFile(server);

    expect(await screen.findByText(/quotation mark.*line 7/)).toBeOnTheScreen();
  });

  it('uploads the file again in the encoding of the chosen spelling', async () => {
    const server = createServer();
    const samples = [
      { encoding: 'windows-1252', text: 'Dvoøák' },
      { encoding: 'windows-1250', text: 'Dvořák' },
    ];
    server.addRoute('PUT', '/api/imports/{importId}', ({ query }) => {
      if (query.encoding !== 'windows-1250') throw new FakeApiError(422, 'import_encoding_ambiguous', { samples });
      return { previouslyImportedAt: null };
    });
    await chooseFile(server);

    await pressButton('Dvořák');

    expect(await screen.findByText('Check the import')).toBeOnTheScreen();
  });

  it('cannot start while a column is ambiguous', async () => {
    await chooseFile(createServer());

    expect(await screen.findByRole('button', { name: 'Import 2 rows' })).toBeDisabled();
  });

  it('starts a new list with the chosen notation', async () => {
    const server = createServer();
    await chooseFile(server);

    await userEvent.press(await screen.findByRole('radio', { name: /Day first/ }));
    await pressButton('Import 2 rows');

    expect(await screen.findByText('2 records imported')).toBeOnTheScreen();
    expect(findLastBody(server, '/start')).toEqual({
      options: { columnOverrides: [{ index: 0, notation: 'dayFirst' }] },
      newProcess: { name: 'Fire extinguishers', isLookupTable: true, isPrivate: false },
    });
  });

  it('requests a new preview when a column gets another type', async () => {
    const server = createServer();
    await chooseFile(server);
    await screen.findByText('Columns');

    await selectOption('Column Serviced', 'Text');

    await waitFor(() =>
      expect(findLastBody(server, '/preview')).toEqual({ columnOverrides: [{ index: 0, fieldType: 'text' }] }),
    );
  });

  it('lists a rejected row with its reason', async () => {
    const server = createServer({ ...JOB, importedCount: 1, rejectedCount: 1 });
    const issue = { code: 'tooLarge', fieldLabel: 'Weight', cellText: '120', limit: 50 };
    server.addRoute('GET', '/api/imports/{importId}/rejected-rows', () => [{ number: 3, issues: [issue] }]);

    await renderRoutesInWorkspace(ROUTES, { server, initialUrl: `/imports/${JOB.id}` });

    expect(await screen.findByText('Weight: 120')).toBeOnTheScreen();
    expect(screen.getByText('Must be at most 50')).toBeOnTheScreen();
  });

  it('continues after a failure', async () => {
    const server = createServer({ ...JOB, status: 'failed', importedCount: 1, errorCode: 'process_archived' });
    await renderRoutesInWorkspace(ROUTES, { server, initialUrl: `/imports/${JOB.id}` });

    await pressButton('Continue the import');

    expect(await screen.findByText('2 records imported')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it("shares the list's records as a file named after it", async () => {
    const server = createServer();
    server.addRoute('POST', '/api/records/export', () => 'Record');
    const filter = { overdue: true };
    await renderInWorkspace(<ExportButton title="Overdue" filter={filter} sort={DEFAULT_RECORD_SORT} />, { server });

    await pressButton('Export');
    await pressButton(/CSV file/);

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Overdue.*\.csv$/), expect.anything()),
    );
    expect(findLastBody(server, '/export')).toMatchObject({ filter, format: 'csv', timeZone: 'UTC' });
  });

  it('prints a record to a PDF on the device', async () => {
    await renderInWorkspace(
      <RecordMenu
        record={buildRecord({ values: { title: 'Taxi' } })}
        title="Taxi"
        onEdit={jest.fn()}
        onWithdraw={jest.fn()}
      />,
    );

    await pressButton('More options');
    await pressButton('Print or save as PDF');

    await waitFor(() =>
      expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: expect.stringContaining('Taxi') })),
    );
  });
});
