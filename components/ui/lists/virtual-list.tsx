import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode, type Ref, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';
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

/**
 * Returns `value` once React has committed it, before the paint. FlashList mutates its layout while rendering, and
 * crashes if it has received other data in a deferred render that React then discards.
 */
function useCommittedValue<Value>(value: Value): Value {
  const [committedValue, setCommittedValue] = useState(value);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The render that this causes cannot be interrupted.
  useLayoutEffect(() => setCommittedValue(value), [value]);
  return committedValue;
}

function StyledList<Item>({ data, onRefresh, ...listProps }: VirtualListProps<Item>) {
  const committedData = useCommittedValue(data);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View className="-mx-4 flex-1">
      <FlashList
        data={committedData}
        ItemSeparatorComponent={RowSeparator}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // FlashList would otherwise insert a new first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom }}
        {...listProps}
      />
    </View>
  );
}

/**
 * In a browser, a covered screen has `display: none`. FlashList would measure each row as 0 high and mount further
 * rows until React aborts, so its effects are stopped. A phone keeps the layout, and shows it during a swipe back.
 */
function PauseWhileCovered({ children }: { children: ReactNode }) {
  const hasLayout = useIsFocused() || Platform.OS !== 'web';
  return <Activity mode={hasLayout ? 'visible' : 'hidden'}>{children}</Activity>;
}

/** A FlashList with the standard gutter and row gap, for the body of a Screen with `isScrollable={false}`. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return (
    <PauseWhileCovered>
      <StyledList {...props} />
    </PauseWhileCovered>
  );
}
