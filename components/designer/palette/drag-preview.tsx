import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getFieldIcon } from '@/components/fields/field-views';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/theme';
import type { Point } from '@/lib/designer/drag-geometry';
import { getFieldTypeName } from '@/lib/fields/definitions';
import type { FieldType } from '@/lib/fields/field-handler';

/** The tile that follows `pointer` during a drag. It overlays its parent. */
export function DragPreview({ type, pointer }: { type: FieldType; pointer: SharedValue<Point> }) {
  const overlayRef = useRef<View>(null);
  const [origin, setOrigin] = useState<Point | null>(null);

  const positionStyle = useAnimatedStyle(() => ({
    opacity: origin ? 1 : 0,
    transform: [
      { translateX: pointer.get().x - (origin?.x ?? 0) },
      { translateY: pointer.get().y - (origin?.y ?? 0) },
      { rotate: '-3deg' },
    ],
  }));

  return (
    <View
      ref={overlayRef}
      aria-hidden
      onLayout={() => overlayRef.current?.measureInWindow((x, y) => setOrigin({ x, y }))}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Animated.View style={[styles.tile, positionStyle]}>
        <View style={SHADOWS.floating} className="min-h-10 flex-row items-center gap-2 rounded-button bg-raised px-3.5">
          <Icon name={getFieldIcon(type)} size={20} tone="accent" />
          <Text variant="bodyStrong">{getFieldTypeName(type)}</Text>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  // The offset keeps the tile visible above the finger.
  tile: { position: 'absolute', left: -48, top: -44 },
});
