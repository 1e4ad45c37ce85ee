import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Tells whether `text` is an existing date in the format `YYYY-MM-DD`. */
export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns local midnight of `calendarDate`. `new Date(calendarDate)` is UTC midnight, the previous day west of UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function serializeCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getCurrentCalendarDate(): string {
  return serializeCalendarDate(new Date());
}

/** Limits `calendarDate` to the optional bounds. `YYYY-MM-DD` strings sort chronologically. */
export function clampCalendarDate(calendarDate: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && calendarDate < minimumDate) return minimumDate;
  if (maximumDate && calendarDate > maximumDate) return maximumDate;
  return calendarDate;
}
