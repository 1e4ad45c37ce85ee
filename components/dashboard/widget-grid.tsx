import { useWindowDimensions, View } from 'react-native';

import { WIDGET_VIEWS, WidgetCard } from '@/components/dashboard/widgets/widget-card';
import type { ComputedWidget } from '@/hooks/dashboard/use-dashboard';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { buildGridRows } from '@/lib/dashboard/grid-rows';

/** From this text size, a phone is too narrow for two widgets in a row. */
const LARGE_FONT_SCALE = 1.5;

export function WidgetGrid({ items }: { items: ComputedWidget[] }) {
  const isWideLayout = useIsWideLayout();
  const { fontScale } = useWindowDimensions();
  const columnCounts = isWideLayout
    ? { small: 4, large: 2 }
    : { small: fontScale < LARGE_FONT_SCALE ? 2 : 1, large: 1 };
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
}
