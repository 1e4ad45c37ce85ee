import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';

import { formatDate, formatDateTime, formatTime, type Timestamp } from '@/lib/formatting/dates';
import { i18n } from '@/lib/i18n/i18n';

const MAX_RELATIVE_DAY_COUNT = 30;

/**
 * Formats a past `timestamp` relative to `now`, such as "2 minutes ago". Hermes has no Intl.RelativeTimeFormat.
 * A future `timestamp`, which clock skew produces, is "just now".
 */
export function formatRelativeTime(timestamp: Timestamp, locale: string, now: Timestamp): string {
  const t = i18n.getFixedT(locale);

  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return t('time.justNow');
  if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });

  const hourCount = differenceInHours(now, timestamp);
  if (hourCount < 24) return t('time.hoursAgo', { count: hourCount });

  const dayCount = differenceInCalendarDays(now, timestamp);
  return dayCount <= MAX_RELATIVE_DAY_COUNT ? t('time.daysAgo', { count: dayCount }) : formatDate(timestamp, locale);
}

/** Returns "Today", "Yesterday" or "Tomorrow" relative to `now`, and the date for any other day. */
export function formatDayHeading(timestamp: Timestamp, locale: string, now: Timestamp): string {
  const t = i18n.getFixedT(locale);

  switch (differenceInCalendarDays(timestamp, now)) {
    case -1:
      return t('time.yesterday');
    case 0:
      return t('time.today');
    case 1:
      return t('time.tomorrow');
    default:
      return formatDate(timestamp, locale);
  }
}

/** Formats `timestamp` as a time, with the date unless it is today's. */
export function formatShortDateTime(timestamp: Timestamp, locale: string): string {
  return isToday(timestamp) ? formatTime(timestamp, locale) : formatDateTime(timestamp, locale);
}
