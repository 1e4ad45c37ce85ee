import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useId } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useModalPresence } from '@/hooks/ui/sheets/use-modal-presence';
import { ParentModalIdContext } from '@/hooks/ui/sheets/use-modal-stack';
import { MODAL_EXIT_DURATION_MS } from '@/stores/modal-stack-store';

function FadingSurface({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: MODAL_EXIT_DURATION_MS }));
  }, [isVisible, opacity]);

  return <Animated.View style={[{ flex: 1 }, fadeStyle]}>{children}</Animated.View>;
}

type FullScreenModalProps = {
  isOpen: boolean;
  /** Called on Android's back button and Escape. */
  onClose: () => void;
  /** The accessible name of the dialog. */
  label: string;
  children: ReactNode;
};

/** A black surface over the whole window, for a camera preview or a photo. `children` handle the safe areas. */
export function FullScreenModal({ isOpen, onClose, label, children }: FullScreenModalProps) {
  const id = useId();
  const { isMounted, isVisible, isAriaHidden } = useModalPresence(id, isOpen);
  if (!isMounted) return null;

  return (
    <Modal
      aria-label={label}
      aria-hidden={isAriaHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <StatusBar style="light" />
      <ParentModalIdContext value={id}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <FadingSurface isVisible={isVisible}>
            <View onAccessibilityEscape={() => onClose()} className="flex-1 overflow-hidden bg-black">
              {children}
            </View>
          </FadingSurface>
        </GestureHandlerRootView>
      </ParentModalIdContext>
    </Modal>
  );
}
