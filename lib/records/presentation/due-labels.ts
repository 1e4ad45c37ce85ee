import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';

import type { Tone } from '@/constants/theme';
import type { Formatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';

export type DueLabel = { label: string; shortLabel: string; tone: Tone };

function describeDelay(dueAt: string, now: number): string {
  const hourCount = differenceInHours(now, dueAt);
  if (hourCount < 1) return i18n.t('records:due.overdue');
  if (hourCount < 48) return i18n.t('records:due.hoursLate', { hourCount });
  return i18n.t('records:due.daysLate', { dayCount: differenceInDays(now, dueAt) });
}

export function getDueLabel(dueAt: string, formatter: Formatter, now: number): DueLabel {
  if (Date.parse(dueAt) < now) {
    const label = describeDelay(dueAt, now);
    return { label, shortLabel: label, tone: 'danger' };
  }

  const dayCount = differenceInCalendarDays(dueAt, now);
  const time = formatter.formatTime(dueAt);
  const day = dayCount > 1 && dayCount < 7 ? formatter.formatWeekday(dueAt) : formatter.formatDayHeading(dueAt, now);
  if (dayCount === 0) return { label: i18n.t('records:due.today', { time }), shortLabel: day, tone: 'warning' };
  const label = dayCount === 1 ? i18n.t('records:due.tomorrow', { time }) : i18n.t('records:due.later', { day });
  return { label, shortLabel: day, tone: 'neutral' };
}
