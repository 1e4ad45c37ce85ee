import { Badge } from '@/components/ui/badge';
import { useCurrentTime } from '@/hooks/ui/time/use-current-time';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { getDueLabel } from '@/lib/records/presentation/due-labels';

const REFRESH_INTERVAL_MS = 60_000;

export function DueBadge({ dueAt, isShort = false }: { dueAt: string; isShort?: boolean }) {
  const { label, shortLabel, tone } = getDueLabel(dueAt, useFormatter(), useCurrentTime(REFRESH_INTERVAL_MS));
  return isShort ? <Badge label={shortLabel} tone={tone} /> : <Badge label={label} tone={tone} icon="schedule" />;
}
