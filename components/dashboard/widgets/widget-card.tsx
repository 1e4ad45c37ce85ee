import type { ComponentType } from 'react';

import { BarWidget } from '@/components/dashboard/widgets/bar-widget';
import { CountWidget } from '@/components/dashboard/widgets/count-widget';
import { CoverageWidget } from '@/components/dashboard/widgets/coverage-widget';
import { ListWidget } from '@/components/dashboard/widgets/list-widget';
import type { WidgetProps } from '@/components/dashboard/widgets/widget-props';
import type { IconName } from '@/components/ui/icon';
import type { ComputedWidget } from '@/hooks/dashboard/use-dashboard';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { WidgetType } from '@/lib/dashboard/widget-drafts';
import { describeWidgetScope, getWidgetTitle } from '@/lib/dashboard/widget-labels';

type WidgetView = { icon: IconName; size: 'small' | 'large'; Component: ComponentType<WidgetProps> };

export const WIDGET_VIEWS: Record<WidgetType, WidgetView> = {
  count: { icon: 'pin', size: 'small', Component: CountWidget },
  myTasks: { icon: 'assignment-ind', size: 'large', Component: ListWidget },
  list: { icon: 'view-list', size: 'large', Component: ListWidget },
  bar: { icon: 'bar-chart', size: 'large', Component: BarWidget },
  stepTime: { icon: 'hourglass-bottom', size: 'large', Component: BarWidget },
  coverage: { icon: 'donut-large', size: 'large', Component: CoverageWidget },
};

export const WIDGET_TYPES = Object.keys(WIDGET_VIEWS) as WidgetType[];

export function WidgetCard({ item }: { item: ComputedWidget }) {
  const snapshot = useSnapshot();
  const { openRecordList } = useRecordNavigation();
  const { Component } = WIDGET_VIEWS[item.widget.type];
  const title = getWidgetTitle(snapshot, item.widget);

  return (
    <Component
      item={item}
      title={title}
      scope={describeWidgetScope(snapshot, item.widget)}
      onOpen={() => openRecordList(title, item.filter)}
    />
  );
}
