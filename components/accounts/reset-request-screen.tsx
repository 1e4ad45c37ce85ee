import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/accounts/account-field';
import { AccountFormScreen } from '@/components/accounts/account-form-screen';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { resetRequestSchema } from '@/lib/accounts/form-schemas';
import { requestPasswordReset } from '@/lib/api/generated';

type ResetRequestScreenProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function ResetRequestScreen({ initialEmail, onCodeSent }: ResetRequestScreenProps) {
  const { t } = useTranslation('accounts');
  const form = useRequestForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    async sendRequest(body) {
      await requestPasswordReset({ body });
      onCodeSent(body.email);
    },
  });

  return (
    <AccountFormScreen title={t('resetRequest.title')} description={t('resetRequest.description')}>
      <AccountField form={form} name="email" kind="email" />
      <FormSubmit form={form} label={t('resetRequest.submit')} />
    </AccountFormScreen>
  );
}
