import { getAutoscrollDistance, getDropIndex } from '@/lib/designer/drag-geometry';

it.each([
  [0, 0],
  [59, 0],
  [60, 1],
  [149, 1],
  [400, 2],
])('getDropIndex maps contentY=%p to index %p', (contentY, expectedIndex) => {
  expect(getDropIndex([60, 90], contentY)).toBe(expectedIndex);
});

it.each([
  [0, -12],
  [200, 0],
  [372, 6],
  [400, 12],
])('getAutoscrollDistance maps viewportY=%p to %p', (viewportY, expectedDistance) => {
  expect(getAutoscrollDistance(viewportY, 400)).toBe(expectedDistance);
});
