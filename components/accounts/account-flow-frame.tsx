import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FeatureCards } from '@/components/accounts/feature-cards';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';

const CURVE_PATH = 'M-40 40C190 40 210 360 440 360';
const CURVE_STROKE_WIDTHS = [210, 140, 70];

function IllustrationPanel() {
  const colors = useThemeColors();

  return (
    <View className="m-4 flex-1 items-center justify-center overflow-hidden rounded-sheet bg-primary p-8">
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
          {CURVE_STROKE_WIDTHS.map((width) => (
            <Path key={width} d={CURVE_PATH} fill="none" stroke={colors.white} opacity={0.07} strokeWidth={width} />
          ))}
        </Svg>
      </View>
      <View className="w-full max-w-[400px]">
        <FeatureCards />
      </View>
    </View>
  );
}

/** In the wide layout, shows an illustration beside the screens of a signed-out user. */
export function AccountFlowFrame({ children }: { children: ReactNode }) {
  const isWideLayout = useIsWideLayout();

  return (
    <View className="flex-1 flex-row bg-background">
      <View className="flex-1">{children}</View>
      {isWideLayout && <IllustrationPanel />}
    </View>
  );
}
