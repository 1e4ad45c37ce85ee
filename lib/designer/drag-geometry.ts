import { clamp } from 'es-toolkit';

export type Point = { x: number; y: number };
export type Rectangle = Point & { width: number; height: number };

const AUTOSCROLL_ZONE_HEIGHT = 56;
/** Points per frame. */
const MAX_AUTOSCROLL_SPEED = 12;

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns the index of the row at `contentY`, or the row count if `contentY` is below the last row. */
export function getDropIndex(rowHeights: readonly number[], contentY: number): number {
  let rowBottom = 0;
  for (const [index, rowHeight] of rowHeights.entries()) {
    rowBottom += rowHeight;
    if (contentY < rowBottom) return index;
  }
  return rowHeights.length;
}

/** Returns the signed scroll distance of one frame. It grows as `viewportY` approaches an edge of the viewport. */
export function getAutoscrollDistance(viewportY: number, viewportHeight: number): number {
  const topDepth = clamp(1 - viewportY / AUTOSCROLL_ZONE_HEIGHT, 0, 1);
  const bottomDepth = clamp(1 - (viewportHeight - viewportY) / AUTOSCROLL_ZONE_HEIGHT, 0, 1);
  return (bottomDepth - topDepth) * MAX_AUTOSCROLL_SPEED;
}
