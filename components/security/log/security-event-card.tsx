import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { SecurityEvent } from '@/lib/api/generated';
import { describeAccess, describeSecurityEvent } from '@/lib/security/descriptions';

const TILE_BY_EVENT_TYPE: Record<SecurityEvent['type'], { icon: IconName; tone: Tone }> = {
  roleCreated: { icon: 'group-add', tone: 'info' },
  roleRenamed: { icon: 'edit', tone: 'neutral' },
  roleDeleted: { icon: 'delete', tone: 'danger' },
  roleAdminGranted: { icon: 'admin-panel-settings', tone: 'warning' },
  roleAdminRevoked: { icon: 'remove-moderator', tone: 'neutral' },
  permissionChanged: { icon: 'tune', tone: 'info' },
  fieldsHidden: { icon: 'visibility-off', tone: 'accent' },
  fieldsUnhidden: { icon: 'visibility', tone: 'warning' },
  inviteCreated: { icon: 'mail', tone: 'neutral' },
  inviteRevoked: { icon: 'block', tone: 'neutral' },
  memberJoined: { icon: 'person-add', tone: 'success' },
  memberRoleChanged: { icon: 'swap-horiz', tone: 'info' },
  managerChanged: { icon: 'supervisor-account', tone: 'info' },
  delegationChanged: { icon: 'beach-access', tone: 'info' },
  memberRemoved: { icon: 'person-remove', tone: 'danger' },
  memberLeft: { icon: 'logout', tone: 'neutral' },
  ownershipTransferred: { icon: 'key', tone: 'warning' },
  publicLinkCreated: { icon: 'public', tone: 'warning' },
  publicLinkRevoked: { icon: 'public-off', tone: 'neutral' },
};

export function SecurityEventCard({ event }: { event: SecurityEvent }) {
  const snapshot = useSnapshot();
  const { formatTime } = useFormatter();

  return (
    <Card accessible className="flex-row items-start gap-3">
      <IconTile {...TILE_BY_EVENT_TYPE[event.type]} />
      <View className="flex-1 gap-0.5">
        <Text variant="secondary">{describeSecurityEvent(snapshot, event)}</Text>
        <Text variant="meta" tone="muted">
          {formatTime(event.createdAt)}
          {event.access && ` · ${describeAccess(event.access)}`}
        </Text>
      </View>
    </Card>
  );
}
