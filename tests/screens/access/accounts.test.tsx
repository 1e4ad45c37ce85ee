import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import ResetPasswordRoute from '@/app/(auth)/reset-password';
import { CreateAccountScreen } from '@/components/accounts/create-account-screen';
import { CredentialsScreen } from '@/components/accounts/credentials-screen';
import { WelcomeScreen } from '@/components/accounts/welcome-screen';
import { DeleteAccountScreen } from '@/components/settings/delete-account-screen';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { HomeHeader } from '@/components/workspaces/home-header';
import { WorkspaceListScreen } from '@/components/workspaces/workspace-list-screen';
import { WorkspaceSettingsScreen } from '@/components/workspaces/workspace-settings-screen';
import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { refreshWorkspaceList } from '@/hooks/workspaces/use-workspace-list';
import { connectApiClient, useAuthStore } from '@/stores/auth-store';
import { saveDraft } from '@/stores/draft-store';
import { createRecord } from '@/stores/pending-change-store';
import { usePreferencesStore } from '@/stores/preferences-store';
import { pressButton } from '@/tests/controls';
import {
  buildId,
  buildParticipantSnapshot,
  buildSession,
  buildSnapshot,
  FORM_VERSION_ID,
  PROCESS_ID,
} from '@/tests/factories';
import { renderWithProviders } from '@/tests/render';
import { renderInWorkspace } from '@/tests/render-in-workspace';

const PASSWORD = 'x'.repeat(12);
const UNSENT_RECORD = {
  recordId: buildId(90),
  processId: PROCESS_ID,
  formVersionId: FORM_VERSION_ID,
  values: { title: 'Taxi', amount: 20 },
};

function createServer(snapshot = buildSnapshot()) {
  const server = new FakeApiServer({ snapshot });
  server.addRoute('GET', '/api/workspaces', () => [{ ...snapshot.workspace, roleName: 'Builder', memberCount: 2 }]);
  server.addRoute('POST', '/api/auth/session', buildSession);
  return server;
}

function renderSignedOut(element: ReactElement) {
  const server = createServer();
  connectApiClient(server.adapter);
  useAuthStore.setState({ ...useAuthStore.getInitialState(), status: 'signedOut' });
  renderWithProviders(element);
  return server;
}

function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
}

const waitUntilSignedIn = () => waitFor(() => expect(useAuthStore.getState().status).toBe('signedIn'));

describe('sign-in', () => {
  it('its only button opens the account flow', () => {
    renderSignedOut(<WelcomeScreen />);

    fireEvent.press(screen.getByRole('button'));

    expect(screen).toHavePathname('/sign-in/email');
  });

  it('the button shows a spinner while the server is slow', async () => {
    renderSignedOut(<CredentialsScreen />).delayMs = 10_000;
    fillFields({ Email: 'maya@example.com', Password: PASSWORD });

    await pressButton('Sign in');

    const button = await screen.findByRole('button', { name: 'Sign in', busy: true });
    expect(within(button).getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('Retry signs in with the same input after a network error', async () => {
    const server = renderSignedOut(<CredentialsScreen />);
    server.isOffline = true;
    fillFields({ Email: 'maya@example.com ', Password: PASSWORD });
    await pressButton('Sign in');
    await screen.findByText(/cannot be reached/);
    server.isOffline = false;

    await pressButton('Retry');

    await waitUntilSignedIn();
    expect(server.requests[0]?.body).toEqual({ email: 'maya@example.com', password: PASSWORD });
  });

  it('account creation shows a message at each invalid field', async () => {
    renderSignedOut(<CreateAccountScreen />);
    fillFields({ 'Your name': ' ', Email: 'maya', Password: 'short' });

    await pressButton('Create account');

    for (const message of ['Required', 'Enter a valid email address', 'Use at least 8 characters']) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  it('an incorrect reset code is shown at its field, without Retry', async () => {
    const server = renderSignedOut(<ResetPasswordRoute />);
    server.addRoute('POST', '/api/auth/password-reset', () => undefined);
    fillFields({ Email: 'maya@example.com' });
    await pressButton('Send code');
    await screen.findByText('Check your email');
    server.forcedError = new FakeApiError(422, 'reset_code_invalid');

    fillFields({ '8-digit code': '00000000', 'New password': PASSWORD });
    await pressButton('Save and sign in');

    expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });
});

describe('workspaces', () => {
  it('the list stays visible under an error banner', async () => {
    const { server } = await renderInWorkspace(<WorkspaceListScreen />, { server: createServer() });
    await screen.findByText('Facilities');
    server.forcedError = new FakeApiError(500, 'internal_error');

    await act(refreshWorkspaceList);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Facilities' })).toBeOnTheScreen();
  });

  it("a Participant's account menu omits Security", async () => {
    await renderInWorkspace(<HomeHeader />, { server: createServer(buildParticipantSnapshot({ create: true })) });

    await pressButton('Account menu');

    expect(await screen.findByText('Settings')).toBeOnTheScreen();
    expect(screen.queryByText('Security')).toBeNull();
  });

  it('a Participant can only leave the workspace', async () => {
    await renderInWorkspace(<WorkspaceSettingsScreen />, { server: createServer(buildParticipantSnapshot({})) });

    expect(screen.getByText('Leave workspace')).toBeOnTheScreen();
    expect(screen.queryByText(/Rename|Transfer|Delete/)).toBeNull();
  });

  it('deletion is disabled until the name is typed', async () => {
    await renderInWorkspace(<WorkspaceSettingsScreen />, { server: createServer() });
    await pressButton('Delete workspace');
    expect(await screen.findByRole('button', { name: 'Delete forever' })).toBeDisabled();

    fillFields({ 'Type “Facilities” to confirm': 'Facilities' });

    expect(await screen.findByRole('button', { name: 'Delete forever' })).toBeEnabled();
  });
});

describe('settings', () => {
  it('choosing a language translates the screen', async () => {
    await renderInWorkspace(<SettingsScreen />);
    await pressButton(/Language/);

    fireEvent.press(await screen.findByText('Deutsch'));

    expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
  });

  it('notifications can be switched off', async () => {
    await renderInWorkspace(<SettingsScreen />);

    fireEvent.press(await screen.findByRole('switch', { name: 'Notification permission' }));

    expect(usePreferencesStore.getState().areAlertsEnabled).toBe(false);
  });

  it('sign-out mentions unsent changes', async () => {
    const { server } = await renderInWorkspace(<SettingsScreen />);
    server.isOffline = true;
    await act(() => createRecord(UNSENT_RECORD));

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change has not been sent/)).toBeOnTheScreen();
  });

  it('the owner of a workspace cannot delete the account', async () => {
    await renderInWorkspace(<DeleteAccountScreen />, { server: createServer() });

    await screen.findByText('Workspaces you own');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('account deletion erases unsent work from the device', async () => {
    const server = createServer(buildParticipantSnapshot({ create: true }));
    server.addRoute('DELETE', '/api/account', () => undefined);
    await renderInWorkspace(<DeleteAccountScreen />, { server });
    server.addRoute('POST', '/api/sync', () => Promise.reject(new FakeApiError(500, 'internal_error')));
    await act(() => Promise.all([createRecord(UNSENT_RECORD), saveDraft(PROCESS_ID, UNSENT_RECORD)]));

    await pressButton('Delete my account');
    await pressButton('Delete forever');

    await waitFor(() => expect(useAuthStore.getState().signOutReason).toBe('accountDeleted'));
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Taxi');
  });
});
