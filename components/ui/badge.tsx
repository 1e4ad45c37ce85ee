import { View } from 'react-native';

import { InlineIcon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/constants/theme';
import { mergeClassNames } from '@/lib/ui/class-names';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; className?: string };

/** Sized for a row. In a column, pass `className="self-start"`. */
export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { color, backgroundClassName } = TONES[tone];

  return (
    <View
      className={mergeClassNames(
        'min-h-[22px] max-w-full shrink flex-row items-center gap-1 rounded-badge px-2 py-0.5',
        backgroundClassName,
        className,
      )}
    >
      {icon && <InlineIcon name={icon} size={14} tone={color} />}
      <Text variant="caption" tone={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
