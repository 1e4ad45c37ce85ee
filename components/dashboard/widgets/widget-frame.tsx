import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WidgetProps } from '@/components/dashboard/widgets/widget-props';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/hooks/ui/use-formatter';

type WidgetFrameProps = Omit<WidgetProps, 'item'> & { count: number; children: ReactNode };

/** The card and header of a large widget. */
export function WidgetFrame({ title, scope, count, onOpen, children }: WidgetFrameProps) {
  const countText = useFormatter().formatNumber(count);

  return (
    <Card className="grow overflow-hidden p-0">
      <Pressable
        aria-label={compact([`${title}: ${countText}`, scope]).join(', ')}
        onPress={onOpen}
        className="min-h-12 flex-row items-center gap-1 py-3 pl-3.5 pr-2.5"
      >
        <View className="flex-1 pr-2">
          <Text variant="bodyStrong">{title}</Text>
          {scope ? (
            <Text variant="meta" tone="muted" numberOfLines={1}>
              {scope}
            </Text>
          ) : null}
        </View>
        <Text variant="secondary" tone="muted">
          {countText}
        </Text>
        <Icon name="chevron-right" size={20} tone="muted" />
      </Pressable>
      {children}
    </Card>
  );
}

export function WidgetPlaceholder({
  icon,
  tone = 'neutral',
  message,
}: {
  icon: IconName;
  tone?: Tone;
  message: string;
}) {
  return (
    <View className="grow items-center justify-center gap-2 px-3.5 pb-5 pt-1">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text variant="secondary" tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
