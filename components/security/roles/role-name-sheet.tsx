import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useSecurityMutation } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { saveRole, type Role } from '@/lib/api/generated';
import { createId } from '@/lib/platform/ids';

type RoleNameSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The role to rename. Without it, the sheet creates a role. */
  role?: Role;
  onSaved?: (roleId: string) => void;
};

function RoleNameForm({ role, onClose, onSaved }: Omit<RoleNameSheetProps, 'isOpen'>) {
  const { t } = useTranslation(['security', 'common']);
  const workspaceId = useSnapshot().workspace.id;
  // A retry after a lost response sends the same id, and so creates no second role.
  const [roleId] = useState(() => role?.id ?? createId());
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('common:field.required')) })),
    defaultValues: { name: role?.name ?? '' },
  });
  const saving = useSecurityMutation((name: string) => saveRole({ path: { roleId }, body: { workspaceId, name } }));

  const submitForm = handleSubmit(({ name }) =>
    saving.mutate(name, {
      onSuccess: () => {
        onClose();
        onSaved?.(roleId);
      },
      onError: (error) => setError('name', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('roles.name')}
        placeholder={t('roles.namePlaceholder')}
        help={role ? undefined : t('roles.newHelp')}
        maxLength={60}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={role ? t('common:actions.save') : t('roles.create')}
        isLoading={saving.isPending}
        onPress={submitForm}
      />
    </>
  );
}

export function RoleNameSheet({ isOpen, ...formProps }: RoleNameSheetProps) {
  const { t } = useTranslation('security');

  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t(formProps.role ? 'roles.rename' : 'roles.new')}>
      <RoleNameForm {...formProps} />
    </Sheet>
  );
}
