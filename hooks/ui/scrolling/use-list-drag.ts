import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type FlatList } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

type AnimatedValues = Parameters<NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>>[0];

const AUTOSCROLL_EDGE_DISTANCE = 24;
const AUTOSCROLL_INTERVAL_MS = 16;
const AUTOSCROLL_STEP = 7;

/** Returns -1 or 1 while the row is dragged towards the top or bottom edge and is near it, and 0 otherwise. */
function getAutoscrollDirection(values: AnimatedValues): number {
  if (!values.isDraggingCell.value) return 0;
  const topDistance = values.hoverOffset.value - values.scrollOffset.value;
  const bottomDistance = values.containerSize.value - topDistance - values.activeCellSize.value;
  const direction = Math.sign(values.touchTranslate.value);
  return (direction < 0 ? topDistance : bottomDistance) < AUTOSCROLL_EDGE_DISTANCE ? direction : 0;
}

/**
 * Tracks the drag of a DraggableFlatList and replaces its autoscroll, which makes a scrolled list jump when a drag
 * starts. Pass `setAnimatedValues` as the list's `onAnimValInit`.
 */
export function useListDrag(listRef: RefObject<Pick<FlatList, 'scrollToOffset'> | null>) {
  const animatedValuesRef = useRef<AnimatedValues>(null);
  const [isDragActive, setIsDragActive] = useState(false);

  useEffect(() => {
    const values = animatedValuesRef.current;
    if (!isDragActive || !values) return;

    const timer = setInterval(() => {
      const direction = getAutoscrollDirection(values);
      if (direction === 0) return;
      const maxOffset = Math.max(values.scrollViewSize.value - values.containerSize.value, 0);
      const offset = clamp(values.scrollOffset.value + direction * AUTOSCROLL_STEP, 0, maxOffset);
      listRef.current?.scrollToOffset({ offset, animated: false });
    }, AUTOSCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragActive, listRef]);

  function setAnimatedValues(values: AnimatedValues) {
    animatedValuesRef.current = values;
  }

  /** The library ignores rows outside the viewable range, which FlatList misreports on the web after a reorder. */
  function expandViewableRange() {
    if (Platform.OS !== 'web') return;
    animatedValuesRef.current?.viewableIndexMin.set(0);
    animatedValuesRef.current?.viewableIndexMax.set(Infinity);
  }

  function beginDrag() {
    // A preceding scroll gesture leaves its translation behind.
    animatedValuesRef.current?.touchTranslate.set(0);
    setIsDragActive(true);
  }

  function endDrag(hasOrderChanged: boolean) {
    // The library resets its active index only when the order changes, and a stale index offsets the next drag.
    if (!hasOrderChanged) animatedValuesRef.current?.activeIndexAnim.set(-1);
    setIsDragActive(false);
  }

  return { isDragActive, setAnimatedValues, expandViewableRange, beginDrag, endDrag };
}
