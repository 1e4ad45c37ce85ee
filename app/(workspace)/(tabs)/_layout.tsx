import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/navigation/tab-bar';
import { useInterruptedForm } from '@/hooks/attachments/use-camera-recovery';
import { useNotificationAlerts } from '@/hooks/notifications/use-notification-alerts';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';

export default function TabsLayout() {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const inboxBadge = useNotificationAlerts();
  useInterruptedForm();

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="index" options={{ title: t('tabs.home'), tabBarIcon: createTabIcon('home') }} />
      <Tabs.Screen name="records" options={{ title: t('tabs.records'), tabBarIcon: createTabIcon('checklist') }} />
      <Tabs.Screen name="scan" options={{ title: t('tabs.scan'), tabBarIcon: createTabIcon('qr-code-scanner') }} />
      <Tabs.Screen
        name="processes"
        options={{ title: t('tabs.processes'), tabBarIcon: createTabIcon('account-tree') }}
      />
      <Tabs.Screen
        name="inbox"
        options={{ title: t('tabs.inbox'), tabBarIcon: createTabIcon('notifications'), tabBarBadge: inboxBadge }}
      />
    </Tabs>
  );
}
