import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { InviteSheet } from '@/components/members/invite-sheet';
import { RoleSelectField } from '@/components/security/role-select-field';
import { AdminRoleWarning } from '@/components/security/roles/admin-role-warning';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useSecurityMutation } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { createInvite, type CreateInvite, type Invite } from '@/lib/api/generated';

function NewInviteForm({ onCreated }: { onCreated: (invite: Invite) => void }) {
  const { t } = useTranslation(['security', 'common']);
  const workspaceId = useSnapshot().workspace.id;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        roleId: z.string().min(1, t('common:field.required')),
        email: z
          .string()
          .transform((email) => email.trim() || null)
          .pipe(z.email(t('invites.invalidEmail')).nullable()),
      }),
    ),
    defaultValues: { roleId: '', email: '' },
  });
  const creation = useSecurityMutation(async (body: CreateInvite) => (await createInvite({ body })).data);
  const submitForm = handleSubmit((values) => creation.mutate({ workspaceId, ...values }, { onSuccess: onCreated }));

  return (
    <>
      <Controller
        control={control}
        name="roleId"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <>
            <RoleSelectField label={t('roles.role')} value={value} error={error?.message} onChange={onChange} />
            <AdminRoleWarning roleId={value} />
          </>
        )}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('invites.email')}
        help={t('invites.emailHelp')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={254}
      />
      {creation.error && <Banner tone="danger" message={getErrorMessage(creation.error)} />}
      <Button label={t('invites.create')} isLoading={creation.isPending} onPress={submitForm} />
    </>
  );
}

/** Creates an invite, and then shows its code. */
export function NewInviteSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('security');
  const [codeSheet, setCodeSheet] = useState<{ invite: Invite; isOpen: boolean }>();

  function showCode(invite: Invite) {
    onClose();
    setCodeSheet({ invite, isOpen: true });
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('invites.new')}>
        <NewInviteForm onCreated={showCode} />
      </Sheet>
      {codeSheet && <InviteSheet {...codeSheet} onClose={() => setCodeSheet({ ...codeSheet, isOpen: false })} />}
    </>
  );
}
