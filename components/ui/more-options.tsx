import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

type MoreOptionsProps = {
  /** Pass true if one of the options is in use. */
  isInitiallyExpanded?: boolean;
  /** Mounted only while expanded. */
  children: ReactNode;
};

/** A disclosure for the settings that a simple process does not need. */
export function MoreOptions({ isInitiallyExpanded = false, children }: MoreOptionsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View className="gap-2">
      <Pressable
        aria-label={t('actions.more')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-1 self-start rounded-field"
      >
        <Text variant="bodyMedium" tone="accent" className="shrink">
          {t('actions.more')}
        </Text>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={20} tone="accent" />
      </Pressable>
      {isExpanded && <View className="gap-4">{children}</View>}
    </View>
  );
}
