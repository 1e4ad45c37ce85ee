import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/accounts/account-field';
import { AccountFormScreen } from '@/components/accounts/account-form-screen';
import { Button } from '@/components/ui/button';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { credentialsSchema } from '@/lib/accounts/form-schemas';
import { createSession } from '@/lib/api/generated';
import { startSession } from '@/stores/auth-store';

export function CredentialsScreen() {
  const { t } = useTranslation('accounts');
  const router = useRouter();
  const form = useRequestForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: async (body) => startSession((await createSession({ body })).data),
  });
  const email = useWatch({ control: form.control, name: 'email' });

  return (
    <AccountFormScreen
      title={t('signIn.title')}
      description={t('signIn.description')}
      alternative={{
        question: t('signIn.noAccount'),
        label: t('signIn.createAccount'),
        onPress: () => router.replace('/create-account'),
      }}
    >
      <AccountField form={form} name="email" kind="email" nextName="password" />
      <AccountField form={form} name="password" kind="password" />
      <Button
        variant="plain"
        size="compact"
        label={t('signIn.forgotPassword')}
        onPress={() => router.navigate({ pathname: '/reset-password', params: { email } })}
        className="-my-3 self-end"
      />
      <FormSubmit form={form} label={t('signIn.submit')} />
    </AccountFormScreen>
  );
}
