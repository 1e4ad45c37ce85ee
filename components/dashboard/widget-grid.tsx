import { memo } from 'react';
import { View } from 'react-native';

import { WIDGET_VIEWS, WidgetCard } from '@/components/dashboard/widgets/widget-card';
import type { ComputedWidget } from '@/hooks/dashboard/use-dashboard';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { buildGridRows } from '@/lib/dashboard/grid-rows';

/** Memoized, because the dashboard renders again whenever it gains or loses the focus. */
export const WidgetGrid = memo(function WidgetGrid({ items }: { items: ComputedWidget[] }) {
  const isWideLayout = useIsWideLayout();
  const isLargeText = useIsLargeText();
  const columnCounts = isWideLayout ? { small: 4, large: 2 } : { small: isLargeText ? 1 : 2, large: 1 };
  const rows = buildGridRows(items, ({ widget }) => columnCounts[WIDGET_VIEWS[widget.type].size]);

  return rows.map((row) => (
    <View key={row.items[0]?.widget.id} className="flex-row gap-3">
      {row.items.map((item) => (
        <View key={item.widget.id} className="flex-1">
          <WidgetCard item={item} />
        </View>
      ))}
    </View>
  ));
});
