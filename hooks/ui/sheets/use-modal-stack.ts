import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { ModalStackState } from '@/stores/modal-stack-store';

export const ModalStackContext = createContext<StoreApi<ModalStackState> | null>(null);

/** The id of the enclosing sheet, or null on a screen. */
export const ParentModalIdContext = createContext<string | null>(null);

export function useModalStack<Selection>(selector: (state: ModalStackState) => Selection): Selection {
  const store = useContext(ModalStackContext);
  if (!store) throw new Error('ModalStackContext is null: render the component inside AppProviders.');
  return useStore(store, selector);
}
