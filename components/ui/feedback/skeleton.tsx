import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/lib/ui/class-names';

/** A pulsing placeholder, sized by `className`. Reanimated skips the animation when the system reduces motion. */
export function Skeleton({ className }: { className?: string }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <View aria-hidden className={mergeClassNames('h-4 overflow-hidden rounded-badge', className)}>
      <Animated.View style={[{ flex: 1 }, pulseStyle]}>
        <View className="flex-1 bg-fill/20" />
      </Animated.View>
    </View>
  );
}

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} className="gap-2">
      {range(rowCount).map((rowIndex) => (
        <Card key={rowIndex} className="flex-row items-center gap-3">
          <Skeleton className="h-11 w-11 rounded-field" />
          <View className="flex-1 gap-2">
            <Skeleton className={rowIndex % 2 === 0 ? 'w-3/4' : 'w-3/5'} />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
