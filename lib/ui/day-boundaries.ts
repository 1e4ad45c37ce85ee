import { isSameDay } from 'date-fns/isSameDay';

export type DayEntry<Item> = { item: Item; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Marks where each local day starts and ends in `items`, which are sorted by `getTimestamp`. */
export function markDayBoundaries<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): DayEntry<Item>[] {
  return items.map((item, index) => {
    const isOtherDay = (other: Item | undefined) => !other || !isSameDay(getTimestamp(other), getTimestamp(item));
    return { item, isFirstOfDay: isOtherDay(items[index - 1]), isLastOfDay: isOtherDay(items[index + 1]) };
  });
}
