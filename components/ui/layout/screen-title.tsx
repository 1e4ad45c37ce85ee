import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { Text } from '@/components/ui/text';

export type ScreenTitleProps = {
  title?: string;
  /** Muted text above the title. */
  overline?: string;
  /** Muted text below the title. */
  subtitle?: string;
  /** Rendered at the end of the title's row, such as a Badge or a plain Button. */
  titleAccessory?: ReactNode;
};

export function ScreenTitle({ title, overline, subtitle, titleAccessory }: ScreenTitleProps) {
  if (!title) return null;

  return (
    <View className="gap-0.5">
      {overline ? (
        <Text variant="meta" tone="muted">
          {overline}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" variant="title" numberOfLines={3} className="shrink">
          {title}
        </Text>
        <FontScaleLimit>{titleAccessory}</FontScaleLimit>
      </View>
      {subtitle ? (
        <Text variant="meta" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
