import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { mergeClassNames } from '@/lib/ui/class-names';

type TimelineItemProps = {
  icon: IconName;
  tone: Tone;
  /** Shown in bold before `predicate`, as in "Tom Weber approved". */
  subject: string;
  predicate: string;
  details: string;
  isLast: boolean;
  children?: ReactNode;
};

export function TimelineItem({ icon, tone, subject, predicate, details, isLast, children }: TimelineItemProps) {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconTile icon={icon} tone={tone} size="small" className="rounded-full" />
        {!isLast && <View className="my-0.5 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={mergeClassNames('flex-1', !isLast && 'pb-3.5')}>
        <Text variant="secondary">
          <Text variant="secondary" className="font-semibold">
            {subject}
          </Text>
          {` ${predicate}`}
        </Text>
        <Text variant="meta" tone="muted">
          {details}
        </Text>
        {children}
      </View>
    </View>
  );
}
