import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';

const APP_NAME = 'Formlane';

export function Logo({ size = 40, hasWordmark = true }: { size?: number; hasWordmark?: boolean }) {
  const colors = useThemeColors();

  return (
    <View accessible role="img" aria-label={APP_NAME} className="flex-row items-center gap-2.5">
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={11} fill={colors.primary} />
        <Path
          d="M12 13h16M12 20h9M12 27h3.5M20.5 25.5l3 3 5.5-7"
          fill="none"
          stroke={colors.white}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {hasWordmark && (
        <Text variant="subheading" maxFontSizeMultiplier={1}>
          {APP_NAME}
        </Text>
      )}
    </View>
  );
}
