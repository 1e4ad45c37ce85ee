import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, GUTTER } from '@/constants/layout';
import { useRefreshControl } from '@/hooks/ui/scrolling/use-refresh-control';

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Enables pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
};

function RowSeparator() {
  return <View className="h-2" />;
}

/** A FlashList with the standard gutter and row gap, for the body of a Screen with `isScrollable={false}`. */
export function VirtualList<Item>({ onRefresh, renderItem, ...listProps }: VirtualListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View className="-mx-4 flex-1">
      <FlashList
        ItemSeparatorComponent={RowSeparator}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // FlashList would otherwise insert a new first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom }}
        // FlashList keeps the indexes of an interrupted deferred render, which can lie beyond the committed `data`.
        renderItem={(info) => (info.item === undefined || !renderItem ? null : renderItem(info))}
        {...listProps}
      />
    </View>
  );
}
