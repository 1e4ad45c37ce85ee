import { Spinner } from '@/components/ui/feedback/spinner';
import { InlineIcon, type IconName } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'white' },
  approve: { className: 'bg-approve', tone: 'white' },
  tinted: { className: 'bg-accent-tint', tone: 'accent' },
  danger: { className: 'bg-danger-tint', tone: 'danger' },
  neutral: { className: 'bg-fill/15', tone: 'foreground' },
  overlay: { className: 'bg-white/20', tone: 'white' },
  plain: { className: 'min-h-11 min-w-11 px-0', tone: 'accent' },
} as const;

const SIZE_CLASS_NAMES = {
  regular: 'min-h-[50px] rounded-button',
  compact: 'min-h-10 rounded-field',
  pill: 'min-h-10 rounded-full',
};

type ButtonVariant = keyof typeof VARIANTS;

export type ButtonProps = Omit<PressableProps, 'children' | 'disabled' | 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASS_NAMES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
  ...props
}: ButtonProps) {
  // A dimmed orange would still read as the main action.
  const { tone, className: variantClassName } = VARIANTS[isDisabled && variant === 'primary' ? 'neutral' : variant];

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={2}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 px-4 py-2',
        SIZE_CLASS_NAMES[size],
        variantClassName,
        isLoading && 'opacity-80',
        className,
      )}
      {...props}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <InlineIcon name={icon} size={20} tone={tone} />}
      <Text
        variant={size === 'regular' ? 'body' : 'secondary'}
        tone={tone}
        className={mergeClassNames('shrink text-center', variant === 'plain' ? 'font-medium' : 'font-semibold')}
      >
        {label}
      </Text>
    </Pressable>
  );
}
