import { parseCalendarDate } from '@/lib/formatting/calendar-dates';

/** A Date, an ISO 8601 date-time or epoch milliseconds. */
export type Timestamp = Date | string | number;

// Constructing an Intl formatter is slow on Hermes, and lists format a value in every row.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  // A formatter retains the time zone of its construction, so the key includes the current offset.
  const cacheKey = JSON.stringify([locale, options, new Date().getTimezoneOffset()]);
  const dateTimeFormat = dateTimeFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(cacheKey, dateTimeFormat);
  return dateTimeFormat;
}

export function formatDate(timestamp: Timestamp, locale: string): string {
  return getDateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' }).format(new Date(timestamp));
}

/** Formats `calendarDate` (`YYYY-MM-DD`) as the same day in every time zone. */
export function formatCalendarDate(calendarDate: string, locale: string): string {
  return formatDate(parseCalendarDate(calendarDate), locale);
}

export function formatTime(timestamp: Timestamp, locale: string): string {
  return getDateTimeFormat(locale, { timeStyle: 'short' }).format(new Date(timestamp));
}

export function formatDateTime(timestamp: Timestamp, locale: string): string {
  return `${formatDate(timestamp, locale)}, ${formatTime(timestamp, locale)}`;
}

export function formatWeekday(timestamp: Timestamp, locale: string): string {
  return getDateTimeFormat(locale, { weekday: 'long' }).format(new Date(timestamp));
}
