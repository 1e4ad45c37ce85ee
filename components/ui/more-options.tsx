import { useContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { InlineIcon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { ScrollToViewContext } from '@/hooks/ui/scrolling/use-scroll-container';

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
  const scrollToView = useContext(ScrollToViewContext);
  const containerRef = useRef<View>(null);
  const isScrollPendingRef = useRef(false);

  function toggleOptions() {
    isScrollPendingRef.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  // The disclosure is the last item of its scroll view, so the options would otherwise open outside the viewport.
  function revealOptions() {
    if (isScrollPendingRef.current && containerRef.current) scrollToView?.(containerRef.current);
    isScrollPendingRef.current = false;
  }

  return (
    <View ref={containerRef} collapsable={false} className="gap-2">
      <Pressable
        aria-label={t('actions.more')}
        accessibilityHint={isInUse ? t('actions.inUse') : undefined}
        aria-expanded={isExpanded}
        onPress={toggleOptions}
        className="min-h-11 max-w-full flex-row items-center gap-1 self-start rounded-field"
      >
        <Text variant="bodyMedium" tone="accent" className="shrink">
          {t('actions.more')}
        </Text>
        <InlineIcon name={isExpanded ? 'expand-less' : 'expand-more'} size={20} tone="accent" />
        {isInUse && !isExpanded && <Badge label={t('actions.inUse')} />}
      </Pressable>
      {isExpanded && (
        <View onLayout={revealOptions} className="gap-4">
          {children}
        </View>
      )}
    </View>
  );
}
