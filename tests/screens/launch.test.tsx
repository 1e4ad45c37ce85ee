import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import { Dimensions, processColor, StyleSheet } from 'react-native';

// Importing the root layout connects the real transport, so it precedes `connectApiClient` below.
import '@/app/_layout';
import '@/tests/native-styles';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';
import { COLORS } from '@/constants/theme';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { queryClient } from '@/lib/api/query-client';
import { connectApiClient, endSession, startSession } from '@/stores/auth-store';
import { usePreferencesStore } from '@/stores/preferences-store';
import { buildRecord, buildSession, buildSnapshot, WORKSPACE_ID } from '@/tests/factories';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@/lib/sync/live-events', () => ({ connectToLiveEvents: () => () => {} }));

const record = buildRecord();

/** Renders the real app/ directory, with its layouts and guards. */
function launchApp(initialUrl = '/') {
  const server = new FakeApiServer({ snapshot: buildSnapshot(), records: [record] });
  server.addRoute('GET', '/api/workspaces', () => [
    { ...server.snapshot.workspace, roleName: 'Builder', memberCount: 2 },
  ]);
  server.addRoute('GET', '/api/notifications', () => ({ notifications: [], nextCursor: null, unreadCount: 3 }));
  connectApiClient(server.adapter);
  renderRouter('./app', { initialUrl });
}

beforeEach(async () => {
  queryClient.clear();
  await AsyncStorage.clear();
  await startSession(buildSession());
});

it('starts at Sign-in without a session', async () => {
  await endSession('requested');

  launchApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows the tabs of the workspace that the user chooses', async () => {
  launchApp();

  await userEvent.press(await screen.findByText('Facilities'));

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

it('navigates to the pressed tab', async () => {
  launchApp();
  await userEvent.press(await screen.findByText('Facilities'));

  await userEvent.press(await screen.findByRole('tab', { name: /Inbox/ }));

  expect(screen).toHavePathname('/inbox');
});

it('includes the unread count in the accessible name of the Inbox tab', async () => {
  launchApp();

  await userEvent.press(await screen.findByText('Facilities'));

  expect(await screen.findByRole('tab', { name: 'Inbox, 3 new' })).toBeOnTheScreen();
});

describe('in the wide layout', () => {
  const phoneWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...phoneWindow, width: WIDE_LAYOUT_MIN_WIDTH } }));
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  it('opens a tab from a record', async () => {
    launchApp(`/record/${WORKSPACE_ID}/${record.id}`);
    await screen.findByRole('heading', { name: 'Flights to Lisbon' });

    await userEvent.press(screen.getByRole('tab', { name: /Inbox/ }));

    expect(screen).toHavePathname('/inbox');
  });
});

it('opens the record of the link that launched it', async () => {
  launchApp(`/record/${WORKSPACE_ID}/${record.id}`);

  expect(await screen.findByRole('heading', { name: 'Flights to Lisbon' })).toBeOnTheScreen();
});

it('explains an unknown address', async () => {
  launchApp('/unknown');

  expect(await screen.findByRole('heading', { name: 'This page does not exist' })).toBeOnTheScreen();
});

it('selects a font weight by its family, as Android requires', async () => {
  launchApp();

  const { style } = (await screen.findByRole('heading')).props;

  expect(StyleSheet.flatten(style)).toMatchObject({ fontFamily: 'Inter-Bold', fontSize: 26 });
  expect(StyleSheet.flatten(style).fontWeight).toBeUndefined();
});

it('recolours a mounted screen for the dark theme', async () => {
  launchApp();
  await screen.findByText('Facilities');

  act(() => usePreferencesStore.getState().setTheme('dark'));

  const { color } = StyleSheet.flatten(screen.getByText('Facilities').props.style);
  expect(processColor(color)).toBe(processColor(COLORS.dark.foreground));
});
