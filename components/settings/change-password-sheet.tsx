import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/accounts/account-field';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { changePassword } from '@/lib/api/generated';
import { zPasswordChange } from '@/lib/api/generated/zod.gen';
import { showToast } from '@/stores/toast-store';

function ChangePasswordForm({ onChanged }: { onChanged: () => void }) {
  const { t } = useTranslation(['accounts', 'common']);
  const form = useRequestForm({
    schema: zPasswordChange,
    defaultValues: { currentPassword: '', newPassword: '' },
    async sendRequest(body) {
      await changePassword({ body });
      onChanged();
      showToast({ message: t('passwordChanged') });
    },
    fieldNameByErrorCode: { password_incorrect: 'currentPassword' },
  });

  return (
    <>
      <AccountField
        form={form}
        name="currentPassword"
        kind="password"
        label={t('fields.currentPassword')}
        nextName="newPassword"
      />
      <AccountField form={form} name="newPassword" kind="newPassword" />
      <FormSubmit form={form} label={t('common:actions.save')} />
    </>
  );
}

export function ChangePasswordSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('settings');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('password.title')} subtitle={t('password.description')}>
      <ChangePasswordForm onChanged={onClose} />
    </Sheet>
  );
}
