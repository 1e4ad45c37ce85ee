import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { findMember } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';

/** Returns the dates and the delegate of the member's current or coming delegation period. */
export function useDelegationSummary(userId: string): string | undefined {
  const snapshot = useSnapshot();
  const { formatCalendarDate } = useFormatter();
  const period = findMember(snapshot, userId)?.delegationPeriod;
  if (!period) return undefined;
  const dates = `${formatCalendarDate(period.firstDay)} – ${formatCalendarDate(period.lastDay)}`;
  return `${dates} · ${getMemberName(snapshot, period.delegateId)}`;
}
