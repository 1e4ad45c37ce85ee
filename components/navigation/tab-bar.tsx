import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { TabButton } from '@/components/navigation/tab-button';
import { ROW_GAP, TAB_BAR_OVERLAP } from '@/constants/layout';
import { TABS } from '@/constants/tabs';
import { useInboxBadge } from '@/hooks/notifications/use-inbox-badge';
import { triggerHaptic } from '@/lib/platform/haptics';

/** The tabs of the phone layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const inboxBadge = useInboxBadge();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string) {
    if (routeName === selectedRouteName) return;
    triggerHaptic('selection');
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={{
        marginTop: -TAB_BAR_OVERLAP,
        paddingBottom: Math.max(insets.bottom, 12),
        paddingLeft: insets.left + ROW_GAP,
        paddingRight: insets.right + ROW_GAP,
      }}
      className="flex-row rounded-t-[28px] bg-tab-bar"
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          inboxBadge={inboxBadge}
          isSelected={tab.routeName === selectedRouteName}
          onPress={() => selectTab(tab.routeName)}
          className="flex-1 pt-2.5"
        />
      ))}
    </View>
  );
}
