import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/feedback/banner';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { useSecurityMutation } from '@/hooks/security/use-security-mutation';
import { useClipboard } from '@/hooks/ui/use-clipboard';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { revokeInvite, type Invite } from '@/lib/api/generated';
import { formatInviteCode, isInviteExpired } from '@/lib/members/invites';
import { canShareText, shareText } from '@/lib/platform/share-text';
import { getRoleName } from '@/lib/snapshots/names';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

function ShareableCode({ invite }: { invite: Invite }) {
  const { t } = useTranslation(['security', 'common']);
  const { workspace } = useSnapshot();
  const { formatDate } = useFormatter();
  const code = formatInviteCode(invite.inviteCode);
  const copyText = useClipboard(t('invites.copied'));
  const copyCode = () => copyText(code);

  function shareCode() {
    shareText(t('invites.shareMessage', { workspace: workspace.name, code })).catch(copyCode);
  }

  return (
    <>
      <Card className="gap-1.5 px-2 py-6">
        <Text variant="label" tone="muted" maxFontSizeMultiplier={1.5} className="text-center">
          {invite.email ? t('invites.sentTo', { email: invite.email }) : t('invites.code')}
        </Text>
        <Text selectable variant="figure" className="text-center tracking-normal">
          {code}
        </Text>
        <Text variant="meta" tone="muted" className="text-center">
          {t('invites.usage', { date: formatDate(invite.expiresAt) })}
        </Text>
      </Card>
      <View className="flex-row gap-2">
        <Button
          variant={canShareText() ? 'tinted' : 'primary'}
          icon="content-copy"
          label={t('common:actions.copy')}
          className="flex-1"
          onPress={copyCode}
        />
        {canShareText() && (
          <Button icon="ios-share" label={t('common:actions.share')} className="flex-1" onPress={shareCode} />
        )}
      </View>
    </>
  );
}

export function InviteSheet({ invite, isOpen, onClose }: { invite: Invite; isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('security');
  const roleName = getRoleName(useSnapshot(), invite.roleId);
  const revocation = useSecurityMutation(() => revokeInvite({ path: { inviteId: invite.id } }));

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t('invites.revokeTitle'),
      message: t('invites.revokeMessage'),
      confirmLabel: t('invites.confirmRevoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revocation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast({ message: t('invites.revoked') });
      },
    });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('invites.title', { role: roleName })}>
      {isInviteExpired(invite) ? (
        <Banner tone="warning" message={t('invites.expiredMessage')} />
      ) : (
        <ShareableCode invite={invite} />
      )}
      {revocation.error && <Banner tone="danger" message={getErrorMessage(revocation.error)} />}
      <Button
        variant="danger"
        label={t('invites.revoke')}
        isLoading={revocation.isPending}
        onPress={confirmRevocation}
      />
    </Sheet>
  );
}
