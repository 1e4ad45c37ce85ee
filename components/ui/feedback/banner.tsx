import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineIcon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { mergeClassNames } from '@/lib/ui/class-names';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  success: 'check-circle',
  danger: 'error',
  info: 'info',
  warning: 'warning',
  neutral: 'info',
};

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the banner one button with a chevron. It then ignores `action` and `onRetry`. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
  /** Shorthand for an `action` labelled "Retry". */
  onRetry?: () => void;
  className?: string;
};

export function Banner({ message, tone = 'info', icon, onPress, action, onRetry, className }: BannerProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { color, backgroundClassName } = TONES[tone];
  const bannerClassName = mergeClassNames(
    'min-h-11 flex-row items-center gap-2 rounded-field px-3',
    backgroundClassName,
    className,
  );
  const trailingAction = onRetry ? { label: t('actions.retry'), onPress: onRetry } : action;

  const content = (
    <>
      <InlineIcon name={icon ?? DEFAULT_ICONS[tone]} size={18} tone={color} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="label"
        tone={color}
        className="flex-1 py-2.5 font-semibold"
      >
        {message}
      </Text>
    </>
  );

  if (onPress) {
    return (
      <Pressable aria-label={message} onPress={() => onPress()} className={bannerClassName}>
        {content}
        <InlineIcon name="chevron-right" size={20} tone={color} />
      </Pressable>
    );
  }

  return (
    <View className={mergeClassNames(bannerClassName, isLargeText && trailingAction && 'flex-wrap gap-y-0')}>
      {content}
      {trailingAction && (
        <Pressable
          onPress={() => trailingAction.onPress()}
          className={mergeClassNames('min-h-11 min-w-11 justify-center', isLargeText ? 'w-full pb-2' : 'max-w-[40%]')}
        >
          <Text variant="label" tone={color} className="text-right font-bold underline">
            {trailingAction.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
