import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/icon-button';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { mergeClassNames } from '@/lib/ui/class-names';
import { MODAL_EXIT_DURATION_MS } from '@/stores/modal-stack-store';

const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: MODAL_EXIT_DURATION_MS, easing: Easing.in(Easing.quad) };
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const DIALOG_ENTER_OFFSET = 16;
const MIN_BACKDROP_RATIO = 0.08;

type SheetPanelProps = { isVisible: boolean; onClose: () => void; header: ReactNode; children: ReactNode };

/** The backdrop and the animated surface of a sheet, which is a centred dialog in the wide layout. */
export function SheetPanel({ isVisible, onClose, header, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const isDialog = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(windowHeight);

  useEffect(() => {
    progress.set(isVisible ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING));
  }, [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .enabled(!isDialog)
    .activeOffsetY(6)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      const shouldClose = event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The offset is reset in both cases, because `onClose` may leave the sheet open.
      dragOffset.set(withDelay(shouldClose ? MODAL_EXIT_DURATION_MS : 0, withTiming(0)));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const hiddenOffset = isDialog ? DIALOG_ENTER_OFFSET : panelHeight.get();
    return {
      opacity: isDialog ? progress.get() : 1,
      transform: [{ translateY: (1 - progress.get()) * hiddenOffset + dragOffset.get() }],
    };
  });

  return (
    <View
      aria-hidden={!isVisible}
      onAccessibilityEscape={() => onClose()}
      style={[styles.container, !isVisible && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <View className="flex-1 bg-black/50" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
        <View className={mergeClassNames('flex-1 items-center', isDialog && 'justify-center py-10')}>
          {isDialog ? (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => onClose()}
              className="absolute inset-0 web:cursor-default web:outline-none"
            />
          ) : (
            <Pressable
              role="button"
              aria-label={t('actions.close')}
              onPress={() => onClose()}
              style={{ minHeight: Math.max(windowHeight * MIN_BACKDROP_RATIO, insets.top) }}
              className="grow self-stretch web:outline-none"
            />
          )}
          <Animated.View
            onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
            style={[styles.panel, panelStyle]}
          >
            <View
              style={{ paddingBottom: isDialog ? 0 : insets.bottom }}
              className={mergeClassNames(
                'shrink overflow-hidden bg-card px-1',
                isDialog ? 'rounded-sheet px-2' : 'rounded-t-sheet',
              )}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={isDialog && styles.dialogHeader}>
                  {!isDialog && <View className="mb-3.5 mt-2.5 h-[5px] w-9 self-center rounded-full bg-border" />}
                  {header}
                </View>
              </GestureDetector>
              {children}
              {isDialog && (
                <IconButton
                  icon="close"
                  label={t('actions.close')}
                  onPress={onClose}
                  className="absolute right-5 top-4"
                />
              )}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

// Views with an animated style ignore `className`.
const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  panel: { width: '100%', maxWidth: 560, flexShrink: 1 },
  dialogHeader: { minHeight: 68, paddingTop: 24, paddingRight: 48 },
});
