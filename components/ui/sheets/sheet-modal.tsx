import { memo, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui/feedback/toast-host';
import { DEFAULT_MAX_FONT_SCALE, FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { LazyMount } from '@/components/ui/sheets/lazy-mount';
import { SheetPanel } from '@/components/ui/sheets/sheet-panel';
import { useModalPresence } from '@/hooks/ui/sheets/use-modal-presence';
import { ParentModalIdContext } from '@/hooks/ui/sheets/use-modal-stack';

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

function StackedModal({ id, isOpen, onClose, label, header, children }: SheetModalProps) {
  const { isMounted, isVisible, isAriaHidden } = useModalPresence(id, isOpen);

  if (!isMounted) return null;
  const isClosing = !isOpen || !isVisible;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={isAriaHidden}
      onRequestClose={() => onClose()}
    >
      <ParentModalIdContext value={id}>
        {/* On Android a modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView style={{ flex: 1 }}>
          {/* A sheet scrolls, so it does not inherit the limit of the header or footer that renders it. */}
          <FontScaleLimit maxFontScale={DEFAULT_MAX_FONT_SCALE}>
            <SheetPanel
              isVisible={isVisible}
              onClose={onClose}
              header={<FreezableContent isFrozen={isClosing}>{header}</FreezableContent>}
            >
              <FreezableContent isFrozen={isClosing}>{children}</FreezableContent>
            </SheetPanel>
          </FontScaleLimit>
          <ToastHost />
        </GestureHandlerRootView>
      </ParentModalIdContext>
    </Modal>
  );
}

/** The native modal under a sheet, mounted when the modal stack allows it. Features use Sheet instead. */
export function SheetModal(props: SheetModalProps) {
  return (
    <LazyMount isOpen={props.isOpen}>
      <StackedModal {...props} />
    </LazyMount>
  );
}
