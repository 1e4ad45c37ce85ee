import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

type ZoomableViewProps = {
  children: ReactNode;
  /** Called with 1 for a swipe to the left and -1 for a swipe to the right, unless the content is zoomed in. */
  onSwipe: (step: number) => void;
};

/** Zooms `children` on a pinch or a double tap, and pans them while zoomed in. */
export function ZoomableView({ children, onSwipe }: ZoomableViewProps) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateToScale(targetScale: number) {
    'worklet';
    const maxOffsetX = (size.get().width * (targetScale - 1)) / 2;
    const maxOffsetY = (size.get().height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY)));
  }

  const pinchGesture = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));

  const panGesture = Gesture.Pan()
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(() => {
      const isSwipe = scale.get() === 1 && Math.abs(offsetX.get()) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(offsetX.get()));
      animateToScale(scale.get());
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, panGesture))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[{ flex: 1 }, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
