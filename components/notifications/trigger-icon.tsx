import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/constants/theme';
import type { NotificationRule } from '@/lib/api/generated';
import type { Action } from '@/lib/workflows/actions';

type TriggerIconProps = Pick<NotificationRule, 'trigger' | 'action'>;

const TILES: Record<TriggerIconProps['trigger'] | Action, { icon: IconName; tone: Tone }> = {
  recordCreated: { icon: 'note-add', tone: 'neutral' },
  stepEntered: { icon: 'assignment-ind', tone: 'info' },
  actionTaken: { icon: 'how-to-reg', tone: 'success' },
  dueDatePassed: { icon: 'schedule', tone: 'danger' },
  approve: { icon: 'check', tone: 'success' },
  reject: { icon: 'undo', tone: 'warning' },
  complete: { icon: 'done-all', tone: 'success' },
};

export function TriggerIcon({ trigger, action }: TriggerIconProps) {
  return <IconTile {...TILES[trigger === 'actionTaken' && action ? action : trigger]} />;
}
