import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getFieldIcon } from '@/components/fields/field-views';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { PaletteDrag } from '@/hooks/designer/use-palette-drag';
import { getFieldTypeName } from '@/lib/fields/definitions';
import type { FieldType } from '@/lib/fields/field-handler';
import { mergeClassNames } from '@/lib/ui/class-names';

const ACTIVATION_DISTANCE = 8;

export type PaletteProps = { drag: PaletteDrag; onAdd: (type: FieldType) => void; onOpenMenu: () => void };

type PaletteTileProps = Omit<PaletteProps, 'onOpenMenu'> & {
  type: FieldType;
  /** Puts the icon above the label. */
  isStacked?: boolean;
  /** Leaves vertical movement to the enclosing scroll view. */
  isInScrollView?: boolean;
};

export function PaletteTile({ type, drag, onAdd, isStacked, isInScrollView }: PaletteTileProps) {
  const { t } = useTranslation('designer');
  const { pointer, startDrag, endDrag } = drag;
  // A browser sends a click to the tile after a drag with the mouse.
  const wasDragged = useSharedValue(false);

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .onStart((event) => {
      wasDragged.set(true);
      pointer.set({ x: event.absoluteX, y: event.absoluteY });
      scheduleOnRN(startDrag, type);
    })
    .onUpdate((event) => pointer.set({ x: event.absoluteX, y: event.absoluteY }))
    .onEnd((_event, isCompleted) => scheduleOnRN(endDrag, type, isCompleted ? pointer.get() : null));
  if (isInScrollView) gesture.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]);
  else gesture.minDistance(ACTIVATION_DISTANCE);

  return (
    <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
      <View collapsable={false} className={drag.draggedType === type ? 'opacity-40' : 'opacity-100'}>
        <Pressable
          aria-label={t('palette.addField', { type: getFieldTypeName(type) })}
          onPressIn={() => wasDragged.set(drag.draggedType !== null)}
          onPress={() => !wasDragged.get() && onAdd(type)}
          className={mergeClassNames(
            'min-h-[46px] items-center rounded-field bg-inset web:cursor-grab',
            isStacked ? 'justify-center px-1 py-1' : 'flex-row gap-1.5 pl-2.5 pr-1',
          )}
        >
          <Icon name={getFieldIcon(type)} size={20} tone="accent" />
          <Text
            variant={isStacked ? 'meta' : 'label'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="shrink font-medium"
          >
            {getFieldTypeName(type)}
          </Text>
        </Pressable>
      </View>
    </GestureDetector>
  );
}
