import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useCallback } from 'react';
import { View } from 'react-native';

import { TabButtons } from '@/components/navigation/tab-buttons';
import { ROW_GAP, TAB_BAR_OVERLAP } from '@/constants/layout';
import type { Tab } from '@/constants/tabs';
import { triggerHaptic } from '@/lib/platform/haptics';

/** The tabs of the phone layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedRouteName = state.routes[state.index]?.name;

  const selectTab = useCallback(
    ({ routeName }: Tab) => {
      if (routeName === selectedRouteName) return;
      triggerHaptic('selection');
      navigation.navigate(routeName);
    },
    [navigation, selectedRouteName],
  );

  return (
    <View
      role="tablist"
      style={{
        marginTop: -TAB_BAR_OVERLAP,
        paddingBottom: Math.max(insets.bottom, 12),
        paddingLeft: insets.left + ROW_GAP,
        paddingRight: insets.right + ROW_GAP,
      }}
      className="flex-row rounded-t-[28px] border-t border-white/10 bg-tab-bar"
    >
      <TabButtons selectedRouteName={selectedRouteName} onSelect={selectTab} buttonClassName="flex-1 pt-2.5" />
    </View>
  );
}
