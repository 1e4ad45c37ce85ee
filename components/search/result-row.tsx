import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightedText } from '@/components/search/highlighted-text';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';

type ResultRowProps = {
  leading: ReactNode;
  title: string;
  query: string;
  onPress: () => void;
  /** The lines under the title. */
  children?: ReactNode;
  trailing?: ReactNode;
};

export function ResultRow({ leading, title, query, onPress, children, trailing }: ResultRowProps) {
  return (
    <Pressable onPress={() => onPress()} className="min-h-14 flex-row items-center gap-3 py-2.5 pl-3 pr-2.5">
      <View className="w-10 items-center">{leading}</View>
      <View className="flex-1">
        <HighlightedText variant="bodyMedium" text={title} query={query} />
        {children}
      </View>
      {trailing ? <View>{trailing}</View> : null}
      <Icon name="chevron-right" size={20} tone="muted" />
    </Pressable>
  );
}
