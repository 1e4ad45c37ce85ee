import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type IconProps = { name: IconName; size?: number; tone?: ColorName };

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 22, tone = 'foreground' }: IconProps) {
  const colors = useThemeColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}
