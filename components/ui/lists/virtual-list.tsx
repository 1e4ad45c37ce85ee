import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode, type Ref, useDeferredValue, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, GUTTER } from '@/constants/layout';
import { useRefreshControl } from '@/hooks/ui/scrolling/use-refresh-control';

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Enables pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Changes when all of `data` is replaced, as by another search text. */
  contentKey?: string;
};

/** How far rows are mounted beyond each end of the viewport. These are FlashList's defaults. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;

function RowSeparator() {
  return <View className="h-2" />;
}

/**
 * Renders new `children` once React has committed them, before the paint. FlashList mutates its layout while rendering,
 * and crashes if it has received other data in a deferred render that React then discards.
 */
function RenderAfterCommit({ children }: { children: ReactNode }) {
  const [committedChildren, setCommittedChildren] = useState(children);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The render that this causes cannot be interrupted.
  useLayoutEffect(() => setCommittedChildren(children), [children]);
  return committedChildren;
}

function StyledList<Item>({ contentKey = '', onRefresh, ...listProps }: VirtualListProps<Item>) {
  // New content fills the viewport first, and the rows around it follow in a background render.
  const drawDistance = useDeferredValue(contentKey, null) === contentKey ? DRAW_DISTANCE : 0;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View className="-mx-4 flex-1">
      <FlashList
        drawDistance={drawDistance}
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
      <RenderAfterCommit>
        <StyledList {...props} />
      </RenderAfterCommit>
    </PauseWhileCovered>
  );
}
