import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/accounts/account-field';
import { AccountFormScreen } from '@/components/accounts/account-form-screen';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { accountSchema } from '@/lib/accounts/form-schemas';
import { createAccount } from '@/lib/api/generated';
import { startSession } from '@/stores/auth-store';

export function CreateAccountScreen() {
  const { t } = useTranslation('accounts');
  const router = useRouter();
  const form = useRequestForm({
    schema: accountSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    sendRequest: async (body) => startSession((await createAccount({ body })).data),
    fieldNameByErrorCode: { email_taken: 'email' },
  });

  return (
    <AccountFormScreen
      title={t('createAccount.title')}
      description={t('createAccount.description')}
      alternative={{
        question: t('createAccount.hasAccount'),
        label: t('signIn.submit'),
        onPress: () => router.replace('/sign-in/email'),
      }}
    >
      <AccountField form={form} name="displayName" kind="name" nextName="email" />
      <AccountField form={form} name="email" kind="email" nextName="password" />
      <AccountField form={form} name="password" kind="newPassword" label={t('fields.password')} />
      <FormSubmit form={form} label={t('createAccount.submit')} />
    </AccountFormScreen>
  );
}
