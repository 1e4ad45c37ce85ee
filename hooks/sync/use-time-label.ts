import { isToday } from 'date-fns/isToday';

import { useFormatter } from '@/hooks/ui/use-formatter';

/** Returns a function that formats a timestamp as a time, with the date unless it is today's. */
export function useTimeLabel(): (timestamp: string) => string {
  const { formatTime, formatDateTime } = useFormatter();
  return (timestamp) => (isToday(timestamp) ? formatTime(timestamp) : formatDateTime(timestamp));
}
