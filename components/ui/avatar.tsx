import { sumBy } from 'es-toolkit';
import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/constants/theme';
import { mergeClassNames } from '@/lib/ui/class-names';
import { getInitials } from '@/lib/ui/initials';

const SIZES = {
  small: { className: 'h-[26px] w-[26px]', textVariant: 'micro' },
  medium: { className: 'h-10 w-10', textVariant: 'secondary' },
  tile: { className: 'h-11 w-11 rounded-field', textVariant: 'body' },
  large: { className: 'h-20 w-20', textVariant: 'title' },
} as const;

const AVATAR_TONES: Tone[] = ['info', 'accent', 'success', 'warning'];

function getToneForName(name: string): Tone {
  const checksum = sumBy(Array.from(name), (character) => character.charCodeAt(0));
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'info';
}

type AvatarProps = { name: string; source?: ImageSource | string | null; size?: keyof typeof SIZES };

/** Decorative. The initials of `name` remain visible while `source` loads, and if it fails. */
export function Avatar({ name, source, size = 'medium' }: AvatarProps) {
  const { color, backgroundClassName } = TONES[getToneForName(name)];

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-full',
        SIZES[size].className,
        backgroundClassName,
      )}
    >
      <Text variant={SIZES[size].textVariant} tone={color} maxFontSizeMultiplier={1} className="font-semibold">
        {getInitials(name)}
      </Text>
      {source ? (
        <Image source={source} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
