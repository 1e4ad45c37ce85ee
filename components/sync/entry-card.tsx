import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';

const APPEARANCES = {
  conflict: { icon: 'call-split', tone: 'warning' },
  failed: { icon: 'sync-problem', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type EntryCardProps = { status: keyof typeof APPEARANCES; title: string; subtitle: string; children: ReactNode };

export function EntryCard({ status, title, subtitle, children }: EntryCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...APPEARANCES[status]} size="large" />
        <View className="flex-1">
          <Text variant="bodyMedium" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta" tone="muted">
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** Buttons that share a row, and wrap when their labels do not fit. */
export function EntryButtons({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="tinted"
          size="compact"
          className={buttons.length === 2 ? 'min-h-11 min-w-[47%] grow px-2' : 'min-h-11 min-w-[30%] grow px-2'}
          {...button}
        />
      ))}
    </View>
  );
}
