import { View } from 'react-native';

import { Spinner } from '@/components/ui/feedback/spinner';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import type { ColorName } from '@/constants/theme';
import { useSurfaceClassName } from '@/hooks/ui/use-surface-class-name';
import { mergeClassNames } from '@/lib/ui/class-names';

const VARIANTS = {
  surface: { className: '', tone: 'foreground' },
  plain: { className: 'bg-transparent', tone: 'muted' },
  primary: { className: 'bg-primary', tone: 'white' },
  overlay: { className: 'bg-white/20', tone: 'white' },
} as const;

type IconButtonProps = Omit<PressableProps, 'children' | 'disabled' | 'onPress'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `surface` is the round header button, `plain` has no fill, and `overlay` is for a camera preview or a photo. */
  variant?: keyof typeof VARIANTS;
  tone?: ColorName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone,
  isLoading,
  isDisabled,
  className,
  ...props
}: IconButtonProps) {
  const surfaceClassName = useSurfaceClassName();

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames('-mx-0.5 h-11 w-11 items-center justify-center rounded-full', className)}
      {...props}
    >
      <View
        className={mergeClassNames(
          'h-10 w-10 items-center justify-center rounded-full',
          surfaceClassName,
          VARIANTS[variant].className,
        )}
      >
        {isLoading ? <Spinner /> : <Icon name={icon} tone={tone ?? VARIANTS[variant].tone} />}
      </View>
    </Pressable>
  );
}
