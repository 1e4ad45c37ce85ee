import { startOfDay } from 'date-fns/startOfDay';

export type DayEntry<Item> = { item: Item; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Marks where each local day starts and ends in `items`, which are sorted by `getTimestamp`. */
export function markDayBoundaries<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): DayEntry<Item>[] {
  const days = items.map((item) => startOfDay(getTimestamp(item)).getTime());
  return items.map((item, index) => ({
    item,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}
