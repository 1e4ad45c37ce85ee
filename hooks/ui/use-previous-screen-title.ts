import { useNavigation } from 'expo-router';
import { getFocusedRouteNameFromRoute, useRoute } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

/** Returns the title of the screen below this one in its stack, if that is a tab, the search or a record list. */
export function usePreviousScreenTitle(): string | undefined {
  const { t } = useTranslation();
  const { key } = useRoute();
  const routes = useNavigation().getState()?.routes ?? [];
  const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
  const titlesByTabName: Record<string, string> = {
    index: t('tabs.home'),
    records: t('tabs.records'),
    scan: t('tabs.scan'),
    processes: t('tabs.processes'),
    inbox: t('tabs.inbox'),
  };

  switch (previousRoute?.name) {
    case '(tabs)':
      return titlesByTabName[getFocusedRouteNameFromRoute(previousRoute) ?? 'index'];
    case 'search':
      return t('actions.search');
    case 'records/list':
      return (previousRoute.params as { title?: string } | undefined)?.title;
    default:
      return undefined;
  }
}
