import { useContext } from 'react';

import { ParentModalIdContext } from '@/hooks/ui/use-modal-stack';

/** Returns the background class that contrasts with the enclosing screen or sheet. */
export function useSurfaceClassName(): 'bg-card' | 'bg-inset' {
  return useContext(ParentModalIdContext) === null ? 'bg-card' : 'bg-inset';
}
