import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FeatureCards } from '@/components/accounts/feature-cards';
import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';
import { mergeClassNames } from '@/lib/ui/class-names';

const CURVE_PATH = 'M40-60C40 190 360 210 360 460';
const CURVE_STROKE_WIDTHS = [240, 160, 80];

export function FeatureIllustration({ className }: { className: string }) {
  const colors = useThemeColors();

  return (
    <View
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-sheet bg-primary px-4 py-5',
        className,
      )}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
          {CURVE_STROKE_WIDTHS.map((width) => (
            <Path
              key={width}
              d={CURVE_PATH}
              fill="none"
              stroke={colors['on-dark-accent']}
              strokeOpacity={0.22}
              strokeWidth={width}
            />
          ))}
        </Svg>
      </View>
      <View className="w-full max-w-[400px]">
        <FontScaleLimit maxFontScale={1.2}>
          <FeatureCards />
        </FontScaleLimit>
      </View>
    </View>
  );
}
