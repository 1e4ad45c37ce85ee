import { Tabs } from 'expo-router/js-tabs';
import { enableScreens } from 'react-native-screens';

import { TabBar } from '@/components/navigation/tab-bar';
import { TABS } from '@/constants/tabs';
import { useInterruptedForm } from '@/hooks/attachments/use-camera-recovery';
import { useNotificationAlerts } from '@/hooks/notifications/use-notification-alerts';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';

// The default on a phone. Without it, a browser lays out and paints the inactive tabs under the active one.
enableScreens();

export default function TabsLayout() {
  const isWideLayout = useIsWideLayout();
  useNotificationAlerts();
  useInterruptedForm();

  return (
    <Tabs tabBar={(props) => !isWideLayout && <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
