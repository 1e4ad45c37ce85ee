import { memo, useContext, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui/feedback/toast-host';
import { SheetPanel } from '@/components/ui/sheets/sheet-panel';
import { ParentModalIdContext, useModalStack } from '@/hooks/ui/use-modal-stack';
import { getVisibleModalIds } from '@/stores/modal-stack-store';

/** Retains its last `children` while `isFrozen`, so that a closing sheet does not collapse when its data is cleared. */
const FreezableContent = memo(
  function FreezableContent({ children }: { isFrozen: boolean; children: ReactNode }) {
    return children;
  },
  (_, nextProps) => nextProps.isFrozen,
);

type SheetModalProps = {
  id: string;
  isOpen: boolean;
  onClose: () => void;
  /** The accessible name of the dialog. */
  label: string | undefined;
  /** Part of the drag area. */
  header: ReactNode;
  children: ReactNode;
};

/** The native modal under a sheet, mounted when the modal stack allows it. Features use Sheet instead. */
export function SheetModal({ id, isOpen, onClose, label, header, children }: SheetModalProps) {
  const parentId = useContext(ParentModalIdContext);
  const openModal = useModalStack((state) => state.openModal);
  const closeModal = useModalStack((state) => state.closeModal);
  const isMounted = useModalStack((state) => state.mountedIds.includes(id));
  const isTopmost = useModalStack((state) => state.mountedIds.at(-1) === id);
  const isVisible = useModalStack(
    (state) => state.dismissingId !== id && getVisibleModalIds(state.requests).includes(id),
  );

  useLayoutEffect(() => {
    if (!isOpen) return;
    if (Keyboard.isVisible()) Keyboard.dismiss();
    openModal({ id, parentId });
    return () => closeModal(id);
  }, [isOpen, id, parentId, openModal, closeModal]);

  if (!isMounted) return null;
  const isClosing = !isOpen || !isVisible;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // In the browser, stacked modals are DOM siblings. iOS and Android hide a covered modal themselves.
      aria-hidden={Platform.OS === 'web' && !isTopmost}
      onRequestClose={() => onClose()}
    >
      <ParentModalIdContext value={id}>
        {/* On Android a modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SheetPanel
            isVisible={isVisible}
            onClose={onClose}
            header={<FreezableContent isFrozen={isClosing}>{header}</FreezableContent>}
          >
            <FreezableContent isFrozen={isClosing}>{children}</FreezableContent>
          </SheetPanel>
          <ToastHost />
        </GestureHandlerRootView>
      </ParentModalIdContext>
    </Modal>
  );
}
