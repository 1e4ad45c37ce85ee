import type { ComputedWidget } from '@/hooks/dashboard/use-dashboard';

export type WidgetProps = {
  item: ComputedWidget;
  title: string;
  /** The process and step, or an empty string for a widget over all processes. */
  scope: string;
  /** Opens the list of the records that the widget counts. */
  onOpen: () => void;
};
