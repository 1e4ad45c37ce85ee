import { clamp, sum } from 'es-toolkit';
import { useRef } from 'react';
import type { FlatList, View } from 'react-native';

import {
  containsPoint,
  getAutoscrollDistance,
  getDropIndex,
  type Point,
  type Rectangle,
} from '@/lib/designer/drag-geometry';
import type { DraftField } from '@/lib/designer/form-draft';

/** Applies to a row that has not been laid out yet. */
const ESTIMATED_ROW_HEIGHT = 68;

export type CanvasViewport = ReturnType<typeof useCanvasViewport>;

/** Tracks the geometry of the canvas list, in order to map window coordinates to rows and to scroll. */
export function useCanvasViewport(fields: readonly DraftField[]) {
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlatList<DraftField>>(null);
  const boundsRef = useRef<Rectangle>(null);
  const scrollOffsetRef = useRef(0);
  const heightByFieldIdRef = useRef(new Map<string, number>());

  function getRowHeights(): number[] {
    return fields.map((field) => heightByFieldIdRef.current.get(field.id) ?? ESTIMATED_ROW_HEIGHT);
  }

  return {
    attachContainer(container: View | null) {
      containerRef.current = container;
    },
    attachList(list: FlatList<DraftField> | null) {
      listRef.current = list;
    },
    setScrollOffset(scrollOffset: number) {
      scrollOffsetRef.current = scrollOffset;
    },
    setRowHeight(fieldId: string, height: number) {
      heightByFieldIdRef.current.set(fieldId, height);
    },
    /** Call this when a drag starts: `findDropIndex` and `scrollNearEdge` use the measured bounds. */
    measureBounds() {
      containerRef.current?.measureInWindow((x, y, width, height) => {
        boundsRef.current = { x, y, width, height };
      });
    },
    /** Returns null if `pointer` is outside the canvas. */
    findDropIndex(pointer: Point): number | null {
      const bounds = boundsRef.current;
      if (!bounds || !containsPoint(bounds, pointer)) return null;
      return getDropIndex(getRowHeights(), pointer.y - bounds.y + scrollOffsetRef.current);
    },
    scrollNearEdge(pointer: Point) {
      const bounds = boundsRef.current;
      if (!bounds || !containsPoint(bounds, pointer)) return;
      const distance = getAutoscrollDistance(pointer.y - bounds.y, bounds.height);
      if (distance === 0) return;
      listRef.current?.scrollToOffset({ offset: Math.max(0, scrollOffsetRef.current + distance), animated: false });
    },
    scrollRowIntoView(index: number) {
      containerRef.current?.measureInWindow((_x, _y, _width, viewportHeight) => {
        const rowHeights = getRowHeights();
        const rowTop = sum(rowHeights.slice(0, index));
        const rowBottom = sum(rowHeights.slice(0, index + 1));
        const offset = clamp(scrollOffsetRef.current, rowBottom - viewportHeight, rowTop);
        if (offset !== scrollOffsetRef.current) listRef.current?.scrollToOffset({ offset });
      });
    },
  };
}
