import { createContext, type RefObject, useCallback } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves the title or the preceding field visible above the target. */
const TOP_MARGIN = 72;

type ScrollToView = (view: View) => void;

/** Scrolls the enclosing screen or sheet so that `view` is near its top. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** Returns the value of ScrollToViewContext for a scroll view whose only child is `contentRef`. */
export function useScrollContainer(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): ScrollToView {
  return useCallback(
    (view) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(top - TOP_MARGIN, 0) }),
      );
    },
    [scrollViewRef, contentRef],
  );
}
