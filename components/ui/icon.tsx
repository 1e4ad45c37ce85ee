import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, useContext, type ComponentProps } from 'react';
import type { TextStyle } from 'react-native';

import { MaxFontScaleContext } from '@/components/ui/layout/font-scale-limit';
import type { ColorName } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

const MAX_ICON_SCALE = 1.5;

type IconProps = { name: IconName; size?: number; tone?: ColorName; style?: TextStyle };

/** Decorative: the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'foreground', style }: IconProps) {
  const colors = useThemeColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
});

/** An icon beside text. It grows with the text, and its margin keeps it centred on the first line. */
export const InlineIcon = memo(function InlineIcon({ size, ...props }: Omit<IconProps, 'style'> & { size: number }) {
  const fontScale = Math.min(useFontScale(), useContext(MaxFontScaleContext));
  const scaledSize = size * Math.min(fontScale, MAX_ICON_SCALE);
  return <Icon size={scaledSize} style={{ marginVertical: (size * fontScale - scaledSize) / 2 }} {...props} />;
});
