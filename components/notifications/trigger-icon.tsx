import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/constants/theme';
import type { HistoryEntry, NotificationRule } from '@/lib/api/generated';

type TriggerIconProps = { trigger: NotificationRule['trigger']; action?: HistoryEntry['action'] | null };
type Tile = { icon: IconName; tone: Tone };

const TILE_BY_TRIGGER: Record<NotificationRule['trigger'], Tile> = {
  recordCreated: { icon: 'note-add', tone: 'neutral' },
  stepEntered: { icon: 'assignment-ind', tone: 'info' },
  actionTaken: { icon: 'how-to-reg', tone: 'success' },
  dueDatePassed: { icon: 'schedule', tone: 'danger' },
};

const TILE_BY_ACTION: Partial<Record<HistoryEntry['action'], Tile>> = {
  approve: { icon: 'check', tone: 'success' },
  reject: { icon: 'close', tone: 'danger' },
  returnToSubmitter: { icon: 'undo', tone: 'warning' },
  withdraw: { icon: 'block', tone: 'neutral' },
  complete: { icon: 'done-all', tone: 'success' },
};

export function TriggerIcon({ trigger, action }: TriggerIconProps) {
  const actionTile = trigger === 'actionTaken' && action ? TILE_BY_ACTION[action] : undefined;
  return <IconTile {...(actionTile ?? TILE_BY_TRIGGER[trigger])} />;
}
