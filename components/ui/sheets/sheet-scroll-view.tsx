import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { GUTTER } from '@/constants/layout';
import { ScrollToViewContext, useScrollContainer } from '@/hooks/ui/scrolling/use-scroll-container';
import { mergeClassNames } from '@/lib/ui/class-names';

type SheetScrollViewProps = {
  children: ReactNode;
  /** Docked under the content, with a line above it while the content overflows. */
  footer?: ReactNode;
};

/** The scrolling body of a sheet. It keeps the focused input visible when the keyboard reduces its height. */
export function SheetScrollView({ children, footer }: SheetScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const scrollToView = useScrollContainer(scrollViewRef, contentRef);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isOverflowing = contentHeight - visibleHeight > GUTTER;

  function revealFocusedInput(viewportHeight: number) {
    if (Platform.OS === 'web' || !contentRef.current) return;

    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + GUTTER - viewportHeight;
      if (minimumOffset > scrollOffsetRef.current)
        scrollViewRef.current?.scrollTo({ y: minimumOffset, animated: false });
    });
  }

  return (
    <>
      <Divider className={mergeClassNames('-mt-px', !isScrolled && 'opacity-0')} />
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onLayout={({ nativeEvent: { layout } }) => {
          setVisibleHeight(layout.height);
          revealFocusedInput(layout.height);
        }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
          setIsScrolled(scrollOffsetRef.current > 0);
        }}
        className="grow-0"
      >
        <View ref={contentRef} collapsable={false} className="gap-4 px-4 pb-4 pt-1">
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </ScrollView>
      {/* The negative margin cancels the height, so that the line cannot change whether the content overflows. */}
      {footer && isOverflowing ? <View className="-mt-2 h-2 border-t border-border/50 bg-card" /> : null}
      {footer}
    </>
  );
}
