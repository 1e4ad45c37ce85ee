import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { LANGUAGES, type LanguagePreference } from '@/lib/i18n/languages';

const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  areAlertsEnabled: z.boolean(),
});

type Preferences = z.infer<typeof preferencesSchema>;
export type ThemePreference = Preferences['theme'];

type PreferencesState = Preferences & {
  setLanguage: (language: LanguagePreference) => void;
  setTheme: (theme: ThemePreference) => void;
  setAlertsEnabled: (areAlertsEnabled: boolean) => void;
};

/** Device-level preferences. They outlive a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      language: 'system',
      theme: 'system',
      areAlertsEnabled: true,
      setLanguage: (language) => void set({ language }),
      setTheme: (theme) => void set({ theme }),
      setAlertsEnabled: (areAlertsEnabled) => void set({ areAlertsEnabled }),
    }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // The root layout awaits `rehydrate()` behind the splash screen.
      skipHydration: true,
      merge: (persistedState, currentState) => ({
        ...currentState,
        ...preferencesSchema.safeParse(persistedState).data,
      }),
    },
  ),
);
