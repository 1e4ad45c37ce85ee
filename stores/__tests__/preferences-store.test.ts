import AsyncStorage from '@react-native-async-storage/async-storage';

import { usePreferencesStore } from '@/stores/preferences-store';

async function rehydrateFrom(state: object): Promise<void> {
  await AsyncStorage.setItem('preferences', JSON.stringify({ version: 1, state }));
  await usePreferencesStore.persist.rehydrate();
}

beforeEach(() => {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

it('persists a changed preference', async () => {
  usePreferencesStore.getState().setTheme('dark');

  expect(await AsyncStorage.getItem('preferences')).toContain('"theme":"dark"');
});

it('restores persisted preferences', async () => {
  await rehydrateFrom({ language: 'de', theme: 'dark', areAlertsEnabled: false });

  expect(usePreferencesStore.getState()).toMatchObject({ language: 'de', theme: 'dark', areAlertsEnabled: false });
});

it('ignores persisted preferences that fail validation', async () => {
  await rehydrateFrom({ language: 'xx', theme: 'dark', areAlertsEnabled: false });

  expect(usePreferencesStore.getState().language).toBe('system');
});
