import {
  formatCalendarDate,
  formatDate,
  formatDateTime,
  formatTime,
  formatWeekday,
  type Timestamp,
} from '@/lib/formatting/dates';
import { formatCurrency, formatNumber, formatPercent } from '@/lib/formatting/numbers';
import { formatDayHeading, formatRelativeTime, formatShortDateTime } from '@/lib/formatting/relative-times';

export type Formatter = ReturnType<typeof createFormatter>;

/** Binds the formatting functions to `locale`. */
export function createFormatter(locale: string) {
  return {
    locale,
    formatNumber: (value: number, fractionDigits?: number) => formatNumber(value, locale, fractionDigits),
    formatCurrency: (value: number, currency: string, fractionDigits?: number) =>
      formatCurrency(value, locale, currency, fractionDigits),
    formatPercent: (ratio: number) => formatPercent(ratio, locale),
    formatCalendarDate: (calendarDate: string) => formatCalendarDate(calendarDate, locale),
    formatDate: (timestamp: Timestamp) => formatDate(timestamp, locale),
    formatTime: (timestamp: Timestamp) => formatTime(timestamp, locale),
    formatDateTime: (timestamp: Timestamp) => formatDateTime(timestamp, locale),
    formatShortDateTime: (timestamp: Timestamp) => formatShortDateTime(timestamp, locale),
    formatWeekday: (timestamp: Timestamp) => formatWeekday(timestamp, locale),
    formatRelativeTime: (timestamp: Timestamp, now: Timestamp = Date.now()) =>
      formatRelativeTime(timestamp, locale, now),
    formatDayHeading: (timestamp: Timestamp, now: Timestamp = Date.now()) => formatDayHeading(timestamp, locale, now),
  };
}
