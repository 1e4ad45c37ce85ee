import { useNavigation } from 'expo-router';
import { getFocusedRouteNameFromRoute, useRoute } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { TABS } from '@/constants/tabs';

/** Returns the title of the screen below this one in its stack, if that is a tab, the search or a record list. */
export function usePreviousScreenTitle(): string | undefined {
  const { t } = useTranslation();
  const { key } = useRoute();
  const routes = useNavigation().getState()?.routes ?? [];
  const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];

  switch (previousRoute?.name) {
    case '(tabs)': {
      const tab = TABS.find(({ routeName }) => routeName === getFocusedRouteNameFromRoute(previousRoute));
      return t(tab?.labelKey ?? 'tabs.home');
    }
    case 'search':
      return t('actions.search');
    case 'records/list':
      return (previousRoute.params as { title?: string } | undefined)?.title;
    default:
      return undefined;
  }
}
