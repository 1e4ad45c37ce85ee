import { buildGridRows } from '@/lib/dashboard/grid-rows';
import { formatDuration } from '@/lib/dashboard/widget-labels';
import { createFormatter } from '@/lib/formatting/formatter';

it('fills rows without changing the order of the items', () => {
  const rows = buildGridRows(['a', 'b', 'c', 'large', 'd'], (item) => (item === 'large' ? 1 : 2));

  expect(rows.map((row) => row.items)).toEqual([['a', 'b'], ['c'], ['large'], ['d']]);
});

it.each([
  [5, '1 min'],
  [3590, '1 h'],
  [47 * 3600, '47 h'],
  [60 * 3600, '2.5 days'],
])('formats %d seconds as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds, createFormatter('en'))).toBe(expected);
});
