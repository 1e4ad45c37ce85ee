import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { InboxScreen } from '@/components/notifications/inbox/inbox-screen';
import { NotificationsTab } from '@/components/notifications/rules/notifications-tab';
import { Text } from '@/components/ui/text';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { useInboxBadge } from '@/hooks/notifications/use-inbox-badge';
import { useNotificationAlerts } from '@/hooks/notifications/use-notification-alerts';
import type { Notification, NotificationRule } from '@/lib/api/generated';
import { createRuleDraft } from '@/lib/notifications/rules';
import { usePreferencesStore } from '@/stores/preferences-store';
import { syncNow } from '@/stores/sync/sync-client';
import { pressButton } from '@/tests/controls';
import {
  buildId,
  buildProcess,
  buildSnapshot,
  buildWorkflowDraft,
  OTHER_USER_ID,
  PROCESS_ID,
  TIMESTAMP,
  USER_ID,
  WORKSPACE_ID,
} from '@/tests/factories';
import { renderInWorkspace } from '@/tests/render-in-workspace';

function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: buildId(100),
    workspaceId: WORKSPACE_ID,
    userId: USER_ID,
    recordId: buildId(200),
    recordNumber: 'EXP-142',
    trigger: 'stepEntered',
    action: null,
    actorId: OTHER_USER_ID,
    text: 'Taxi is waiting for you',
    read: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

function InboxWithAlerts() {
  useNotificationAlerts();
  const badge = useInboxBadge();
  return (
    <>
      <Text>{`Badge: ${badge ?? 'none'}`}</Text>
      <InboxScreen />
    </>
  );
}

async function openInbox(notifications: Notification[]) {
  const server = new FakeApiServer({ snapshot: buildSnapshot() });
  server.addRoute('GET', '/api/notifications', () => ({
    notifications,
    nextCursor: null,
    unreadCount: notifications.filter(({ read }) => !read).length,
  }));
  server.addRoute('POST', '/api/notifications/read', () => {
    for (const notification of notifications) notification.read = true;
  });
  await renderInWorkspace(<InboxWithAlerts />, { server });
  return server;
}

async function receiveNotification(notification: Notification) {
  const notifications: Notification[] = [];
  await openInbox(notifications);
  await screen.findByText('No notifications yet');
  notifications.push(notification);
  await act(() => syncNow());
  await screen.findByText('Unread · 1');
}

async function openRules(overrides: Partial<NotificationRule> = {}) {
  const rule = {
    ...createRuleDraft(buildId(100), PROCESS_ID),
    recipients: ['assignee'],
    template: 'Pay',
    ...overrides,
  };
  const server = new FakeApiServer({ snapshot: buildSnapshot() });
  server.addRoute('GET', '/api/notification-rules', () => [rule]);
  server.addRoute('GET', '/api/workflows/{processId}', () => buildWorkflowDraft());
  await renderInWorkspace(<NotificationsTab process={buildProcess()} />, { server });
  await screen.findByText('To: Assignee');
  return server;
}

describe('inbox', () => {
  it('leaves read notifications out of Unread', async () => {
    await openInbox([buildNotification(), buildNotification({ id: buildId(101), text: 'Hotel was paid', read: true })]);

    await pressButton('Unread · 1');

    expect(await screen.findByText('Taxi is waiting for you')).toBeOnTheScreen();
    expect(screen.queryByText('Hotel was paid')).toBeNull();
  });

  it('marks everything read offline and tells the server later', async () => {
    const notification = buildNotification();
    const server = await openInbox([notification]);
    await screen.findByText('Badge: 1');
    server.isOffline = true;

    await pressButton('Mark all read');
    await screen.findByText('Badge: none');
    server.isOffline = false;

    await waitFor(() => expect(notification.read).toBe(true), { timeout: 5000 });
  });
});

describe('alerts', () => {
  afterEach(() => act(() => usePreferencesStore.getState().setAlertsEnabled(true)));

  it('shows a toast and a badge for a new notification', async () => {
    await receiveNotification(buildNotification());

    expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
    expect(screen.getByText('Badge: 1')).toBeOnTheScreen();
  });

  it('shows neither while alerts are disabled', async () => {
    usePreferencesStore.getState().setAlertsEnabled(false);

    await receiveNotification(buildNotification());

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
    expect(screen.getByText('Badge: none')).toBeOnTheScreen();
  });

  it("shows no toast for the member's own action", async () => {
    await receiveNotification(buildNotification({ actorId: USER_ID }));

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});

describe('rules', () => {
  it('previews an inserted placeholder', async () => {
    await openRules();
    await pressButton(/To: Assignee/);

    await pressButton('Insert Amount');

    expect(screen.getByDisplayValue('Pay [Amount]')).toBeOnTheScreen();
    expect(screen.getByText('Pay 120')).toBeOnTheScreen();
  });

  it('requires a recipient and a message', async () => {
    await openRules();
    await pressButton('Add rule');

    await pressButton('Save rule');

    expect(screen.getByText('Choose who is notified')).toBeOnTheScreen();
    expect(screen.getByText('Required')).toBeOnTheScreen();
  });

  it('reverts the switch if the change cannot be saved', async () => {
    const server = await openRules();
    server.isOffline = true;

    await userEvent.press(screen.getByRole('switch'));

    await screen.findAllByRole('alert');
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('points out a rule whose step was deleted', async () => {
    await openRules({ stepId: 'removed' });

    expect(screen.getByText('Its step was deleted. Choose another.')).toBeOnTheScreen();
  });
});
