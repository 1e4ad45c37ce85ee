import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { TONES, type Tone } from '@/constants/theme';
import { mergeClassNames } from '@/lib/ui/class-names';

const SIZES = {
  small: { className: 'h-8 w-8 rounded-[10px]', iconSize: 18 },
  medium: { className: 'h-9 w-9 rounded-[10px]', iconSize: 20 },
  large: { className: 'h-11 w-11 rounded-field', iconSize: 24 },
  hero: { className: 'h-[84px] w-[84px] rounded-sheet', iconSize: 44 },
};

type IconTileProps = { icon: IconName; tone?: Tone; size?: keyof typeof SIZES; className?: string };

export function IconTile({ icon, tone = 'accent', size = 'medium', className }: IconTileProps) {
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center',
        SIZES[size].className,
        TONES[tone].backgroundClassName,
        className,
      )}
    >
      <Icon name={icon} size={SIZES[size].iconSize} tone={TONES[tone].color} />
    </View>
  );
}
