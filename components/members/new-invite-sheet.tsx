import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { InviteSheet } from '@/components/members/invite-sheet';
import { RoleSelectField } from '@/components/security/role-select-field';
import { AdminRoleWarning } from '@/components/security/roles/admin-role-warning';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { refreshSecurityData } from '@/hooks/security/use-security-mutation';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { createInvite, type Invite } from '@/lib/api/generated';

const inviteSchema = z.object({
  roleId: z.string().min(1),
  email: z
    .string()
    .nullable()
    .transform((email) => email?.trim() || null)
    .pipe(z.email().nullable()),
});

function NewInviteForm({ initialRoleId, onCreated }: { initialRoleId: string; onCreated: (invite: Invite) => void }) {
  const { t } = useTranslation('security');
  const workspaceId = useSnapshot().workspace.id;
  const form = useRequestForm({
    schema: inviteSchema,
    defaultValues: { roleId: initialRoleId, email: null },
    sendRequest: async (values) => {
      const { data: invite } = await createInvite({ body: { workspaceId, ...values } });
      await refreshSecurityData();
      onCreated(invite);
    },
  });

  return (
    <>
      <Controller
        control={form.control}
        name="roleId"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <>
            <RoleSelectField label={t('roles.role')} value={value} error={error?.message} onChange={onChange} />
            <AdminRoleWarning roleId={value} />
          </>
        )}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('invites.email')}
        help={t('invites.emailHelp')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={254}
      />
      <FormSubmit form={form} label={t('invites.create')} />
    </>
  );
}

type NewInviteSheetProps = { initialRoleId?: string; isOpen: boolean; onClose: () => void };

/** Creates an invite, and then shows its code. */
export function NewInviteSheet({ initialRoleId = '', isOpen, onClose }: NewInviteSheetProps) {
  const { t } = useTranslation('security');
  const [codeSheet, setCodeSheet] = useState<{ invite: Invite; isOpen: boolean }>();

  function showCode(invite: Invite) {
    onClose();
    setCodeSheet({ invite, isOpen: true });
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('invites.new')}>
        <NewInviteForm initialRoleId={initialRoleId} onCreated={showCode} />
      </Sheet>
      {codeSheet && <InviteSheet {...codeSheet} onClose={() => setCodeSheet({ ...codeSheet, isOpen: false })} />}
    </>
  );
}
