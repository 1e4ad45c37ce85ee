import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { usePreferencesStore } from '@/stores/preferences-store';

const FONTS = {
  'Inter-Regular': require('@/assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('@/assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('@/assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('@/assets/fonts/Inter-Bold.ttf'),
  ...MaterialIcons.font,
};

/** Loads the fonts and preferences, and returns true once both have settled. A failure leaves the defaults. */
export function useAppResources(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);

  useEffect(() => {
    void Promise.resolve(usePreferencesStore.persist.rehydrate()).then(() => setArePreferencesLoaded(true));
  }, []);

  return arePreferencesLoaded && (areFontsLoaded || fontError !== null);
}
