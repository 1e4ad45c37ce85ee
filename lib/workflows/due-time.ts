import { i18n } from '@/lib/i18n/i18n';

/** Uses days if `dueHours` is a whole number of them. */
export function describeDueTime(dueHours: number): string {
  return dueHours % 24 === 0
    ? i18n.t('workflows:steps.dueInDays', { count: dueHours / 24 })
    : i18n.t('workflows:steps.dueIn', { hours: dueHours });
}
