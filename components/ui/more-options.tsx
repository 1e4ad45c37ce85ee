import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { InlineIcon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

type MoreOptionsProps = {
  /** Pass true if the user can already see the effect of an option, and so expects to find it. */
  isInitiallyExpanded?: boolean;
  /** Adds a badge while collapsed. */
  isInUse?: boolean;
  /** Mounted only while expanded. */
  children: ReactNode;
};

/** A disclosure for the settings that a simple process does not need. */
export function MoreOptions({ isInitiallyExpanded = false, isInUse = false, children }: MoreOptionsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View className="gap-2">
      <Pressable
        aria-label={t('actions.more')}
        accessibilityHint={isInUse ? t('actions.inUse') : undefined}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 max-w-full flex-row items-center gap-1 self-start rounded-field"
      >
        <Text variant="bodyMedium" tone="accent" className="shrink">
          {t('actions.more')}
        </Text>
        <InlineIcon name={isExpanded ? 'expand-less' : 'expand-more'} size={20} tone="accent" />
        {isInUse && !isExpanded && <Badge label={t('actions.inUse')} />}
      </Pressable>
      {isExpanded && <View className="gap-4">{children}</View>}
    </View>
  );
}
