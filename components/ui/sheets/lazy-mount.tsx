import { useState, type ReactNode } from 'react';

/** Mounts `children` when `isOpen` first becomes true, and keeps them for their exit animation and running tasks. */
export function LazyMount({ isOpen, children }: { isOpen: boolean; children: ReactNode }) {
  const [wasOpened, setWasOpened] = useState(isOpen);
  if (isOpen && !wasOpened) setWasOpened(true);
  return wasOpened ? children : null;
}
