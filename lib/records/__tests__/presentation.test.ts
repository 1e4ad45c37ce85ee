import { createFormatter } from '@/lib/formatting/formatter';
import { getDateRange, setDateRange } from '@/lib/records/presentation/date-range';
import { getDueLabel } from '@/lib/records/presentation/due-labels';
import { buildListItems } from '@/lib/records/presentation/list-items';
import { buildRecord } from '@/tests/factories';

const buildLocalTime = (day: number, hour: number) => new Date(2027, 0, day, hour).toISOString();

it.each([
  [buildLocalTime(3, 12), '3 days late'],
  [buildLocalTime(6, 10), '2 h late'],
  [buildLocalTime(6, 17), 'Due today, 17:00'],
  [buildLocalTime(7, 9), 'Due tomorrow, 09:00'],
  [buildLocalTime(8, 9), 'Due Friday'],
  [buildLocalTime(20, 9), 'Due 20 Jan 2027'],
])('labels the due time %s as "%s"', (dueAt, expectedLabel) => {
  const now = Date.parse(buildLocalTime(6, 12));

  expect(getDueLabel(dueAt, createFormatter('en-GB'), now).label).toBe(expectedLabel);
});

it('puts one heading before the records of each day', () => {
  const records = [buildLocalTime(6, 12), buildLocalTime(6, 9), buildLocalTime(5, 23)].map((updatedAt) =>
    buildRecord({ updatedAt }),
  );

  const items = buildListItems(records, { by: 'updatedAt', direction: 'desc' });

  expect(items.map((item) => item.type)).toEqual(['heading', 'record', 'record', 'heading', 'record']);
});

it('includes the whole last day in a date range', () => {
  expect(setDateRange({}, { lastDate: '2027-01-06' })).toEqual({ createdBefore: buildLocalTime(7, 0) });
});

it('reads back the date range that was set', () => {
  const range = { firstDate: '2027-01-04', lastDate: '2027-01-06' };

  expect(getDateRange(setDateRange({}, range))).toEqual(range);
});
