import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import PublicLinksRoute from '@/app/(workspace)/public-links/[processId]';
import PublicFormRoute from '@/app/f/[token]';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { FakeApiError, FakeHttpServer } from '@/dev/fake-api/fake-http-server';
import type { FieldDef, PublicForm, PublicLink, PublicLinkInput } from '@/lib/api/generated';
import { createId } from '@/lib/platform/ids';
import { loadVisitorDraft } from '@/lib/public-forms/visitor-submission';
import { connectApiClient } from '@/stores/auth-store';
import { pressButton } from '@/tests/controls';
import { buildField, buildFormVersion, buildId, buildSnapshot, PROCESS_ID } from '@/tests/factories';
import { selectOption } from '@/tests/pickers';
import { renderRoutes } from '@/tests/render';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

const FIELDS = [
  buildField({ key: 'fault', label: 'Fault', type: 'text' }),
  buildField({ key: 'room', label: 'Room', type: 'text' }),
];
const SUBMISSION_PATH = '/api/public-forms/{token}/submissions/{submissionId}';
const LINK: PublicLink = {
  id: buildId(900),
  url: 'https://forms.example.com/f/1',
  label: 'Lobby',
  presetValues: {},
  createdAt: '2027-01-06T09:00:00Z',
};

describe("a visitor's form", () => {
  function openForm({ token = createId(), fields = FIELDS }: { token?: string; fields?: FieldDef[] } = {}) {
    const publicForm: PublicForm = {
      workspaceName: 'Facilities',
      name: 'Report a fault',
      icon: 'build',
      color: 'orange',
      label: 'Main kitchen',
      formVersion: { id: buildId(901), fields, titleFieldKey: null },
      presetValues: { room: 'Kitchen' },
    };
    const server = new FakeHttpServer();
    server.addRoute('GET', '/api/public-forms/{token}', () => publicForm);
    server.addRoute('PUT', SUBMISSION_PATH, () => undefined);
    connectApiClient(server.adapter);
    renderRoutes({ 'f/[token]': PublicFormRoute }, `/f/${token}`);
    return server;
  }

  it('shows the label of the link instead of the preset field', async () => {
    openForm();

    expect(await screen.findByText('Main kitchen')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Room')).toBeNull();
  });

  it('shows a calculated field without a workspace', async () => {
    const calculation = { operator: 'add' as const, operands: [40, 2] };

    openForm({ fields: [buildField({ key: 'total', label: 'Total', type: 'number', calculation })] });

    expect(await screen.findByText('42')).toBeOnTheScreen();
  });

  it('repeats a failed submission under the same id', async () => {
    const server = openForm();
    fireEvent.changeText(await screen.findByLabelText('Fault'), 'Leak');
    server.forcedError = new FakeApiError(500, 'internal_error');
    await pressButton('Send');
    await screen.findByText(/went wrong on our side/);

    server.forcedError = null;
    await pressButton('Send');

    await screen.findByText('Thank you');
    const [firstRequest, secondRequest] = server.requests.filter(({ method }) => method === 'PUT');
    expect(secondRequest).toEqual(firstRequest);
  });

  it('restores the typed text when the link is opened again', async () => {
    const token = createId();
    openForm({ token });
    fireEvent.changeText(await screen.findByLabelText('Fault'), 'Leak');
    await screen.findByRole('button', { name: 'Start over' });
    screen.unmount();
    await jest.advanceTimersByTimeAsync(1);

    openForm({ token });

    expect(await screen.findByLabelText('Fault')).toHaveDisplayValue('Leak');
  });

  it('leaves no draft on the device after sending', async () => {
    const token = createId();
    openForm({ token });
    fireEvent.changeText(await screen.findByLabelText('Fault'), 'Leak');

    await pressButton('Send');

    await screen.findByText('Thank you');
    expect(await loadVisitorDraft(token)).toBeNull();
  });

  it('closes when the link has been revoked in the meantime', async () => {
    const server = openForm();
    await screen.findByLabelText('Fault');
    server.forcedError = new FakeApiError(403, 'forbidden');

    await pressButton('Send');

    expect(await screen.findByText('This form is closed')).toBeOnTheScreen();
  });
});

describe('public links', () => {
  async function openLinks(links: PublicLink[]) {
    const path = '/api/processes/{processId}/public-links';
    const server = new FakeApiServer({
      snapshot: buildSnapshot({ formVersions: [buildFormVersion({ fields: FIELDS })] }),
    });
    server.addRoute('GET', path, () => ({ links, privateFieldKeys: [] }));
    server.addRoute<PublicLinkInput>('PUT', `${path}/{linkId}`, ({ body }) => {
      links.push({ ...LINK, ...body });
      return links.at(-1);
    });
    server.addRoute('DELETE', `${path}/{linkId}`, () => void links.pop());
    await renderRoutesInWorkspace(
      { 'public-links/[processId]': PublicLinksRoute },
      { server, initialUrl: `/public-links/${PROCESS_ID}` },
    );
  }

  it('names a new link after its preset value', async () => {
    const links: PublicLink[] = [];
    await openLinks(links);

    await pressButton('New link');
    await selectOption('Fill in a field for visitors', 'Room');
    fireEvent.changeText(await screen.findByLabelText('Room'), 'Kitchen');
    await pressButton('Create link');

    await screen.findByRole('button', { name: 'Print poster' });
    expect(links).toMatchObject([{ label: 'Kitchen', presetValues: { room: 'Kitchen' } }]);
  });

  it('reports a link that the clipboard has refused', async () => {
    jest.mocked(setStringAsync).mockResolvedValueOnce(false);
    await openLinks([LINK]);

    await pressButton(/Lobby/);
    await pressButton('Copy link');

    expect(await screen.findByText(/could not be copied/)).toBeOnTheScreen();
  });

  it('is off after the last link is revoked', async () => {
    await openLinks([LINK]);

    await pressButton(/Lobby/);
    await pressButton('Revoke link');
    await pressButton('Revoke');

    await waitFor(() => expect(screen.getByText('Off')).toBeOnTheScreen());
  });
});
