import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { SearchScreen } from '@/components/search/search-screen';
import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { SearchResults } from '@/lib/api/generated';
import { readRecentSearches, writeRecentSearches } from '@/lib/search/recent-searches';
import { endSession } from '@/stores/auth-store';
import { syncClient } from '@/stores/sync/sync-client';
import { buildId, buildRecord, buildSnapshot, OTHER_USER_ID, USER_ID } from '@/tests/factories';
import { renderInWorkspace } from '@/tests/render-in-workspace';

const NO_RESULTS: SearchResults = {
  records: [],
  matchByRecordId: {},
  hasMoreRecords: false,
  processes: [],
  members: [],
};
const record = buildRecord({ id: buildId(987654), values: { title: 'Café in Lisbon\nwith the supplier' } });

async function renderSearch(records = [record]) {
  const server = new FakeApiServer({ snapshot: buildSnapshot(), records });
  server.addRoute('GET', '/api/search', () => NO_RESULTS);
  await renderInWorkspace(<SearchScreen />, { server });
  return server;
}

async function typeQuery(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Search'), query);
}

describe('search', () => {
  it('groups the results by type', async () => {
    await renderSearch();

    await typeQuery('e');

    await screen.findByText('Records');
    const captions = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(captions).toEqual(['Processes', 'Members', 'Records']);
  });

  it('highlights a match whose case and accent differ', async () => {
    await renderSearch();

    await typeQuery('CAFE');

    expect(await screen.findByText('Café')).toBeOnTheScreen();
  });

  it('shows the field of a match outside the title', async () => {
    await renderSearch();

    await typeQuery('supplier');

    expect(await screen.findByText('Title: Café in Lisbon with the supplier')).toBeOnTheScreen();
  });

  it('says when only the id matches', async () => {
    await renderSearch();

    await typeQuery('987654');

    expect(await screen.findByText('Matches only by its record ID')).toBeOnTheScreen();
  });

  it('shows a record that only the server has', async () => {
    const server = await renderSearch([]);
    server.addRoute('GET', '/api/search', () => ({ ...NO_RESULTS, records: [record] }));

    await typeQuery('lisbon');

    expect(await screen.findByText('Café in Lisbon')).toBeOnTheScreen();
  });

  it('searches the cache offline', async () => {
    const server = await renderSearch();
    server.isOffline = true;
    act(() => syncClient.setConnected(false));

    await typeQuery('lisbon');

    expect(await screen.findByText('Café in Lisbon')).toBeOnTheScreen();
    expect(screen.getByText(/only the records on this device/)).toBeOnTheScreen();
  });

  it('retains cached results under a server error', async () => {
    const server = await renderSearch();
    server.forcedError = new FakeApiError(500, 'internal_error');

    await typeQuery('lisbon');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Café in Lisbon')).toBeOnTheScreen();
  });

  it('opens the record list for more than 30 matches', async () => {
    await renderSearch(range(31).map(() => buildRecord()));
    await typeQuery('lisbon');

    await userEvent.press(await screen.findByText('Show all matching records'));

    expect(screen).toHaveSearchParams(expect.objectContaining({ filter: '{"searchText":"lisbon"}' }));
  });
});

describe('recent searches', () => {
  it('include a query whose result was opened', async () => {
    await renderSearch();
    await typeQuery('lisbon');

    await userEvent.press(await screen.findByText('Café in Lisbon'));

    expect(screen).toHavePathname(`/records/${record.id}`);
    expect(await readRecentSearches(USER_ID)).toEqual(['lisbon']);
  });

  it('repeat a query on a press', async () => {
    await writeRecentSearches(USER_ID, ['lisbon']);
    await renderSearch();

    await userEvent.press(await screen.findByText('lisbon'));

    expect(await screen.findByText('Café in Lisbon')).toBeOnTheScreen();
  });

  it("exclude another account's", async () => {
    await writeRecentSearches(USER_ID, ['lisbon']);
    await writeRecentSearches(OTHER_USER_ID, ['salary']);

    await renderSearch();

    await screen.findByText('lisbon');
    expect(screen.queryByText('salary')).toBeNull();
  });

  it('are deleted on sign-out', async () => {
    await writeRecentSearches(USER_ID, ['lisbon']);
    await renderSearch();
    await screen.findByText('lisbon');

    await act(() => endSession('requested'));

    await waitFor(async () => expect(await readRecentSearches(USER_ID)).toEqual([]));
  });
});
