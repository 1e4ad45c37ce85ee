import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Text } from '@/components/ui/text';
import { useFontScale } from '@/hooks/ui/use-font-scale';

/** Below this height, at the default text size, a full header and the keyboard leave no room for the body. */
const MIN_WINDOW_HEIGHT = 640;

export type SheetHeaderProps = { title?: string; subtitle?: string; isTitleCentered?: boolean };

export function SheetHeader({ title, subtitle, isTitleCentered }: SheetHeaderProps) {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isCompact = useKeyboardState((state) => state.isVisible) && height / fontScale < MIN_WINDOW_HEIGHT;
  if (!title) return null;
  const alignmentClassName = isTitleCentered ? 'text-center' : undefined;

  return (
    <View className="gap-1 px-4 pb-3">
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        numberOfLines={isCompact ? 1 : 4}
        className={alignmentClassName}
      >
        {title}
      </Text>
      {subtitle && !isCompact ? (
        <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.5} className={alignmentClassName}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
