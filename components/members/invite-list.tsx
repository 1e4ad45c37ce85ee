import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSheet } from '@/components/members/invite-sheet';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Invite } from '@/lib/api/generated';
import { formatInviteCode, isInviteExpired } from '@/lib/members/invites';
import { getRoleName } from '@/lib/snapshots/names';

function InviteRow({ invite, onPress }: { invite: Invite; onPress: () => void }) {
  const { t } = useTranslation('security');
  const { formatDate } = useFormatter();
  const roleName = getRoleName(useSnapshot(), invite.roleId);
  const isExpired = isInviteExpired(invite);

  return (
    <ListRow
      leading={<IconTile icon={invite.email ? 'mail' : 'vpn-key'} tone="neutral" className="h-10 w-10 rounded-full" />}
      title={invite.email ?? formatInviteCode(invite.inviteCode)}
      subtitle={isExpired ? roleName : `${roleName} · ${t('invites.expires', { date: formatDate(invite.expiresAt) })}`}
      trailing={isExpired && <Badge tone="warning" label={t('invites.expired')} />}
      onPress={onPress}
    />
  );
}

export function InviteList({ invites }: { invites: readonly Invite[] }) {
  const { t } = useTranslation('security');
  const [sheet, setSheet] = useState<{ invite: Invite; isOpen: boolean }>();

  return (
    <>
      {invites.length > 0 && (
        <ListGroup caption={t('invites.pending')}>
          {invites.map((invite) => (
            <InviteRow key={invite.id} invite={invite} onPress={() => setSheet({ invite, isOpen: true })} />
          ))}
        </ListGroup>
      )}
      {sheet && <InviteSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </>
  );
}
