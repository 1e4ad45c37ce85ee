import { act, screen, waitFor } from '@testing-library/react-native';

import HomeRoute from '@/app/(workspace)/(tabs)';
import FilteredRecordsRoute from '@/app/(workspace)/records/list';
import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { getDashboardKey } from '@/hooks/dashboard/use-dashboard';
import { getErrorCodeMessage } from '@/lib/api/errors';
import type { DashboardItem, Widget, WidgetResult } from '@/lib/api/generated';
import { queryClient } from '@/lib/api/query-client';
import { actOnRecord } from '@/stores/pending-change-store';
import { syncClient } from '@/stores/sync/sync-client';
import { pressButton } from '@/tests/controls';
import {
  buildId,
  buildParticipantSnapshot,
  buildRecord,
  buildSnapshot,
  PROCESS_ID,
  WORKSPACE_ID,
} from '@/tests/factories';
import { selectOption } from '@/tests/pickers';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const record = buildRecord();
const doneRecord = buildRecord({ values: { title: 'Taxi' }, status: 'done', currentStepId: 'approved' });

function buildItem(widget: Partial<Widget> = {}, result: Partial<WidgetResult> = {}): DashboardItem {
  const configuration = { title: null, processId: null, filter: {}, groupBy: null, groupByField: null, coverage: null };
  return {
    widget: { id: buildId(100), workspaceId: WORKSPACE_ID, type: 'count', order: 0, ...configuration, ...widget },
    result: { count: 2, filter: {}, records: [], groups: [], hasMoreGroups: false, totalCount: null, ...result },
  };
}

async function openDashboard(initialItems: DashboardItem[], snapshot = buildSnapshot()) {
  let items = initialItems;
  const server = new FakeApiServer({ snapshot, records: [record, doneRecord] });
  server.addRoute('GET', '/api/dashboard', () => items);
  server.addRoute('POST', '/api/widgets/preview', () => buildItem().result);
  server.addRoute('DELETE', '/api/widgets/{widgetId}', () => void (items = []));
  server.addRoute<Widget>('PUT', '/api/widgets/{widgetId}', ({ body }) => {
    items = [buildItem(body)];
    return items[0]?.widget;
  });
  await renderRoutesInWorkspace({ index: HomeRoute, 'records/list': FilteredRecordsRoute }, { server });
  return { server, getSavedWidget: () => items[0]?.widget };
}

async function disconnectServer(server: FakeApiServer) {
  server.isOffline = true;
  await act(async () => syncClient.setConnected(false));
}

it('offers a Participant their forms, and no editing, while it is empty', async () => {
  await openDashboard([], buildParticipantSnapshot({ create: true, read: 'own' }));

  expect(await screen.findByRole('button', { name: /Expense claim/ })).toBeOnTheScreen();
  expect(screen.queryByText('Add a widget')).toBeNull();
});

it('offers a Participant a form beside the widgets', async () => {
  await openDashboard([buildItem()], buildParticipantSnapshot({ create: true, read: 'own' }));

  expect(await screen.findByRole('button', { name: 'Fill in a form' })).toBeOnTheScreen();
});

it('opens the records of one bar', async () => {
  const group = { value: 'done', count: 1, filter: { statuses: ['done' as const] }, averageSeconds: null };
  await openDashboard([buildItem({ type: 'bar', groupBy: 'status' }, { groups: [group] })]);

  await pressButton('Done: 1');

  expect(await screen.findByText('Taxi')).toBeOnTheScreen();
  expect(screen.queryByText('Flights to Lisbon')).toBeNull();
});

it('shows the average time of a step and how many records wait there', async () => {
  const group = { value: 'review', count: 3, filter: { processIds: [PROCESS_ID] }, averageSeconds: 7200 };
  await openDashboard([buildItem({ type: 'stepTime', processId: PROCESS_ID }, { groups: [group] })]);

  expect(await screen.findByRole('button', { name: 'Review: 2 h, 3 waiting' })).toBeOnTheScreen();
});

it('says when it was last updated while offline', async () => {
  const { server } = await openDashboard([buildItem()]);
  await screen.findByText('All records');

  await disconnectServer(server);

  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
});

it('removes a task that was finished offline', async () => {
  const tasks = buildItem({ type: 'myTasks' }, { count: 1, filter: { myTasks: true }, records: [record] });
  const { server } = await openDashboard([tasks]);
  await screen.findByText('Flights to Lisbon');
  await disconnectServer(server);

  await act(() => actOnRecord(record, 'approve'));

  expect(await screen.findByText('Nothing is waiting for you')).toBeOnTheScreen();
});

it('saves a chart that is grouped by a field', async () => {
  const { getSavedWidget } = await openDashboard([]);
  await pressButton(/Add a widget/);
  await pressButton(/Bar chart/);
  await screen.findByText('Preview');

  await selectOption('Process', 'Expense claim');
  await selectOption('Group by', 'Amount');
  await pressButton('Add to dashboard');

  await waitFor(() =>
    expect(getSavedWidget()).toMatchObject({ processId: PROCESS_ID, groupBy: null, groupByField: 'amount' }),
  );
});

async function pressRemove() {
  await pressButton('Edit');
  await pressButton('Options for All records');
  await pressButton('Remove');
}

async function removeWidget() {
  await openDashboard([buildItem()]);
  await pressRemove();
  await screen.findByText('Widget removed');
}

it('removes a widget', async () => {
  await removeWidget();

  expect(screen.queryByText('All records')).toBeNull();
});

it('restores a removed widget with Undo', async () => {
  await removeWidget();

  await pressButton('Undo');

  expect(await screen.findByText('All records')).toBeOnTheScreen();
});

describe('setup checklist', () => {
  const singleMemberSnapshot = { ...buildSnapshot(), members: buildSnapshot().members.slice(0, 1) };

  it.each([
    [0, 'Get started'],
    [1, 'Claims'],
  ])('with a count of %i, the dashboard starts with "%s"', async (count, expectedTitle) => {
    await openDashboard([buildItem({ title: 'Claims' }, { count })], singleMemberSnapshot);

    const [firstTitle] = await screen.findAllByText(/^(Get started|Claims)$/);

    expect(firstTitle).toHaveTextContent(expectedTitle);
  });

  it('confirms an added widget', async () => {
    await openDashboard([]);
    await pressButton(/Add a widget/);
    await pressButton(/^Count/);

    await pressButton('Add to dashboard');

    expect(await screen.findByText('Widget saved')).toBeOnTheScreen();
  });

  it('opens the invite form on the dashboard', async () => {
    await openDashboard([], singleMemberSnapshot);

    await pressButton(/Invite your team/);

    expect(await screen.findByRole('button', { name: 'Create invite' })).toBeOnTheScreen();
  });
});

describe('a removal that fails', () => {
  async function failRemoval(error: FakeApiError) {
    const { server } = await openDashboard([buildItem()]);
    server.addRoute('DELETE', '/api/widgets/{widgetId}', () => {
      // No refetch can then replace the cached dashboard.
      server.isOffline = true;
      throw error;
    });
    await pressRemove();
    await screen.findByText(getErrorCodeMessage(error.body.code));
  }

  it('shows the widget again', async () => {
    await failRemoval(new FakeApiError(500, 'internal_error'));

    expect(await screen.findByText('All records')).toBeOnTheScreen();
  });

  it('leaves no dashboard for the next account if the session has ended', async () => {
    await failRemoval(new FakeApiError(401, 'unauthorized'));

    expect(queryClient.getQueryData(getDashboardKey(WORKSPACE_ID))).toBeUndefined();
  });
});
