import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WidgetProps } from '@/components/dashboard/widgets/widget-props';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { findFilterPreset, type FilterPreset } from '@/lib/dashboard/widget-drafts';

const TILES_BY_PRESET: Record<FilterPreset, { icon: IconName; tone: Tone }> = {
  all: { icon: 'description', tone: 'accent' },
  open: { icon: 'pending-actions', tone: 'info' },
  overdue: { icon: 'schedule', tone: 'danger' },
  done: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'neutral' },
  submittedByMe: { icon: 'send', tone: 'accent' },
  unassigned: { icon: 'person-off', tone: 'warning' },
};

export function CountWidget({ item, title, scope, onOpen }: WidgetProps) {
  const { t } = useTranslation('dashboard');
  const count = useFormatter().formatNumber(item.count);
  const subtitle = scope || t('allProcesses');

  return (
    <Card aria-label={`${title}: ${count}, ${subtitle}`} onPress={onOpen} className="grow">
      <View className="flex-row items-center justify-between gap-2">
        <Text
          variant="figure"
          tone={item.filter.overdue && item.count > 0 ? 'danger' : 'foreground'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {count}
        </Text>
        <IconTile size="small" {...TILES_BY_PRESET[findFilterPreset(item.filter) ?? 'all']} />
      </View>
      <Text variant="secondary" numberOfLines={3} className="pt-0.5 font-medium">
        {title}
      </Text>
      <Text variant="meta" tone="muted" numberOfLines={2}>
        {subtitle}
      </Text>
    </Card>
  );
}
