import { compact } from 'es-toolkit';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

/** Keeps the bar of a very small value visible. */
const MIN_WIDTH_PERCENT = 3;

type BarRowProps = {
  label: string;
  value: string;
  /** Muted text before `value`. */
  detail?: string;
  /** From 0 to 1. */
  ratio: number;
  isMuted?: boolean;
  onPress: () => void;
};

export function BarRow({ label, value, detail, ratio, isMuted, onPress }: BarRowProps) {
  const widthPercent = Math.max(MIN_WIDTH_PERCENT, ratio * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${widthPercent}%` as const) }));

  return (
    <Pressable
      aria-label={compact([`${label}: ${value}`, detail]).join(', ')}
      onPress={onPress}
      className="min-h-11 gap-1 px-3.5 pb-3"
    >
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
        <Text variant="secondary" numberOfLines={2} className="shrink grow basis-2/5">
          {label}
        </Text>
        {detail ? (
          <Text variant="meta" tone="muted">
            {detail}
          </Text>
        ) : null}
        <Text variant="secondary" className="font-semibold">
          {value}
        </Text>
      </View>
      <View className="h-2.5 overflow-hidden rounded-full bg-fill/10">
        <Animated.View style={widthStyle}>
          <View className={mergeClassNames('h-2.5 rounded-full', isMuted ? 'bg-brand/50' : 'bg-brand')} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
