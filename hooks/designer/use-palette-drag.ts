import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { CanvasViewport } from '@/hooks/designer/use-canvas-viewport';
import type { Point } from '@/lib/designer/drag-geometry';
import type { FieldType } from '@/lib/fields/field-handler';
import { triggerHaptic } from '@/lib/platform/haptics';

/** A drag from the docked palette crosses the canvas's bottom edge, which must not scroll it. */
const AUTOSCROLL_DELAY_MS = 350;

export type PaletteDrag = ReturnType<typeof usePaletteDrag>;

/** The state of a drag from the palette to the canvas. The gesture writes window coordinates to `pointer`. */
export function usePaletteDrag(viewport: CanvasViewport, onDrop: (type: FieldType, index: number) => void) {
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [draggedType, setDraggedType] = useState<FieldType | null>(null);
  const [dropIndex, setDropIndex] = useState<number | null>(null);
  const canvasEntryTimeRef = useRef(0);

  const trackPointer = useEffectEvent(() => {
    const position = pointer.get();
    if (dropIndex === null) canvasEntryTimeRef.current = Date.now();
    if (Date.now() - canvasEntryTimeRef.current > AUTOSCROLL_DELAY_MS) viewport.scrollNearEdge(position);

    const index = viewport.findDropIndex(position);
    if (index === dropIndex) return;
    if (index !== null) triggerHaptic('selection');
    setDropIndex(index);
  });

  // Runs on every frame instead of every move, because a stationary pointer near an edge keeps scrolling.
  useEffect(() => {
    if (draggedType === null) return;
    let frameId = requestAnimationFrame(function handleFrame() {
      trackPointer();
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [draggedType]);

  function startDrag(type: FieldType) {
    viewport.measureBounds();
    triggerHaptic('impact');
    setDropIndex(null);
    setDraggedType(type);
  }

  /** `position` is null if the system cancelled the gesture. */
  function endDrag(type: FieldType, position: Point | null) {
    setDraggedType(null);
    const index = position && viewport.findDropIndex(position);
    if (index !== null) onDrop(type, index);
  }

  return { pointer, draggedType, dropIndex: draggedType === null ? null : dropIndex, startDrag, endDrag };
}
