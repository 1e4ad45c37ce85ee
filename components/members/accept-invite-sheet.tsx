import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { getErrorMessage } from '@/lib/api/errors';
import { acceptInvite, type AcceptInvite } from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';
import { showToast } from '@/stores/toast-store';

type AcceptInviteSheetProps = { isOpen: boolean; onClose: () => void; onAccepted: (workspaceId: string) => void };

function AcceptInviteForm({ onClose, onAccepted }: Omit<AcceptInviteSheetProps, 'isOpen'>) {
  const { t } = useTranslation(['security', 'common']);
  const queryClient = useQueryClient();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ inviteCode: z.string().trim().min(1, t('common:field.required')) })),
    defaultValues: { inviteCode: '' },
  });
  const acceptance = useMutation({
    mutationFn: (body: AcceptInvite) => acceptInvite({ body }),
    onSuccess: async ({ data: workspace }) => {
      await queryClient.invalidateQueries({ queryKey: ['workspaces'] });
      triggerHaptic('success');
      showToast({ message: t('invites.accepted', { workspace: workspace.name }) });
      onClose();
      onAccepted(workspace.id);
    },
    onError: (error) => setError('inviteCode', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit((values) => {
    if (!acceptance.isPending) acceptance.mutate(values);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="inviteCode"
        label={t('invites.code')}
        help={t('invites.acceptHelp')}
        maxLength={60}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('invites.accept')} isLoading={acceptance.isPending} onPress={submitForm} />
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
