import { useIsFocused } from 'expo-router';
import { useContext, useLayoutEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

import { ParentModalIdContext, useModalStack } from '@/hooks/ui/sheets/use-modal-stack';
import { getVisibleModalIds } from '@/stores/modal-stack-store';

type ModalPresence = {
  isMounted: boolean;
  isVisible: boolean;
  /** In the browser, stacked modals are DOM siblings. iOS and Android hide a covered modal themselves. */
  isAriaHidden: boolean;
};

/** Registers the modal `id` with the modal stack while `isOpen`. It stays mounted during its exit animation. */
export function useModalPresence(id: string, isOpen: boolean): ModalPresence {
  // A link can open another screen, which a native modal would cover.
  const isRequested = useIsFocused() && isOpen;
  const parentId = useContext(ParentModalIdContext);
  const openModal = useModalStack((state) => state.openModal);
  const closeModal = useModalStack((state) => state.closeModal);
  const isMounted = useModalStack((state) => state.mountedIds.includes(id));
  const isTopmost = useModalStack((state) => state.mountedIds.at(-1) === id);
  const isVisible = useModalStack(
    (state) => state.dismissingId !== id && getVisibleModalIds(state.requests).includes(id),
  );

  useLayoutEffect(() => {
    if (!isRequested) return;
    if (Platform.OS !== 'web') Keyboard.dismiss();
    openModal({ id, parentId });
    return () => closeModal(id);
  }, [isRequested, id, parentId, openModal, closeModal]);

  return { isMounted, isVisible, isAriaHidden: Platform.OS === 'web' && !isTopmost };
}
