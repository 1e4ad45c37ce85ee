import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { ROW_GAP, TAB_BAR_OVERLAP } from '@/constants/layout';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { triggerHaptic } from '@/lib/platform/haptics';
import { mergeClassNames } from '@/lib/ui/class-names';

const MAX_BADGE_COUNT = 99;

/** Returns the `tabBarIcon` option for the icon `name`. */
export function createTabIcon(name: IconName) {
  return function renderTabIcon({ focused }: { focused: boolean }) {
    return <Icon name={name} tone={focused ? 'white' : 'on-dark-muted'} />;
  };
}

type TabProps = {
  label: string;
  icon: ReactNode;
  badge?: number | string;
  isSelected: boolean;
  onPress: () => void;
  className: string;
};

function Tab({ label, icon, badge, isSelected, onPress, className }: TabProps) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badge ? t('tabs.labelWithBadge', { label, badge }) : label}
      onPress={onPress}
      className={mergeClassNames('items-center gap-1 rounded-field', className)}
    >
      <View
        className={mergeClassNames(
          'h-[30px] w-14 items-center justify-center rounded-full',
          isSelected ? 'bg-brand' : 'bg-tab-bar',
        )}
      >
        {icon}
        {badge ? (
          <View className="absolute -top-0.5 left-8 h-4 min-w-4 items-center justify-center rounded-full bg-white px-1">
            <Text variant="micro" allowFontScaling={false} className="font-bold text-primary">
              {typeof badge === 'number' && badge > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="micro"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className={isSelected ? 'font-semibold text-white' : 'text-on-dark-muted'}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The bottom tab bar, or a side rail in the wide layout. Reads the `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const isWideLayout = useIsWideLayout();

  const tabs = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options ?? {};
    const isSelected = index === state.index;

    function selectTab() {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (isSelected || event.defaultPrevented) return;
      triggerHaptic('selection');
      navigation.navigate(route.name, route.params);
    }

    return (
      <Tab
        key={route.key}
        label={options.title ?? route.name}
        icon={options.tabBarIcon?.({ focused: isSelected, color: 'white', size: 22 })}
        badge={options.tabBarBadge}
        isSelected={isSelected}
        onPress={selectTab}
        className={isWideLayout ? 'py-2.5' : 'flex-1 pt-2.5'}
      />
    );
  });

  if (isWideLayout) {
    return (
      <View style={{ paddingTop: insets.top, paddingLeft: insets.left }} className="bg-tab-bar">
        <View className="items-center py-6">
          <Logo hasWordmark={false} />
        </View>
        <View role="tablist" aria-orientation="vertical" className="w-[88px] px-1">
          {tabs}
        </View>
      </View>
    );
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
      {tabs}
    </View>
  );
}
