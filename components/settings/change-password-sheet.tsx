import { useTranslation } from 'react-i18next';

import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/accounts/input-props';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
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
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        onSubmitEditing={() => form.setFocus('newPassword')}
        {...CURRENT_PASSWORD_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        placeholder={t('fields.passwordHint')}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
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
