import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarRow } from '@/components/dashboard/widgets/bar-row';
import { WidgetFrame, WidgetPlaceholder } from '@/components/dashboard/widgets/widget-frame';
import type { WidgetProps } from '@/components/dashboard/widgets/widget-props';
import { Text } from '@/components/ui/text';
import { useReferenceTitles } from '@/hooks/lookup-tables/use-reference-titles';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { RecordGroup } from '@/lib/api/generated';
import { findGroupField, formatDuration, getGroupLabel } from '@/lib/dashboard/widget-labels';

const getBarValue = (group: RecordGroup) => group.averageSeconds ?? group.count;

/** Draws each group's average duration if it has one, and its count otherwise. */
export function BarWidget({ item, ...frameProps }: WidgetProps) {
  const { t } = useTranslation('dashboard');
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const { openRecordList } = useRecordNavigation();
  const { widget, groups } = item;
  const groupFields = compact([findGroupField(snapshot, widget)]);
  const groupValues = groupFields.flatMap(({ key }) => groups.map(({ value }) => ({ [key]: value })));
  const titlesByRecordId = useReferenceTitles(groupFields, groupValues);
  const hasDurations = groups.some((group) => group.averageSeconds !== null);
  const maxValue = Math.max(1, ...groups.map(getBarValue));
  const footnote = compact([
    hasDurations && t('stepTimeNote'),
    item.hasMoreGroups && t('topGroups', { groupCount: groups.length }),
  ]).join(' · ');

  return (
    <WidgetFrame count={item.count} {...frameProps}>
      {groups.length === 0 && <WidgetPlaceholder icon="bar-chart" message={t('noRecords')} />}
      <View className="pb-1">
        {groups.map((group, index) => {
          const label = getGroupLabel(snapshot, widget, group, formatter, titlesByRecordId);
          const value = getBarValue(group);
          return (
            <BarRow
              key={JSON.stringify(group.filter)}
              label={label}
              value={hasDurations ? formatDuration(value, formatter) : formatter.formatNumber(value)}
              detail={hasDurations && group.count > 0 ? t('waiting', { count: group.count }) : undefined}
              ratio={value / maxValue}
              isMuted={hasDurations && index > 0}
              onPress={() => openRecordList(label, group.filter)}
            />
          );
        })}
      </View>
      {footnote ? (
        <Text variant="meta" tone="muted" className="px-3.5 pb-3.5">
          {footnote}
        </Text>
      ) : null}
    </WidgetFrame>
  );
}
