import { addDays } from 'date-fns/addDays';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { omit } from 'es-toolkit';

import type { RecordFilter } from '@/lib/api/generated';
import { parseCalendarDate, serializeCalendarDate } from '@/lib/formatting/calendar-dates';

/** Calendar dates in the device's time zone, both inclusive. */
export type DateRange = { firstDate?: string; lastDate?: string };

export function getDateRange({ createdFrom, createdBefore }: RecordFilter): DateRange {
  return {
    firstDate: createdFrom ? serializeCalendarDate(new Date(createdFrom)) : undefined,
    lastDate: createdBefore ? serializeCalendarDate(subMilliseconds(createdBefore, 1)) : undefined,
  };
}

export function setDateRange(filter: RecordFilter, { firstDate, lastDate }: DateRange): RecordFilter {
  return {
    ...omit(filter, ['createdFrom', 'createdBefore']),
    ...(firstDate && { createdFrom: parseCalendarDate(firstDate).toISOString() }),
    ...(lastDate && { createdBefore: addDays(parseCalendarDate(lastDate), 1).toISOString() }),
  };
}
