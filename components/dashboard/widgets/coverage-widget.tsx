import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { WidgetProps } from '@/components/dashboard/widgets/widget-props';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';

const RING_SIZE = 80;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

function CoverageRing({ percentage }: { percentage: number }) {
  const { t } = useTranslation('lists');
  const colors = useThemeColors();
  const stroke = percentage === 100 ? colors.success : colors.brand;

  return (
    <View style={{ width: RING_SIZE, height: RING_SIZE }} className="items-center justify-center">
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={stroke} strokeOpacity={0.18} />
        {percentage > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={stroke}
            strokeLinecap="round"
            strokeDasharray={`${(CIRCUMFERENCE * percentage) / 100} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
        {t('coverage.percentage', { percentage })}
      </Text>
    </View>
  );
}

export function CoverageWidget({ item, title, scope }: WidgetProps) {
  const { t } = useTranslation('lists', { keyPrefix: 'coverage' });
  const { formatNumber } = useFormatter();
  const { openRecordList } = useRecordNavigation();
  const missingCount = item.count;
  const totalCount = item.totalCount ?? 0;
  const coveredCount = totalCount - missingCount;
  const figure = t('figure', { covered: formatNumber(coveredCount), total: formatNumber(totalCount) });
  const status =
    missingCount > 0 ? t('missing', { count: missingCount, number: formatNumber(missingCount) }) : t('complete');

  return (
    <Card
      aria-label={`${title}: ${figure}, ${status}`}
      onPress={() => openRecordList(t('missingTitle'), item.filter)}
      className="grow flex-row items-center gap-3.5 pr-2.5"
    >
      {/* Rounded down, so that 100 means that nothing is missing. */}
      <CoverageRing percentage={totalCount > 0 ? Math.floor((100 * coveredCount) / totalCount) : 0} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {figure}
        </Text>
        <Text variant="secondary" className="font-medium">
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1.5">
          <Badge tone={missingCount > 0 ? 'warning' : 'success'} label={status} />
          <Text variant="meta" tone="muted" numberOfLines={2} className="max-w-full">
            {scope}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Card>
  );
}
