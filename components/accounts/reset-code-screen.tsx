import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/accounts/account-field';
import { AccountFormScreen } from '@/components/accounts/account-form-screen';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { resetConfirmationSchema } from '@/lib/accounts/form-schemas';
import { requestPasswordReset, resetPassword } from '@/lib/api/generated';
import { startSession } from '@/stores/auth-store';
import { showErrorToast, showToast } from '@/stores/toast-store';

export function ResetCodeScreen({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation('accounts');
  const form = useRequestForm({
    schema: resetConfirmationSchema,
    defaultValues: { code: '', newPassword: '' },
    async sendRequest(values) {
      const { data: session } = await resetPassword({ body: { email, ...values } });
      await startSession(session);
      showToast({ message: t('passwordChanged') });
    },
    fieldNameByErrorCode: { reset_code_invalid: 'code' },
  });
  const resendMutation = useMutation({
    mutationFn: () => requestPasswordReset({ body: { email } }),
    onSuccess: () => showToast({ message: t('resetCode.resent') }),
    onError: showErrorToast,
  });

  return (
    <AccountFormScreen
      title={t('resetCode.title')}
      description={t('resetCode.description', { email })}
      onBack={onBack}
      alternative={{
        question: t('resetCode.noEmail'),
        label: t('resetCode.resend'),
        isDisabled: resendMutation.isPending,
        onPress: resendMutation.mutate,
      }}
    >
      <AccountField form={form} name="code" kind="code" nextName="newPassword" />
      <AccountField form={form} name="newPassword" kind="newPassword" />
      <FormSubmit form={form} label={t('resetCode.submit')} />
    </AccountFormScreen>
  );
}
