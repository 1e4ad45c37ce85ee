import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { mergeClassNames } from '@/lib/ui/class-names';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  className?: string;
};

export function EmptyState({ icon, title, message, tone, action, secondaryAction, className }: EmptyStateProps) {
  return (
    <View
      className={mergeClassNames(
        'w-full max-w-[400px] grow items-center justify-center gap-5 self-center px-4 pb-20 pt-8',
        className,
      )}
    >
      <IconTile icon={icon} tone={tone} size="hero" />
      <View className="gap-2 self-stretch">
        <Text role="heading" aria-level={2} variant="subheading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View className="gap-2 self-stretch pt-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
