import { createContext, useContext } from 'react';

import { ParentModalIdContext } from '@/hooks/ui/sheets/use-modal-stack';

/** True inside a panel that has the card colour, as a sheet does. */
export const IsOnCardContext = createContext(false);

/** Returns the background class that contrasts with the enclosing screen, panel or sheet. */
export function useSurfaceClassName(): 'bg-card' | 'bg-inset' {
  const isInSheet = useContext(ParentModalIdContext) !== null;
  return useContext(IsOnCardContext) || isInSheet ? 'bg-inset' : 'bg-card';
}
