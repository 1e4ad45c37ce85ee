import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/providers/app-providers';
import { queryClient } from '@/lib/api/query-client';
import { clearConfirmation } from '@/stores/confirmation-store';
import { usePreferencesStore } from '@/stores/preferences-store';
import { dismissToast } from '@/stores/toast-store';

beforeEach(() => {
  queryClient.clear();
  clearConfirmation();
  dismissToast();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

function TestLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

/**
 * Renders `routes` (components by path under app/) in the real router and providers. Any other path renders nothing,
 * so `expect(screen).toHavePathname(...)` works for every destination. The router enables Jest's fake timers, which
 * `findBy*`, `waitFor` and `userEvent` advance.
 */
export function renderRoutes(routes: Record<string, () => ReactElement | null>, initialUrl = '/') {
  return renderRouter({ _layout: TestLayout, '[...unmatched]': () => null, ...routes }, { initialUrl });
}

/** Renders `element` as the route `/`. */
export function renderWithProviders(element: ReactElement) {
  return renderRoutes({ index: () => element });
}
