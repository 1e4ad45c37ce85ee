import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

const BACKGROUND_CLASS_NAMES = { regular: 'bg-foreground', current: 'bg-accent', blocked: 'bg-danger' };

type StepMarkerProps = {
  /** Null for a terminal step. */
  stepNumber: number | null;
  tone: keyof typeof BACKGROUND_CLASS_NAMES;
  hasLineBefore: boolean;
  hasLineAfter: boolean;
};

/** One segment of the vertical line beside a list of steps. */
export const StepMarker = memo(function StepMarker({ stepNumber, tone, hasLineBefore, hasLineAfter }: StepMarkerProps) {
  const text = tone === 'blocked' ? '!' : stepNumber;

  return (
    <View aria-hidden className="items-center">
      <View className={mergeClassNames('h-4 w-0.5', hasLineBefore && 'bg-border')} />
      <View
        className={mergeClassNames(
          'h-[26px] w-[26px] items-center justify-center rounded-full',
          BACKGROUND_CLASS_NAMES[tone],
        )}
      >
        {text === null ? (
          <Icon name="flag" size={15} tone="background" />
        ) : (
          <Text variant="meta" maxFontSizeMultiplier={1} className="font-bold text-background">
            {text}
          </Text>
        )}
      </View>
      <View className={mergeClassNames('w-0.5 flex-1', hasLineAfter && 'bg-border')} />
    </View>
  );
});
