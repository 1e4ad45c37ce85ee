import { Badge } from '@/components/ui/badge';
import { useCurrentTime } from '@/hooks/ui/time/use-current-time';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { getDueLabel } from '@/lib/records/presentation/due-labels';

const REFRESH_INTERVAL_MS = 60_000;

type DueBadgeProps = { dueAt: string; isDetailed?: boolean; hasIcon?: boolean };

export function DueBadge({ dueAt, isDetailed, hasIcon }: DueBadgeProps) {
  const { label, shortLabel, tone } = getDueLabel(dueAt, useFormatter(), useCurrentTime(REFRESH_INTERVAL_MS));
  return <Badge label={isDetailed ? label : shortLabel} tone={tone} icon={hasIcon ? 'schedule' : undefined} />;
}
