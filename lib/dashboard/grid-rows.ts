export type GridRow<Item> = { items: Item[]; columnCount: number };

/** Fills rows in the order of `items`. Only items with the same column count share a row. */
export function buildGridRows<Item>(items: readonly Item[], getColumnCount: (item: Item) => number): GridRow<Item>[] {
  const rows: GridRow<Item>[] = [];
  for (const item of items) {
    const columnCount = getColumnCount(item);
    const lastRow = rows.at(-1);
    if (lastRow?.columnCount === columnCount && lastRow.items.length < columnCount) lastRow.items.push(item);
    else rows.push({ items: [item], columnCount });
  }
  return rows;
}
