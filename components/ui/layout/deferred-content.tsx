import { useDeferredValue, type ReactNode } from 'react';

/** Renders changes of `children` in the background while `isDeferred`, as when a sheet or another tab covers them. */
export function DeferredContent({ isDeferred, children }: { isDeferred: boolean; children: ReactNode }) {
  const deferredChildren = useDeferredValue(children);
  return isDeferred ? deferredChildren : children;
}
