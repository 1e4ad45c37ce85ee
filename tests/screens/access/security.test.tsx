import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import SecurityRoute from '@/app/(workspace)/security/index';
import RoleRoute from '@/app/(workspace)/security/roles/[roleId]/index';
import RolePreviewRoute from '@/app/(workspace)/security/roles/[roleId]/preview';
import { AcceptInviteSheet } from '@/components/members/accept-invite-sheet';
import { AccessReviewSheet } from '@/components/security/access-review-sheet';
import { Button } from '@/components/ui/button';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { FakeApiError } from '@/dev/fake-api/fake-http-server';
import { refreshSecurityData } from '@/hooks/security/use-security-mutation';
import { NO_ACCESS } from '@/lib/access/process-access';
import type { SavePermission } from '@/lib/api/generated';
import { pressButton, pressControl } from '@/tests/controls';
import * as factories from '@/tests/factories';
import { selectOption } from '@/tests/pickers';
import { renderInWorkspace, renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const { buildId, PARTICIPANT_ROLE_ID, PROCESS_ID, VIEWER_ROLE_ID } = factories;
const VIEWER_URL = `/security/roles/${VIEWER_ROLE_ID}`;
const VIEWER_PERMISSION = { ...NO_ACCESS, read: 'own', roleId: VIEWER_ROLE_ID, hiddenFieldKeys: [] };

function createServer(snapshot = factories.buildSnapshot()) {
  const server = new FakeApiServer({ snapshot });
  let permission: object = { ...VIEWER_PERMISSION, id: buildId(20), processId: PROCESS_ID };
  server.addRoute('GET', '/api/permissions', () => [permission]);
  server.addRoute<SavePermission>('PUT', '/api/permissions', ({ body }) => (permission = { ...permission, ...body }));
  server.addRoute('GET', '/api/invites', () => []);
  server.addRoute('GET', '/api/members', () =>
    snapshot.members.map((member) => ({
      ...member,
      id: member.userId,
      workspaceId: snapshot.workspace.id,
      email: 'member@example.com',
    })),
  );
  return server;
}

async function renderSecurity(initialUrl: string, server = createServer()) {
  const routes = {
    'security/index': SecurityRoute,
    'security/roles/[roleId]/index': RoleRoute,
    'security/roles/[roleId]/preview': RolePreviewRoute,
  };
  await renderRoutesInWorkspace(routes, { server, initialUrl });
  return server;
}

describe('roles', () => {
  it('are not available to a member without admin rights', async () => {
    await renderSecurity('/security', createServer(factories.buildParticipantSnapshot({ read: 'all' })));

    expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
  });

  it('are the only tab of a process admin', async () => {
    await renderSecurity('/security?tab=members', createServer(factories.buildParticipantSnapshot({ admin: true })));

    expect(await screen.findByText('No members yet · 1 process')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('deletes a role with its replacement', async () => {
    const server = await renderSecurity(VIEWER_URL);
    server.addRoute('DELETE', '/api/roles/{roleId}', () => undefined);

    await pressButton('Delete role');
    await selectOption('Move everything to', 'Participant');
    await pressButton('Move and delete');

    expect(await screen.findByText('Viewer was deleted')).toBeOnTheScreen();
    expect(server.findRequests('DELETE', `/api/roles/${VIEWER_ROLE_ID}`)).toMatchObject([
      { query: { replacementRoleId: PARTICIPANT_ROLE_ID } },
    ]);
  });
});

describe('permissions', () => {
  it('names a newly hidden field in the sentence', async () => {
    await renderSecurity(VIEWER_URL);

    await pressButton(/Hidden fields/);
    await pressControl('Amount', 'switch');
    await pressButton('Done');

    expect(await screen.findByText(/They never see Amount\./)).toBeOnTheScreen();
  });

  it('reverts a switch whose request fails', async () => {
    const server = await renderSecurity(VIEWER_URL);
    await screen.findByRole('switch', { name: 'Create records' });
    server.forcedError = new FakeApiError(500, 'internal_error');

    await pressControl('Create records', 'switch');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Create records' })).not.toBeChecked());
  });

  it('replaces the hide control once admin rights are confirmed', async () => {
    await renderSecurity(VIEWER_URL);

    await pressControl('Manage this process', 'switch');
    await pressButton('Allow');

    expect(await screen.findByText('Admins see every field')).toBeOnTheScreen();
    expect(screen.queryByText('Hidden fields')).toBeNull();
  });

  it('previews only the fields that the server returns for the role', async () => {
    const server = await renderSecurity(VIEWER_URL);
    const formVersion = factories.buildFormVersion({ fields: [{ key: 'title', label: 'Title', type: 'text' }] });
    const preview = { access: { ...NO_ACCESS, create: true }, formVersion, recordPreview: null };
    server.addRoute('GET', '/api/processes/{processId}/role-preview', () => preview);

    await pressButton('View as this role');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});

describe('access review', () => {
  const REVIEW_PATH = '/api/processes/{processId}/access-review';
  const onConfirm = jest.fn();

  function ReviewButton() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <>
        <Button label="Publish" onPress={() => setIsOpen(true)} />
        <AccessReviewSheet
          processId={PROCESS_ID}
          isOpen={isOpen}
          isPublishing={false}
          onClose={() => setIsOpen(false)}
          onConfirm={onConfirm}
        />
      </>
    );
  }

  /** Later requests for the review never get a response. */
  async function openReview() {
    const server = createServer();
    server.addRoute('GET', REVIEW_PATH, () => [{ permission: VIEWER_PERMISSION, isProposed: true, isAssignee: false }]);
    await renderInWorkspace(<ReviewButton />, { server });
    await screen.findByText('Viewer');
    server.addRoute('GET', REVIEW_PATH, () => new Promise(() => {}));
  }

  it('can be confirmed during a background refetch', async () => {
    await openReview();

    void refreshSecurityData();
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByRole('button', { name: 'Confirm and publish' })).toBeEnabled();
  });

  it('cannot be confirmed with the data of an earlier opening', async () => {
    await openReview();
    await pressButton('Close');

    await pressButton('Publish');

    expect(await screen.findByRole('button', { name: 'Confirm and publish' })).toBeDisabled();
  });

  it('confirms an edit to the proposal', async () => {
    await openReview();

    await pressButton(/Viewer/);
    await pressControl('Create records', 'switch');
    await pressButton('Done');
    await pressButton('Confirm and publish');

    expect(onConfirm).toHaveBeenCalledWith([{ ...VIEWER_PERMISSION, create: true }]);
  });
});

describe('members', () => {
  it('shows the code of a new invite', async () => {
    const server = await renderSecurity('/security?tab=members');
    const invite = { id: buildId(21), inviteCode: 'ABCDE23456', expiresAt: '2099-01-01T00:00:00Z' };
    server.addRoute<object>('POST', '/api/invites', ({ body }) => ({ ...invite, ...body }));

    await pressButton('Invite someone');
    await selectOption('Role', 'Viewer');
    await pressButton('Create invite');

    expect(await screen.findByText('ABCDE 23456')).toBeOnTheScreen();
  });

  it('removes a member after a confirmation', async () => {
    const server = await renderSecurity('/security?tab=members');
    server.addRoute('DELETE', `/api/members/${factories.OTHER_USER_ID}`, () => undefined);

    await pressButton(/Tom Weber/);
    await pressButton('Remove from workspace');
    await pressButton('Remove');

    expect(await screen.findByText('Tom Weber was removed')).toBeOnTheScreen();
  });

  it('does not offer to remove the owner', async () => {
    const snapshot = factories.buildParticipantSnapshot({});
    snapshot.currentMember.isAdmin = true;
    await renderSecurity('/security?tab=members', createServer(snapshot));

    await pressButton(/Tom Weber/);

    expect(await screen.findByText(/The owner always has admin rights/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove from workspace' })).toBeNull();
  });

  it('explains an expired invite code', async () => {
    const { server } = await renderInWorkspace(<AcceptInviteSheet isOpen onClose={jest.fn()} onAccepted={jest.fn()} />);
    server.forcedError = new FakeApiError(422, 'invite_expired');

    await userEvent.type(await screen.findByLabelText('Invite code'), 'abcde');
    await pressButton('Join workspace');

    expect(await screen.findByText(/This invite has expired/)).toBeOnTheScreen();
  });
});

describe('log', () => {
  it('describes an event in a sentence', async () => {
    const server = createServer();
    const event = {
      id: buildId(22),
      type: 'memberRoleChanged',
      actorId: factories.USER_ID,
      subjectUserId: factories.OTHER_USER_ID,
      roleName: 'Viewer',
      previousRoleName: 'Participant',
      processName: null,
      access: null,
      fieldLabels: [],
      createdAt: factories.TIMESTAMP,
    };
    server.addRoute('GET', '/api/security-events', () => ({ events: [event], nextCursor: null }));

    await renderSecurity('/security?tab=log', server);

    expect(await screen.findByText('Maya Okafor moved Tom Weber from Participant to Viewer.')).toBeOnTheScreen();
  });
});
