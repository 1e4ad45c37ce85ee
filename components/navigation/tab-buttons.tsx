import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TABS, type Tab } from '@/constants/tabs';
import { useInboxBadge } from '@/hooks/notifications/use-inbox-badge';
import { mergeClassNames } from '@/lib/ui/class-names';

const MAX_BADGE_COUNT = 99;

type TabButtonProps = {
  tab: Tab;
  badge: number | undefined;
  isSelected: boolean;
  onSelect: (tab: Tab) => void;
  className: string;
};

const TabButton = memo(function TabButton({ tab, badge, isSelected, onSelect, className }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(tab.labelKey);

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badge ? t('tabs.labelWithBadge', { label, badge }) : label}
      onPress={() => onSelect(tab)}
      className={mergeClassNames('items-center gap-1 rounded-field', className)}
    >
      <View
        className={mergeClassNames(
          'h-[30px] w-14 items-center justify-center rounded-full',
          isSelected ? 'bg-brand' : 'bg-tab-bar',
        )}
      >
        <Icon name={tab.icon} tone={isSelected ? 'white' : 'on-dark-muted'} />
        {badge ? (
          <View className="absolute -top-0.5 left-8 h-4 min-w-4 items-center justify-center rounded-full bg-white px-1">
            <Text variant="micro" maxFontSizeMultiplier={1} className="font-bold text-primary">
              {badge > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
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
});

type TabButtonsProps = { selectedRouteName: string | undefined; onSelect: (tab: Tab) => void; buttonClassName: string };

export function TabButtons({ selectedRouteName, onSelect, buttonClassName }: TabButtonsProps) {
  const inboxBadge = useInboxBadge();

  return TABS.map((tab) => (
    <TabButton
      key={tab.routeName}
      tab={tab}
      badge={tab.routeName === 'inbox' ? inboxBadge : undefined}
      isSelected={tab.routeName === selectedRouteName}
      onSelect={onSelect}
      className={buttonClassName}
    />
  ));
}
