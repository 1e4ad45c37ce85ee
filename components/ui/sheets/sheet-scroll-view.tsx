import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { ScrollToViewContext, useScrollContainer } from '@/hooks/ui/scrolling/use-scroll-container';

/** The scrolling body of a sheet. It keeps the focused input visible when the keyboard reduces its height. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const scrollToView = useScrollContainer(scrollViewRef, contentRef);

  function revealFocusedInput(event: LayoutChangeEvent) {
    if (Platform.OS === 'web' || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;

    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + GUTTER - viewportHeight;
      if (minimumOffset > scrollOffsetRef.current)
        scrollViewRef.current?.scrollTo({ y: minimumOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={revealFocusedInput}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      className="grow-0"
    >
      <View ref={contentRef} collapsable={false} className="gap-4 px-4 pb-4 pt-1">
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
