import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { refreshWorkspaceList } from '@/hooks/workspaces/use-workspace-list';
import { acceptInvite } from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';
import { showToast } from '@/stores/toast-store';

const acceptInviteSchema = z.object({ inviteCode: z.string().trim().min(1) });

type AcceptInviteSheetProps = { isOpen: boolean; onClose: () => void; onAccepted: (workspaceId: string) => void };

function AcceptInviteForm({ onClose, onAccepted }: Omit<AcceptInviteSheetProps, 'isOpen'>) {
  const { t } = useTranslation('security');
  const form = useRequestForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    fieldNameByErrorCode: { already_member: 'inviteCode', invite_expired: 'inviteCode', invite_invalid: 'inviteCode' },
    sendRequest: async (body) => {
      const { data: workspace } = await acceptInvite({ body });
      await refreshWorkspaceList();
      triggerHaptic('success');
      showToast({ message: t('invites.accepted', { workspace: workspace.name }) });
      onClose();
      onAccepted(workspace.id);
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('invites.code')}
        help={t('invites.acceptHelp')}
        maxLength={60}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <FormSubmit form={form} label={t('invites.accept')} />
    </>
  );
}

export function AcceptInviteSheet({ isOpen, onClose, onAccepted }: AcceptInviteSheetProps) {
  const { t } = useTranslation('security');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('invites.acceptTitle')}>
      <AcceptInviteForm onClose={onClose} onAccepted={onAccepted} />
    </Sheet>
  );
}
