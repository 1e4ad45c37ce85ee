import { useDeferredValue } from 'react';

/**
 * Returns how many of `itemCount` items to render: at most `visibleCount` after mounting and after a change of
 * `contentKey`, so that the first screenful appears at once, and all of them in a background render after that.
 */
export function useRenderLimit(itemCount: number, visibleCount: number, contentKey = ''): number {
  const renderedKey = useDeferredValue(contentKey, itemCount > visibleCount ? null : undefined);
  return renderedKey === contentKey ? itemCount : Math.min(itemCount, visibleCount);
}
